import { MAX_MUTATIONS_PER_REQUEST, syncReplySchema } from '@hongpan/core/watchlists/syncSchemas';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { updateSessionUser, type SessionStore } from '../auth/sessionStore';
import type { WatchlistReplica } from './watchlistReplica';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends the replica's queue in order, one request at a time, and stores the server's replies. */
export class WatchlistSync {
  /** `error` is the failure of the last attempt, or null if it succeeded. */
  readonly store = createStore<{ error: unknown }>(() => ({ error: null }));
  private activeRun: Promise<void> | null = null;
  private isSyncRequested = false;
  private isStarted = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly replica: WatchlistReplica,
    private readonly sessionStore: SessionStore,
    private readonly apiClient: Pick<ApiClient, 'sendRequest'>,
  ) {}

  /** Syncs now, after each edit and when the session changes. Returns a function that stops it. */
  startSyncing(): () => void {
    const unsubscribeFromSession = this.sessionStore.subscribe(({ user }) => {
      this.replica.setUser(user);
      void this.requestSync();
    });
    const unsubscribeFromReplica = this.replica.store.subscribe((state, previousState) => {
      if (state.unsentCount > previousState.unsentCount) void this.requestSync();
    });
    this.isStarted = true;
    void this.requestSync();

    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      unsubscribeFromSession();
      unsubscribeFromReplica();
    };
  }

  /** Resolves when the queue is empty or an attempt has failed. A failure is retried with backoff. */
  requestSync(): Promise<void> {
    if (!this.isStarted) return Promise.resolve();
    this.isSyncRequested = true;
    this.activeRun ??= this.sendBatches();
    return this.activeRun;
  }

  private async sendBatches(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      do {
        this.isSyncRequested = false;
        await this.sendBatch();
      } while (
        this.isStarted &&
        (this.isSyncRequested || this.replica.store.getState().unsentCount > 0)
      );
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.store.setState({ error: null });
    } catch (error) {
      this.store.setState({ error });
      this.scheduleRetry();
    } finally {
      this.activeRun = null;
    }
  }

  private async sendBatch(): Promise<void> {
    const { token, user } = this.sessionStore.getState();
    if (!user) return;
    // One user's mutations are never sent with another's token, nor the reply shown to another.
    const isSessionCurrent = () => this.isStarted && this.sessionStore.getState().token === token;

    const queue = await this.replica.readSavedQueue(user.id);
    if (!isSessionCurrent()) return;

    const reply = await this.apiClient.sendRequest({
      method: 'POST',
      path: '/watchlists/sync',
      body: { mutations: queue.slice(0, MAX_MUTATIONS_PER_REQUEST) },
      replySchema: syncReplySchema,
    });
    if (!isSessionCurrent()) return;

    updateSessionUser(this.sessionStore, reply.user);
    this.replica.receiveReply(reply);
  }

  private scheduleRetry(): void {
    if (!this.isStarted) return;
    // A request made during the failed attempt, such as on a reconnection, does not wait.
    const delayMs = this.isSyncRequested ? 0 : this.retryDelayMs;
    this.retryTimer = setTimeout(() => void this.requestSync(), delayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
