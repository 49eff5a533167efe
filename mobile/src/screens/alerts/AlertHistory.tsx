import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useNotifications } from '../../api/useNotifications';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { HistoryRow } from './HistoryRow';

export function AlertHistory() {
  const { t } = useTranslation();
  const historyQuery = useNotifications();
  // The subscription loads each instrument's name and price precision.
  useQuoteSubscription([...new Set(historyQuery.data?.map(({ symbol }) => symbol))]);

  return (
    <QueryContent query={historyQuery}>
      {(notifications) => (
        <PagedList
          data={notifications}
          keyExtractor={(notification) => String(notification.id)}
          renderItem={({ item }) => <HistoryRow notification={item} />}
          nextPage={historyQuery.nextPage}
          ListEmptyComponent={
            <EmptyState
              icon={BellRing}
              title={t('alerts.noHistoryTitle')}
              hint={t('alerts.noHistoryHint')}
            />
          }
        />
      )}
    </QueryContent>
  );
}
