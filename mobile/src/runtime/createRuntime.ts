import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import type { i18n as I18n } from 'i18next';
import { ApiClient } from '../api/apiClient';
import { createSocket } from '../api/createSocket';
import { createPersistOptions, createQueryClient } from '../api/queryClient';
import { loadSessionStore } from '../auth/loadSessionStore';
import { expireSession } from '../auth/sessionStore';
import { loadChartPreferenceStore } from '../components/candleChart/chartPreferenceStore';
import { createPushBannerStore } from '../push/pushBannerStore';
import { loadActionHistoryStore } from '../portfolio/actionHistoryStore';
import { readQuoteCache } from '../quotes/quoteCacheStorage';
import { createQuoteStore } from '../quotes/quoteStore';
import { QuoteSubscriptions } from '../quotes/quoteSubscriptions';
import { loadRecentSearchStore } from '../search/recentSearchStore';
import type { AppServices } from '../services/appServices';
import { loadSettingsStore } from '../settings/settingsStore';
import { createToastStore } from '../toasts/toastStore';
import { loadSelectedGroupStore, loadWatchlistReplica } from '../watchlists/watchlistStorage';
import { WatchlistSync } from '../watchlists/watchlistSync';

/** The app's long-lived clients and stores. Components reach them through `useRuntime`. */
export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

/** Builds the runtime from what the device has stored. It sends no request until it is started. */
export async function createRuntime(services: AppServices, i18n: I18n) {
  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const reportWriteError = () => showToast({ message: i18n.t('common.errors.storage') });

  const sessionStore = await loadSessionStore(services.tokenStore, reportWriteError);
  const getToken = () => sessionStore.getState().token;
  const apiClient = new ApiClient(services.apiUrl, {
    getToken,
    onUnauthorized(token) {
      if (expireSession(sessionStore, token)) {
        showToast({ message: i18n.t('account.sessionExpired') });
      }
    },
  });
  const socket = createSocket(services.apiUrl, getToken);
  const queryClient = createQueryClient(i18n, showToast);

  const [
    settingsStore,
    chartPreferenceStore,
    recentSearchStore,
    watchlistReplica,
    selectedGroupStore,
    actionHistoryStore,
    quoteCache,
  ] = await Promise.all([
    loadSettingsStore(reportWriteError),
    loadChartPreferenceStore(reportWriteError),
    loadRecentSearchStore(reportWriteError),
    loadWatchlistReplica(sessionStore.getState().user, reportWriteError),
    loadSelectedGroupStore(reportWriteError),
    loadActionHistoryStore(reportWriteError),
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
    chartPreferenceStore,
    recentSearchStore,
    quoteStore,
    actionHistoryStore,
    quoteSubscriptions: new QuoteSubscriptions(quoteStore, socket, apiClient),
    sessionStore,
    billingService: services.createBillingService(apiClient),
    pushService: services.createPushService(socket, i18n),
    pushBannerStore: createPushBannerStore(),
    watchlistReplica,
    watchlistSync: new WatchlistSync(watchlistReplica, sessionStore, apiClient),
    selectedGroupStore,
  };
}
