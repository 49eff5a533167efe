import { publishMessage } from '../database/channelListener';
import type { Queryable } from '../database/pool';

export const MARKET_DATA_CHANNEL = 'market_data';

export type DataOrigin = 'empty' | 'sample' | 'real';

export interface MarketDataState {
  origin: DataOrigin;
  version: number;
}

export async function selectMarketDataState(database: Queryable): Promise<MarketDataState> {
  const { rows } = await database.query<MarketDataState>(
    'SELECT origin, version FROM market_data_state',
  );
  if (!rows[0]) throw new Error('market_data_state must hold one row, found none');
  return rows[0];
}

/** Records a change of market data. At commit, every server reloads its caches. */
export async function publishMarketDataChange(
  database: Queryable,
  origin: DataOrigin,
): Promise<void> {
  await database.query('UPDATE market_data_state SET origin = $1, version = version + 1', [origin]);
  await publishMessage(database, MARKET_DATA_CHANNEL);
}
