import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { Mutation } from '@hongpan/core/watchlists/mutationSchemas';
import { findItem } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../format/names';
import { useLanguage } from '../i18n/useLanguage';
import { storeInstruments } from '../quotes/quoteStore';
import { useRuntime } from '../runtime/RuntimeContext';
import { useShowToast } from '../toasts/useShowToast';
import { useEditWatchlists } from './useEditWatchlists';
import { useRemoveWithUndo } from './useRemoveWithUndo';

/**
 * Returns a function that adds `instrument` to a group, or removes it if it is there. Without a
 * group, it creates the first one.
 */
export function useToggleWatch(instrument: Instrument): (group: WatchGroup | undefined) => void {
  const { t } = useTranslation();
  const { quoteStore } = useRuntime();
  const editWatchlists = useEditWatchlists();
  const removeWithUndo = useRemoveWithUndo();
  const showToast = useShowToast();
  const { symbol } = instrument;
  const name = getDisplayName(instrument, useLanguage());

  return function toggleWatch(group) {
    const group_id = group?.id ?? randomUUID();
    if (findItem(group, symbol)) {
      removeWithUndo({ type: 'remove_item', group_id, symbol }, t('watchlist.removed', { name }));
      return;
    }

    const groupName = group?.name ?? t('watchlist.defaultGroupName');
    const creation: Mutation[] = group ? [] : [{ type: 'create_group', group_id, name: groupName }];
    if (
      editWatchlists(...creation, { type: 'add_item', group_id, item_id: randomUUID(), symbol })
    ) {
      // The new row then has its name even if the device is offline.
      storeInstruments(quoteStore, [instrument]);
      showToast({ message: t('watchlist.added', { name, groupName }) });
    }
  };
}
