import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { createPersistOptions } from '../api/queryClient';
import { startSessionUpdates } from '../auth/startSessionUpdates';
import { resolveLanguage } from '../i18n/createI18n';
import { startPushDelivery } from '../push/startPushDelivery';
import { startQuoteCacheWrites } from '../quotes/quoteCacheStorage';
import { startWatchlistSync } from '../watchlists/startWatchlistSync';
import type { Runtime } from './createRuntime';
import { startConnection } from './startConnection';

function startLanguageUpdates({ i18n, settingsStore }: Runtime): () => void {
  function applyLanguage() {
    void i18n.changeLanguage(resolveLanguage(settingsStore.getState().language));
  }
  applyLanguage();
  return settingsStore.subscribe(applyLanguage);
}

/** Starts the runtime's background work. Returns a function that stops all of it. */
export function startRuntime(runtime: Runtime): () => void {
  const stopFunctions = [
    startLanguageUpdates(runtime),
    persistQueryClientSubscribe(createPersistOptions(runtime.queryClient)),
    startQuoteCacheWrites(runtime.quoteStore),
    runtime.quoteSubscriptions.startPolling(),
    startSessionUpdates(runtime),
    startWatchlistSync(runtime),
    startPushDelivery(runtime),
    startConnection(runtime),
  ];

  return () => {
    stopFunctions.forEach((stopWork) => stopWork());
    runtime.queryClient.clear();
  };
}
