import type { EventType, MarketEvent } from '@hongpan/core/events/eventSchemas';
import { calculateStockDividendRatio, listExDateTypes } from '@hongpan/core/events/exDateTypes';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import { inferInstrument } from '../importer/inferInstrument';
import type { InstrumentRecord } from '../marketData/marketRecords';
import { memoizeByMarket } from '../markets/memoizeByMarket';
import type { ServerContext } from '../serverContext';
import {
  selectActions,
  selectNotices,
  type ActionRow,
  type EventFilter,
  type NoticeRow,
} from './eventTables';

/** Returns the ex-dates, meetings and underwriting notices, by date and then by symbol. */
export async function loadEvents(
  { pool, instruments, marketStatus }: ServerContext,
  filter: EventFilter,
): Promise<MarketEvent[]> {
  const actions = await selectActions(pool, filter);
  const notices = await selectNotices(pool, filter);
  // A company's underwriting notice precedes its listing, so its symbol can be unknown.
  const getInstrument = ({ symbol, name }: { symbol: string; name?: string | null }) =>
    instruments.findInstrument(symbol) ?? { ...inferInstrument(symbol), name: name ?? symbol };
  const getLastBuyDate = memoizeByMarket((market: Market, exDate: string) =>
    marketStatus.calendar.getPreviousTradingDate(market, exDate),
  );

  const events = [
    ...actions.flatMap((action) => {
      const instrument = getInstrument(action);
      return convertAction(action, instrument, getLastBuyDate(instrument.market, action.ex_date));
    }),
    ...notices.map((notice) => convertNotice(notice, getInstrument(notice))),
  ];
  return events.sort((first, second) => (first.id < second.id ? -1 : 1));
}

function createBaseEvent<Type extends EventType>(
  { symbol, name, name_en = null, currency }: InstrumentRecord,
  type: Type,
  date: string,
) {
  return { id: `${date}/${symbol}/${type}`, symbol, name, name_en, currency, type, date };
}

function convertAction(
  action: ActionRow,
  instrument: InstrumentRecord,
  lastBuyDate: string,
): MarketEvent[] {
  const { ex_date, cash_dividend, payment_date, subscription_ratio, subscription_price } = action;
  const exDateFields = { last_buy_date: lastBuyDate, reference_price: action.reference_price };
  const eventsByType = {
    ex_dividend: {
      ...createBaseEvent(instrument, 'ex_dividend', ex_date),
      ...exDateFields,
      detail: cash_dividend ? `除息 ${cash_dividend} ${instrument.currency}` : '除息',
      cash_dividend,
      payment_date,
    },
    ex_rights: {
      ...createBaseEvent(instrument, 'ex_rights', ex_date),
      ...exDateFields,
      detail: subscription_ratio ? '現金增資除權' : '除權',
      stock_dividend_ratio: calculateStockDividendRatio(action),
      subscription_ratio,
      subscription_price,
    },
  };
  return listExDateTypes(action).map((type) => eventsByType[type]);
}

function convertNotice(notice: NoticeRow, instrument: InstrumentRecord): MarketEvent {
  const { name, type, date, detail, location, ...terms } = notice;
  return type === 'underwriting'
    ? { ...createBaseEvent(instrument, type, date), detail, ...terms }
    : { ...createBaseEvent(instrument, type, date), detail, location };
}
