import type { User } from '@hongpan/core/auth/authSchemas';
import { applyMutations } from '@hongpan/core/watchlists/applyMutation';
import { TIER_LIMITS } from '@hongpan/core/watchlists/limits';
import {
  mutationSchema,
  type Mutation,
  type RejectionReason,
} from '@hongpan/core/watchlists/mutationSchemas';
import type { QueuedMutation, SyncReply } from '@hongpan/core/watchlists/syncSchemas';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getCurrentGroups,
  getQueue,
  planMerge,
  recordMutations,
  recordReply,
  replaceQueue,
  startMerge,
  type Rejection,
  type ReplicaContext,
  type ReplicaData,
} from './replicaData';

export interface WatchlistState {
  groups: WatchGroup[];
  /** True from sign-in until the account's groups arrive. */
  isAwaitingSnapshot: boolean;
  unsentCount: number;
  rejections: Rejection[];
  /** The guest records that the account's limits left on this device. */
  unmergedGroups: WatchGroup[];
  /** True if the account now has room for some of `unmergedGroups`. */
  canMerge: boolean;
}

export interface ReplicaDependencies {
  createId: () => string;
  /** Writes to the device. It reports its own failure and does not reject. */
  saveData: (data: ReplicaData) => Promise<void>;
}

interface StagedRemoval {
  mutation: Mutation;
  commitTimer: ReturnType<typeof setTimeout>;
  onCommit: () => void;
}

/** The device's copy of the watchlists. Edits take effect at once, with or without a network. */
export class WatchlistReplica {
  readonly store: StoreApi<WatchlistState>;
  private stagedRemoval: StagedRemoval | null = null;
  private lastWrite = Promise.resolve();

  constructor(
    private data: ReplicaData,
    private user: User | null,
    private readonly dependencies: ReplicaDependencies,
  ) {
    this.store = createStore(() => this.deriveState());
    this.setUser(user);
  }

  /** Applies all of `edits` and returns null, or applies none and returns the reason. */
  applyEdits(edits: Mutation[]): RejectionReason | null {
    // An invalid mutation would make the stored value unreadable at the next launch.
    const mutations = mutationSchema.array().safeParse(edits).data;
    if (!mutations) return 'invalid';

    const context = this.createContext();
    const { groups } = this.store.getState();
    const [reason] = applyMutations(groups, mutations, context).rejectionReasons;
    if (reason) return reason;

    // The edits were checked without the removed row, so its removal must precede them.
    this.commitRemoval();
    this.setData(recordMutations(this.data, mutations, context));
    return null;
  }

  /** Hides what `mutation` removes, and records it after `undoTimeoutMs` or at the next edit. */
  stageRemoval(mutation: Mutation, undoTimeoutMs: number, onCommit: () => void): void {
    this.commitRemoval();
    const commitTimer = setTimeout(() => this.commitRemoval(), undoTimeoutMs);
    this.stagedRemoval = { mutation, commitTimer, onCommit };
    this.store.setState(this.deriveState());
  }

  undoRemoval(): void {
    clearTimeout(this.stagedRemoval?.commitTimer);
    this.stagedRemoval = null;
    this.store.setState(this.deriveState());
  }

  commitRemoval(): void {
    if (!this.stagedRemoval) return;
    const { mutation, commitTimer, onCommit } = this.stagedRemoval;
    clearTimeout(commitTimer);
    this.stagedRemoval = null;
    this.setData(recordMutations(this.data, [mutation], this.createContext()));
    onCommit();
  }

  /** Another user's snapshot is deleted. That user's queue is kept for their next sign-in. */
  setUser(user: User | null): void {
    if (user?.id !== this.user?.id) this.commitRemoval();
    this.user = user;

    const { snapshot } = this.data;
    if (snapshot && snapshot.userId !== user?.id) this.setData({ ...this.data, snapshot: null });
    else this.store.setState(this.deriveState());
  }

  /** Returns the user's unsent mutations once the device has stored them. */
  async readSavedQueue(userId: string): Promise<QueuedMutation[]> {
    const queue = getQueue(this.data, userId);
    await this.lastWrite;
    return queue;
  }

  discardQueue(userId: string): void {
    this.setData(replaceQueue(this.data, userId, []));
  }

  receiveReply(reply: SyncReply): void {
    // A removal from a guest group must precede the merge that the first reply starts.
    if (!this.data.snapshot) this.commitRemoval();
    this.setData(recordReply(this.data, reply, this.createContext()));
  }

  mergeGuestGroups(): void {
    this.commitRemoval();
    this.setData(startMerge(this.data, this.createContext()));
  }

  dismissRejections(): void {
    const { snapshot } = this.data;
    if (snapshot) this.setData({ ...this.data, snapshot: { ...snapshot, rejections: [] } });
  }

  private setData(data: ReplicaData): void {
    this.data = data;
    this.lastWrite = this.lastWrite.then(() => this.dependencies.saveData(data));
    this.store.setState(this.deriveState());
  }

  private createContext(): ReplicaContext {
    return {
      limits: TIER_LIMITS[this.user?.tier ?? 'free'],
      timestamp: new Date().toISOString(),
      createId: this.dependencies.createId,
    };
  }

  private deriveState(): WatchlistState {
    const { data, user, stagedRemoval } = this;
    const context = this.createContext();
    const stagedMutations = stagedRemoval ? [stagedRemoval.mutation] : [];
    const unmergedGroups = data.snapshot && !data.snapshot.isMerging ? data.guestGroups : [];

    return {
      groups: applyMutations(getCurrentGroups(data, context), stagedMutations, context).groups,
      isAwaitingSnapshot: user !== null && data.snapshot === null,
      unsentCount: user ? getQueue(data, user.id).length : 0,
      rejections: data.snapshot?.rejections ?? [],
      unmergedGroups,
      canMerge: unmergedGroups.length > 0 && planMerge(data, context).length > 0,
    };
  }
}
