import type { Mutation } from '@hongpan/core/watchlists/mutationSchemas';
import { useTranslation } from 'react-i18next';
import { useOpenPaywall } from '../billing/useOpenPaywall';
import { useRuntime } from '../runtime/RuntimeContext';
import { useShowToast } from '../toasts/useShowToast';

/**
 * Returns a function that applies all of its mutations and returns true. If one is rejected, it
 * applies none, opens the Paywall or shows the reason, and returns false.
 */
export function useEditWatchlists(): (...mutations: Mutation[]) => boolean {
  const { t } = useTranslation();
  const { watchlistReplica } = useRuntime();
  const openPaywall = useOpenPaywall();
  const showToast = useShowToast();

  return function editWatchlists(...mutations) {
    const reason = watchlistReplica.applyEdits(mutations);
    if (reason === 'not_found' || reason === 'invalid' || reason === 'sale_limit') {
      showToast({ message: t(`watchlist.rejections.${reason}`) });
    } else if (reason) {
      openPaywall(reason);
    }
    return reason === null;
  };
}
