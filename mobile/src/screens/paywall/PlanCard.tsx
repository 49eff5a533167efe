import type { Plan } from '@hongpan/core/billing/billingSchemas';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatNumber, formatPercent } from '../../format/numbers';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

interface PlanCardProps {
  plan: Plan;
  /** The price per month that this plan's saving is measured from. */
  highestMonthlyPrice: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ plan, highestMonthlyPrice, isSelected, onSelect }: PlanCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const monthlyPrice = plan.price / plan.duration_months;
  const savingPercent = 100 * (1 - monthlyPrice / highestMonthlyPrice);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.titleLine}>
        <AppText variant="label">{t(`paywall.plans.${plan.id}`)}</AppText>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'selection' : 'textHint'}
        />
      </View>
      <AppText variant="figureHeading">
        {t('paywall.price', { price: formatNumber(plan.price) })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {plan.duration_months === 1
          ? t('paywall.paidMonthly')
          : t('paywall.monthlyPrice', { price: formatNumber(monthlyPrice) })}
      </AppText>
      {savingPercent > 0 && (
        <AppText variant="caption" color="warning">
          {t('paywall.saving', { percent: formatPercent(savingPercent, 0) })}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  selectedCard: { borderColor: colors.selection, backgroundColor: colors.selectionBackground },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
