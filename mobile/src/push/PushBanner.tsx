import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';

interface PushBannerProps {
  title: string;
  body: string;
  onPress: () => void;
  onDismiss: () => void;
}

/** Unlike a toast, it stays until it is opened or dismissed, because no email follows it. */
export function PushBanner({ title, body, onPress, onDismiss }: PushBannerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View testID="push-banner" style={[styles.banner, { top: insets.top + SPACING.xs }]}>
      <Touchable onPress={onPress} style={styles.message}>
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
      <IconButton icon={X} label={t('alerts.dismiss')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
}));
