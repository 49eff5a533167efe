import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUser } from '../../auth/useUser';
import { useEntitlement } from '../../billing/useEntitlement';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { Banner } from '../../components/Banner';
import { formatShortList } from '../../format/names';
import { useStackNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { Rejection } from '../../watchlists/replicaData';

/** Shows the most urgent reason, if any, why this phone's lists differ from the account's. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openPaywall = useOpenPaywall();
  const user = useUser();
  const { isVip } = useEntitlement();
  const { watchlistReplica, watchlistSync } = useRuntime();
  const { rejections, unsentCount, unmergedGroups, canMerge } = useStore(watchlistReplica.store);
  const hasSyncFailed = useStore(watchlistSync.store, (state) => state.error !== null);

  if (!user) {
    const action = { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') };
    return <Banner icon={CloudUpload} message={t('watchlist.sync.guest')} action={action} />;
  }
  if (rejections.length > 0) return <RejectionBanner rejections={rejections} />;
  if (hasSyncFailed && unsentCount > 0) {
    const message = t('watchlist.sync.unsent', { count: unsentCount });
    const action = { label: t('common.retry'), onPress: () => void watchlistSync.requestSync() };
    return <Banner icon={CloudOff} message={message} action={action} />;
  }
  if (canMerge) {
    const action = {
      label: t('watchlist.sync.merge'),
      onPress: () => watchlistReplica.mergeGuestGroups(),
    };
    return <Banner icon={CloudUpload} message={t('watchlist.sync.canMerge')} action={action} />;
  }
  if (unmergedGroups.length > 0 && !isVip) {
    const action = { label: t('paywall.upgrade'), onPress: openPaywall };
    return <Banner icon={CloudOff} message={t('watchlist.sync.unmerged')} action={action} />;
  }
  return null;
}

/** Returns the symbols and group names that `rejections` concern. */
function formatSubjects(rejections: Rejection[]): string {
  const subjects = rejections.flatMap(({ mutation }) => {
    if ('symbol' in mutation) return mutation.symbol;
    return 'name' in mutation ? mutation.name : [];
  });
  return formatShortList([...new Set(subjects)]);
}

function RejectionBanner({ rejections }: { rejections: Rejection[] }) {
  const { t } = useTranslation();
  const { watchlistReplica } = useRuntime();
  const reasons = [...new Set(rejections.map((rejection) => rejection.reason))];
  const subjects = formatSubjects(rejections) || t('watchlist.group.title');
  const lines = [
    t('watchlist.sync.rejected', { count: rejections.length, subjects }),
    ...reasons.map((reason) => t(`watchlist.rejections.${reason}`)),
  ];

  return (
    <Banner
      isWarning
      icon={TriangleAlert}
      message={lines.join('\n')}
      action={{
        label: t('watchlist.sync.dismiss'),
        onPress: () => watchlistReplica.dismissRejections(),
      }}
    />
  );
}
