import type { RejectionReason } from '@hongpan/core/watchlists/mutationSchemas';
import { useStackNavigation } from '../navigation/routes';

/** What the user tried to do. `vip_required` stands for any VIP feature. */
export type PaywallReason = Exclude<RejectionReason, 'not_found' | 'invalid' | 'sale_limit'>;

/** The Paywall returns to the calling screen once the user is a VIP. */
export function useOpenPaywall(): (reason?: PaywallReason) => void {
  const navigation = useStackNavigation();
  return (reason) => navigation.navigate('Paywall', { reason });
}
