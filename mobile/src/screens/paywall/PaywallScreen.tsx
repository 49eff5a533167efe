import { TIER_LIMITS } from '@hongpan/core/watchlists/limits';
import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlans } from '../../api/usePlans';
import { useEntitlement } from '../../billing/useEntitlement';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonBlock } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { ActivationCodeSheet } from './ActivationCodeSheet';
import { BenefitTable } from './BenefitTable';
import { PaywallFooter } from './PaywallFooter';
import { PaywallHeader } from './PaywallHeader';
import { PlanPicker } from './PlanPicker';
import { useCheckout } from './useCheckout';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const plansQuery = usePlans();
  const checkout = useCheckout();
  // Kept from the first render, so that a purchase does not change the screen while it closes.
  const [wasVip] = useState(useEntitlement().isVip);
  const reason = route.params?.reason;

  if (
    wasVip &&
    (reason === 'group_limit' || reason === 'item_limit' || reason === 'holding_limit')
  ) {
    return (
      <EmptyState
        icon={Crown}
        title={t(`paywall.vipLimits.${reason}`, { ...TIER_LIMITS.vip })}
        hint={t('paywall.vipLimitHint')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <ScreenScrollView>
      <PaywallHeader reason={reason} />
      <BenefitTable />
      <QueryContent query={plansQuery} skeleton={<SkeletonBlock height={200} />}>
        {(plans) => <PlanPicker plans={plans} checkout={checkout} />}
      </QueryContent>
      <PaywallFooter checkout={checkout} />
      {checkout.isCodeSheetOpen && <ActivationCodeSheet checkout={checkout} />}
    </ScreenScrollView>
  );
}
