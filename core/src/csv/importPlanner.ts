import { applyMutations } from '../watchlists/applyMutation';
import type { MutationContext } from '../watchlists/mutations/mutationOutcome';
import type { Mutation, RejectionReason } from '../watchlists/mutationSchemas';
import { createTradeMutation } from '../watchlists/trades';
import { findItem } from '../watchlists/watchlistQueries';
import type { WatchGroup } from '../watchlists/watchlistSchemas';
import type { ImportedTrade, ImportRecord } from './importRows';

export interface PlanContext extends MutationContext {
  /** The group of a record that names none. It is created if it does not exist. */
  defaultGroupName: string;
  /** The date of a purchase that has none. */
  today: string;
  createId: () => string;
}

export type RecordOutcome =
  | { status: 'new'; tradeId: string }
  | { status: 'duplicate' }
  | { status: 'rejected'; reason: RejectionReason };

/** Turns records into the mutations that add them, one record at a time. It saves nothing. */
export class ImportPlanner {
  readonly mutations: Mutation[] = [];

  constructor(
    /** The user's groups, with `mutations` applied. */
    public groups: WatchGroup[],
    private readonly duplicateTrades: ReadonlySet<ImportedTrade>,
    private readonly context: PlanContext,
  ) {}

  addRecord(record: ImportRecord): RecordOutcome {
    if (record.trade && this.duplicateTrades.has(record.trade)) return { status: 'duplicate' };

    const tradeId = this.context.createId();
    const mutations = this.createMutations(record, tradeId);
    if (mutations.length === 0) return { status: 'duplicate' };

    const { groups, rejectionReasons } = applyMutations(this.groups, mutations, this.context);
    if (rejectionReasons[0]) return { status: 'rejected', reason: rejectionReasons[0] };
    this.groups = groups;
    this.mutations.push(...mutations);
    return { status: 'new', tradeId };
  }

  private createMutations({ groupName, symbol, trade }: ImportRecord, tradeId: string): Mutation[] {
    const { defaultGroupName, today, createId } = this.context;
    const name = groupName ?? defaultGroupName;
    const group = this.groups.find((candidate) => candidate.name === name);
    const itemKey = { group_id: group?.id ?? createId(), symbol };

    const mutations: Mutation[] = [];
    if (!group) mutations.push({ type: 'create_group', group_id: itemKey.group_id, name });
    if (!findItem(group, symbol)) {
      mutations.push({ type: 'add_item', ...itemKey, item_id: createId() });
    }
    if (trade) {
      const datedTrade = { ...trade, id: tradeId, date: trade.date ?? today };
      mutations.push(createTradeMutation('add', itemKey, datedTrade));
    }
    return mutations;
  }
}
