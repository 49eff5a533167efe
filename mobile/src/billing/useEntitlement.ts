import { TIER_LIMITS } from '@hongpan/core/watchlists/limits';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns what the tier that the server last reported allows. A guest has the free tier. */
export function useEntitlement() {
  const tier = useStore(useRuntime().sessionStore, (session) => session.user?.tier ?? 'free');
  return { isVip: tier === 'vip', limits: TIER_LIMITS[tier] };
}
