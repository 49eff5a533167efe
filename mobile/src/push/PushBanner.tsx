import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { useStackNavigation } from '../navigation/routes';
import { useOpenInstrument } from '../navigation/useOpenInstrument';
import { useRuntime } from '../runtime/RuntimeContext';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { usePushSummary } from './usePushSummary';

/**
 * Stays until it is opened or dismissed, because no email follows it. It therefore takes a row of
 * its own under each screen's header, where it covers no control.
 */
export function PushBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openInstrument = useOpenInstrument();
  const { clearItems } = useRuntime().pushBannerStore.getState();
  const summary = usePushSummary();
  if (!summary) return null;
  const { title, body, symbol } = summary;

  function openItems() {
    clearItems();
    if (symbol) openInstrument(symbol);
    else navigation.navigate('Alerts', { tab: 'history' });
  }

  return (
    <View testID="push-banner" style={styles.banner}>
      <Touchable onPress={openItems} style={styles.message}>
        <Icon icon={BellRing} color="warning" size={20} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon={X} label={t('alerts.dismiss')} onPress={clearItems} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    backgroundColor: colors.selectionBackground,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
}));
