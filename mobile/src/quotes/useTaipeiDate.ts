import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import { useServerClock } from './useMarketStatus';

/** Returns today's date at the exchange, wherever the phone is. */
export function useTaipeiDate(): string {
  return getTradingDate('TWSE', useServerClock().getTime());
}
