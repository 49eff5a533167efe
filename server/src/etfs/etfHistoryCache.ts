import type { EtfHistory } from '@hongpan/core/etfs/etfFigures';
import type { Queryable } from '../database/pool';
import type { ReloadableCache } from '../marketData/cacheReloader';
import { selectEtfHistories, type FundDay } from './etfTables';

/** Each fund's history, in memory until the next import or the fund's next trading day. */
export class EtfHistoryCache implements ReloadableCache {
  private historiesBySymbol = new Map<string, EtfHistory>();

  constructor(private readonly database: Queryable) {}

  reload(): Promise<void> {
    this.historiesBySymbol = new Map();
    return Promise.resolve();
  }

  /** Returns `funds`, each with its history. */
  async attachHistories<Fund extends FundDay>(
    funds: readonly Fund[],
  ): Promise<(Fund & { history: EtfHistory })[]> {
    // A reload during the query replaces the map, so the outdated rows are discarded with this one.
    const { historiesBySymbol } = this;
    const missingFunds = funds.filter(
      ({ symbol, as_of }) => historiesBySymbol.get(symbol)?.as_of !== as_of,
    );
    if (missingFunds.length > 0) {
      for (const history of await selectEtfHistories(this.database, missingFunds)) {
        historiesBySymbol.set(history.symbol, history);
      }
    }
    return funds.flatMap((fund) => {
      const history = historiesBySymbol.get(fund.symbol);
      return history ? { ...fund, history } : [];
    });
  }
}
