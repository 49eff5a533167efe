import { listHoldings } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useEditWatchlists } from '../../watchlists/useEditWatchlists';

export function DeleteGroupDialog({
  group,
  onCancel,
}: {
  group: WatchGroup;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const editWatchlists = useEditWatchlists();
  return (
    <ConfirmDialog
      title={t('watchlist.group.deleteTitle', { name: group.name })}
      message={t('watchlist.group.deleteMessage', {
        itemCount: group.items.length,
        holdingCount: listHoldings([group]).length,
      })}
      confirmLabel={t('common.delete')}
      onConfirm={() => editWatchlists({ type: 'remove_group', group_id: group.id })}
      onCancel={onCancel}
    />
  );
}
