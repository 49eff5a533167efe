import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { ApiClient } from '../src/api/apiClient';
import { ApiError } from '../src/api/apiError';
import { createSessionStore, expireSession, GUEST_SESSION } from '../src/auth/sessionStore';
import { EMPTY_REPLICA_DATA, replicaDataSchema } from '../src/watchlists/replicaData';
import { WatchlistReplica } from '../src/watchlists/watchlistReplica';
import { WatchlistSync } from '../src/watchlists/watchlistSync';

/** The app's sync engine on a simulated phone, which has storage and an unreliable network. */
export class SyncDevice {
  /** `online`, `losesRequests` or `losesReplies`. */
  network = 'online';
  savedText = JSON.stringify(EMPTY_REPLICA_DATA);
  sessionStore = createSessionStore();
  /** Called with each request that reached the server, before the device receives the reply. */
  onServerReply = () => undefined;

  constructor(server) {
    this.apiClient = new ApiClient(server.url, {
      getToken: () => this.sessionStore.getState().token,
      onUnauthorized: (token) => expireSession(this.sessionStore, token),
    });
    this.launchApp();
    onTestFinished(() => this.stopSyncing());
  }

  getState() {
    return this.replica.store.getState();
  }

  requestSync(network = this.network) {
    this.network = network;
    return this.watchlistSync.requestSync();
  }

  async applyEdits(...mutations) {
    const reason = this.replica.applyEdits(mutations);
    await this.requestSync();
    return reason;
  }

  signIn({ token, user }) {
    this.sessionStore.setState({ token, user });
    return this.requestSync();
  }

  signOut() {
    return this.signIn(GUEST_SESSION);
  }

  /** Keeps only the session and what the app has saved. */
  restartApp() {
    this.stopSyncing();
    this.launchApp();
    return this.requestSync();
  }

  launchApp() {
    const data = replicaDataSchema.parse(JSON.parse(this.savedText));
    this.replica = new WatchlistReplica(data, this.sessionStore.getState().user, {
      createId: randomUUID,
      saveData: async (newData) => (this.savedText = JSON.stringify(newData)),
    });
    this.watchlistSync = new WatchlistSync(this.replica, this.sessionStore, this);
    this.stopSyncing = this.watchlistSync.startSyncing();
  }

  async sendRequest(request) {
    const { network } = this;
    if (network === 'losesRequests') throw new ApiError(null, 'network', 'The request was lost');
    const reply = await this.apiClient.sendRequest(request);
    this.onServerReply(request.body.mutations, reply);
    if (network === 'losesReplies') throw new ApiError(null, 'timeout', 'The reply was lost');
    return reply;
  }
}
