import { addToDate } from '@hongpan/core/dates/calendarDates';
import type { MarketEventRecord } from '../../src/marketData/marketRecords';
import type { SampleStock } from '../instruments/sampleInstruments';
import { roundPrice } from '../prices/validPrices';
import { roundVolume } from '../prices/volumes';
import { createRandom } from '../random';
import type { Timeline } from '../timeline';

const SUBSCRIPTION_DISCOUNT = 0.15;
const OFFERED_SHARE_RATIO = 0.002;

function createUnderwritingNotice(
  stock: SampleStock,
  startDate: string,
  timeline: Timeline,
): MarketEventRecord {
  const endDate = timeline.rollToTradingDate(addToDate(startDate, { days: 2 }));
  return {
    symbol: stock.symbol,
    type: 'underwriting',
    date: timeline.rollToTradingDate(addToDate(endDate, { days: 2 })),
    detail: '現金增資',
    subscription_price: roundPrice(stock, stock.price * (1 - SUBSCRIPTION_DISCOUNT)),
    subscription_starts_on: startDate,
    subscription_ends_on: endDate,
    offered_shares: roundVolume(stock, stock.shareCount * OFFERED_SHARE_RATIO),
  };
}

/** Returns this year's annual meeting, and for some companies other events around today. */
export function generateMarketEvents(stock: SampleStock, timeline: Timeline): MarketEventRecord[] {
  const { symbol } = stock;
  const random = createRandom(`events ${symbol}`);
  const drawDate = (startDate: string, minDays: number, maxDays: number) =>
    timeline.rollToTradingDate(random.drawDate(startDate, minDays, maxDays));
  const drawNearbyDate = () => drawDate(timeline.today, -30, 45);

  const annualDate = drawDate(`${timeline.year}-05-20`, 0, 28);
  const meeting = { symbol, type: 'agm', location: '公司會議廳' } as const;
  const events: MarketEventRecord[] = [{ ...meeting, date: annualDate, detail: '股東常會' }];
  if (random.drawBoolean(0.1)) {
    const date = drawNearbyDate();
    if (date !== annualDate) events.push({ ...meeting, date, detail: '股東臨時會' });
  }
  if (random.drawBoolean(0.35)) {
    const date = drawNearbyDate();
    events.push({ symbol, type: 'investor_conf', date, detail: '營運概況說明', location: '線上' });
  }
  if (random.drawBoolean(0.07)) {
    events.push(createUnderwritingNotice(stock, drawNearbyDate(), timeline));
  }
  return events;
}
