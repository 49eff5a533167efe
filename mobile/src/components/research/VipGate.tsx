import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../billing/useEntitlement';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { EmptyState } from '../EmptyState';

export type VipFeature = 'screener' | 'valuation' | 'healthCheck';

/** Shows `children` to a VIP, and what the feature does to anyone else. */
export function VipGate({ feature, children }: PropsWithChildren<{ feature: VipFeature }>) {
  const { t } = useTranslation();
  const { isVip } = useEntitlement();
  const openPaywall = useOpenPaywall();
  if (isVip) return children;

  return (
    <EmptyState
      icon={Lock}
      title={t(`${feature}.title`)}
      hint={t(`${feature}.hint`)}
      action={{ label: t('research.unlock'), onPress: () => openPaywall('vip_required') }}
    />
  );
}
