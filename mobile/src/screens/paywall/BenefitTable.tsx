import { TIER_LIMITS } from '@hongpan/core/watchlists/limits';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MISSING_VALUE } from '../../format/numbers';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

const LIMIT_ROWS = [
  { benefit: 'groups', limitName: 'maxGroupCount' },
  { benefit: 'items', limitName: 'maxItemsPerGroup' },
  { benefit: 'holdings', limitName: 'maxHoldingCount' },
] as const;

const VIP_FEATURES = ['columns', 'screener', 'valuation'] as const;

export function BenefitTable() {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Card isPadded={false}>
      <View aria-hidden style={[styles.row, styles.header]}>
        <AppText variant="caption" color="textHint" style={styles.cell}>
          {t('paywall.free')}
        </AppText>
        <AppText variant="overline" color="warning" style={styles.cell}>
          {t('paywall.vip')}
        </AppText>
      </View>
      {LIMIT_ROWS.map(({ benefit, limitName }) => (
        <BenefitRow
          key={benefit}
          label={t(`paywall.benefits.${benefit}`)}
          limits={{ free: TIER_LIMITS.free[limitName], vip: TIER_LIMITS.vip[limitName] }}
        />
      ))}
      {VIP_FEATURES.map((benefit) => (
        <BenefitRow key={benefit} label={t(`paywall.benefits.${benefit}`)} />
      ))}
    </Card>
  );
}

/** Without `limits`, the row is a feature that only VIP has. */
function BenefitRow({ label, limits }: { label: string; limits?: { free: number; vip: number } }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={
        limits
          ? t('paywall.limitSummary', { label, ...limits })
          : t('paywall.featureSummary', { label })
      }
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="figure" color="textHint" style={styles.cell}>
        {limits?.free ?? MISSING_VALUE}
      </AppText>
      <View style={styles.cell}>
        {limits ? (
          <AppText variant="figureStrong">{limits.vip}</AppText>
        ) : (
          <Icon icon={Check} color="textPrimary" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
  },
  header: { justifyContent: 'flex-end', backgroundColor: colors.inputBackground },
  label: { flex: 1 },
  cell: { width: 52, alignItems: 'center', textAlign: 'center' },
}));
