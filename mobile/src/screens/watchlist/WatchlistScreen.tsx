import { useTranslation } from 'react-i18next';
import { EmptyWatchlistState } from '../../components/EmptyWatchlistState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useSelectedGroup, useWatchlistStore } from '../../watchlists/useWatchlists';
import { FirstSyncState } from './FirstSyncState';
import { GroupBar } from './GroupBar';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { SyncBanner } from './SyncBanner';
import { WatchlistRows } from './WatchlistRows';

export function WatchlistScreen() {
  const { selectedGroup } = useSelectedGroup();
  const isAwaitingSnapshot = useWatchlistStore((state) => state.isAwaitingSnapshot);
  if (isAwaitingSnapshot && !selectedGroup) return <FirstSyncState />;

  return (
    <>
      <SyncBanner />
      {selectedGroup && <GroupBar selectedGroup={selectedGroup} />}
      {selectedGroup && <ReadOnlyBanner group={selectedGroup} />}
      {selectedGroup?.items.length ? (
        <WatchlistRows key={selectedGroup.id} group={selectedGroup} />
      ) : (
        <EmptyGroupState groupId={selectedGroup?.id} />
      )}
    </>
  );
}

function EmptyGroupState({ groupId }: { groupId: string | undefined }) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyWatchlistState hint={t('watchlist.empty.hint')} groupId={groupId} />
    </ScreenScrollView>
  );
}
