import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import type { i18n as I18n } from 'i18next';
import { ApiClient } from '../api/apiClient';
import { createSocket } from '../api/createSocket';
import { createPersistOptions, createQueryClient } from '../api/queryClient';
import { readQuoteCache } from '../quotes/quoteCacheStorage';
import { createQuoteStore } from '../quotes/quoteStore';
import { QuoteSubscriptions } from '../quotes/quoteSubscriptions';
import { loadRecentSearchStore } from '../screens/search/recentSearchStore';
import type { AppServices } from '../services/appServices';
import { loadSettingsStore } from '../settings/settingsStore';
import { createToastStore } from '../toasts/toastStore';

/** The app's long-lived clients and stores. Components reach them through `useRuntime`. */
export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

/** Builds the runtime from what the device has stored. It sends no request until it is started. */
export async function createRuntime(services: AppServices, i18n: I18n) {
  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const reportWriteError = () => showToast({ message: i18n.t('common.errors.storage') });

  const apiClient = new ApiClient(services.apiUrl);
  const socket = createSocket(services.apiUrl);
  const queryClient = createQueryClient(i18n, showToast);

  const [settingsStore, recentSearchStore, quoteCache] = await Promise.all([
    loadSettingsStore(reportWriteError),
    loadRecentSearchStore(reportWriteError),
    readQuoteCache(),
    // The library discards a reply cache that it cannot read, and the app starts without it.
    persistQueryClientRestore(createPersistOptions(queryClient)).catch(() => undefined),
  ]);
  const quoteStore = createQuoteStore(quoteCache);

  return {
    services,
    i18n,
    toastStore,
    apiClient,
    socket,
    queryClient,
    settingsStore,
    recentSearchStore,
    quoteStore,
    quoteSubscriptions: new QuoteSubscriptions(quoteStore, socket, apiClient),
  };
}
