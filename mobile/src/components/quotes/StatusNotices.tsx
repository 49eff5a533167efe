import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDeviceTimestamp } from '../../format/times';
import { useQuoteStore } from '../../quotes/quoteHooks';
import { selectIsStalled, selectLastUpdateTime } from '../../quotes/quoteStore';
import { useIsOnline } from '../../runtime/useIsOnline';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The lines under a header that say when figures are samples or are not live. */
export function StatusNotices() {
  const { t } = useTranslation();
  const isSample = useQuoteStore((state) => state.isSample);
  const isDropped = useQuoteStore((state) => state.connection === 'dropped');
  const isStalled = useQuoteStore(selectIsStalled) && !isDropped;

  return (
    <>
      {isSample && <Notice icon={FlaskConical} color="textHint" text={t('quote.sampleData')} />}
      {isDropped && <ConnectionNotice />}
      {isStalled && <Notice icon={ClockAlert} color="warning" text={t('quote.feedStalled')} />}
    </>
  );
}

function ConnectionNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateTime = useQuoteStore(selectLastUpdateTime);
  const parts = [
    t(isOnline ? 'quote.reconnecting' : 'quote.offline'),
    updateTime && t('quote.lastUpdated', { time: formatDeviceTimestamp(updateTime) }),
  ];

  return <Notice icon={WifiOff} color="warning" text={parts.filter(Boolean).join(' · ')} />;
}

function Notice({ icon, color, text }: { icon: LucideIcon; color: ColorName; text: string }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.notice}>
      <Icon icon={icon} color={color} size={12} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 3,
    backgroundColor: colors.inputBackground,
  },
  text: { flexShrink: 1 },
}));
