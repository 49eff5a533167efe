import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { useQuoteStore } from '../quotes/quoteHooks';
import { useMarketStatus } from '../quotes/useMarketStatus';
import { RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';

/** The state of Taiwan's market. It is hidden without a connection, when it could be outdated. */
export function MarketStatusPill() {
  const styles = useStyles();
  const { t } = useTranslation();
  const marketStatus = useMarketStatus('TWSE');
  const isDropped = useQuoteStore((state) => state.connection === 'dropped');
  if (!marketStatus || isDropped) return null;

  const stateLabel = t(`quote.states.${marketStatus.state}`);
  return (
    <View
      accessible
      aria-label={t('quote.taiwanMarketState', { state: stateLabel })}
      style={styles.pill}
    >
      <View style={[styles.dot, marketStatus.state === 'open' && styles.openDot]} />
      <AppText variant="caption" color="textSecondary">
        {stateLabel}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inputBackground,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.textHint },
  openDot: { backgroundColor: colors.success },
}));
