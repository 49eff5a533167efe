import type { Plan } from '@hongpan/core/billing/billingSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../auth/useUser';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { formatNumber } from '../../format/numbers';
import { SPACING } from '../../theme/layout';
import { PlanCard } from './PlanCard';
import type { Checkout } from './useCheckout';

export function PlanPicker({ plans, checkout }: { plans: Plan[]; checkout: Checkout }) {
  const { t } = useTranslation();
  const user = useUser();
  const { planId, pendingAction, errorMessage } = checkout;
  const selectedPlan = plans.find((plan) => plan.id === planId);
  const canStartTrial = !user || (user.is_trial_available && user.tier === 'free');
  const highestMonthlyPrice = Math.max(...plans.map((plan) => plan.price / plan.duration_months));

  return (
    <View style={styles.picker}>
      <View role="radiogroup" style={styles.plans}>
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            highestMonthlyPrice={highestMonthlyPrice}
            isSelected={plan === selectedPlan}
            onSelect={() => checkout.selectPlan(plan.id)}
          />
        ))}
      </View>
      {errorMessage !== null && <ErrorText message={errorMessage} />}
      {selectedPlan && canStartTrial && (
        <Button
          label={t('paywall.startTrial', { days: selectedPlan.trial_days })}
          isPending={pendingAction === 'trial'}
          isDisabled={pendingAction !== null}
          onPress={() => checkout.startAction('trial')}
        />
      )}
      {selectedPlan && (
        <Button
          variant={canStartTrial ? 'secondary' : 'primary'}
          label={t(`paywall.subscribe.${planId}`, { price: formatNumber(selectedPlan.price) })}
          isPending={pendingAction === 'purchase'}
          isDisabled={pendingAction !== null}
          onPress={() => checkout.startAction('purchase')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  plans: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm },
});
