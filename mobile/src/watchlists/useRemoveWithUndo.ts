import type { MutationOfType } from '@hongpan/core/watchlists/mutationSchemas';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/RuntimeContext';
import { TOAST_DURATION_MS } from '../toasts/toastStore';

type Removal = MutationOfType<'remove_item' | 'remove_holding' | 'remove_sale'>;

/** Returns a function that hides a row at once, and removes it when its Undo toast times out. */
export function useRemoveWithUndo(): (removal: Removal, message: string) => void {
  const { t } = useTranslation();
  const { toastStore, watchlistReplica } = useRuntime();

  return function removeWithUndo(removal, message) {
    const { showToast, dismissToast } = toastStore.getState();
    const toast = {
      message,
      action: { label: t('watchlist.undo'), onPress: () => watchlistReplica.undoRemoval() },
    };

    watchlistReplica.stageRemoval(removal, TOAST_DURATION_MS, () => {
      if (toastStore.getState().toast === toast) dismissToast();
    });
    showToast(toast);
  };
}
