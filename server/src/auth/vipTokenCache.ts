import type { User } from '@hongpan/core/auth/authSchemas';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../serverContext';
import { hashSecret } from './hashes';

/** Triggers on `sessions` and `users` send the token hash of each affected session here. */
const SESSION_CHANNEL = 'session_changes';

const MAX_TOKEN_COUNT = 50_000;
const MAX_AGE_MS = 60_000;

/** The tokens that were recently verified to be a VIP's. */
export class VipTokenCache {
  private readonly expiryTimesByHash = new LRUCache<string, number>({ max: MAX_TOKEN_COUNT });
  private changeCount = 0;

  constructor(private readonly context: Pick<ServerContext, 'clock' | 'listener'>) {
    context.listener.addSubscriber(SESSION_CHANNEL, {
      onMessage: (tokenHash) => {
        this.changeCount++;
        this.expiryTimesByHash.delete(tokenHash);
      },
      onReconnect: () => {
        this.changeCount++;
        this.expiryTimesByHash.clear();
      },
    });
  }

  /** Unless `token` is cached, calls `loadVip`, which must reject if the token is not a VIP's. */
  async verifyToken(token: string, loadVip: () => Promise<User>): Promise<void> {
    const { clock, listener } = this.context;
    const time = clock.getTime();
    const tokenHash = hashSecret(token);
    if (listener.isListening && time < (this.expiryTimesByHash.get(tokenHash) ?? 0)) return;

    const { changeCount } = this;
    const { vip_expires_at } = await loadVip();
    // A change that arrived during the query can be newer than its result.
    if (vip_expires_at && changeCount === this.changeCount) {
      const expiryTime = Math.min(Date.parse(vip_expires_at), time + MAX_AGE_MS);
      this.expiryTimesByHash.set(tokenHash, expiryTime);
    }
  }
}
