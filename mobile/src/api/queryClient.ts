import { DAY_MS } from '@hongpan/core/dates/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { i18n as I18n } from 'i18next';
import type { Toast } from '../toasts/toastStore';
import { getErrorMessageKey, isRetryable } from './apiError';

// Longer than the Lunar New Year closure, so that an offline launch always has the last session.
const PERSISTED_REPLY_MAX_AGE_MS = 14 * DAY_MS;

export function createQueryClient(i18n: I18n, showToast: (toast: Toast) => void): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // NetInfo can be wrong, so requests are always attempted. The user decides on a retry.
      queries: { networkMode: 'always', retry: false, staleTime: 10_000 },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // The toast retries only active queries. A list's next page is inactive, and has its own Retry.
        if (!query.isActive()) return;
        // While the device is offline, the status notice already gives the cause.
        if (!isRetryable(error) || !onlineManager.isOnline()) return;
        showToast({
          message: i18n.t(getErrorMessageKey(error)),
          action: { label: i18n.t('common.retry'), onPress: () => retryFailedQueries(queryClient) },
        });
      },
    }),
  });
  return queryClient;
}

export function retryFailedQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.status === 'error',
  });
}

export function createPersistOptions(queryClient: QueryClient): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'hongpan.replyCache',
      throttleTime: 5_000,
    }),
    buster: Constants.expoConfig?.version,
    maxAge: PERSISTED_REPLY_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
