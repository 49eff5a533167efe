import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { retryFailedQueries } from '../api/queryClient';
import type { Runtime } from './createRuntime';

/**
 * Keeps the socket open while the app is in the foreground, and reports the foreground and network
 * states to React Query's `focusManager` and `onlineManager`, where other modules can follow them.
 */
export function startConnection({
  services,
  socket,
  queryClient,
  quoteStore,
}: Runtime): () => void {
  socket.on('connect', () => retryFailedQueries(queryClient));
  socket.connect();

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    const isForeground = appState !== 'background';
    focusManager.setFocused(isForeground);
    if (isForeground) socket.connect();
    else socket.disconnect();
  });

  // By default, NetInfo probes a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${services.apiUrl}/readyz`,
    reachabilityShouldRun: () => false,
  });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline === onlineManager.isOnline()) return;
    onlineManager.setOnline(isOnline);
    // A new attempt reveals the socket's state at once, without a ping timeout or a backoff delay.
    if (focusManager.isFocused()) socket.disconnect().connect();
    if (!isOnline) quoteStore.setState({ connection: 'dropped' });
  });

  return () => {
    appStateSubscription.remove();
    // Android can destroy the activity in the background and mount the app again in this process.
    focusManager.setFocused(undefined);
    removeNetworkListener();
    socket.disconnect();
  };
}
