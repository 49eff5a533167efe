import { DateTime } from 'luxon';
import { addToDate, formatIsoDate } from '../dates/calendarDates';
import type { Market } from './marketSchemas';

/** Times are local to `timeZone`. */
interface MarketHours {
  timeZone: string;
  open: string;
  close: string;
  lunchBreak?: { start: string; end: string };
  /** The session for a date opens on the evening before that date. */
  opensOnPreviousDay?: boolean;
}

const TAIWAN_HOURS: MarketHours = { timeZone: 'Asia/Taipei', open: '09:00', close: '13:30' };

const CHINA_HOURS: MarketHours = {
  timeZone: 'Asia/Shanghai',
  open: '09:30',
  close: '15:00',
  lunchBreak: { start: '11:30', end: '13:00' },
};

const NEW_YORK_ROLLOVER_HOURS: MarketHours = {
  timeZone: 'America/New_York',
  open: '17:00',
  close: '16:59:59.999',
  opensOnPreviousDay: true,
};

const MARKET_HOURS: Record<Market, MarketHours> = {
  TWSE: TAIWAN_HOURS,
  TPEX: TAIWAN_HOURS,
  US: { timeZone: 'America/New_York', open: '09:30', close: '16:00' },
  HK: {
    timeZone: 'Asia/Hong_Kong',
    open: '09:30',
    close: '16:00',
    lunchBreak: { start: '12:00', end: '13:00' },
  },
  SSE: CHINA_HOURS,
  SZSE: CHINA_HOURS,
  JP: {
    timeZone: 'Asia/Tokyo',
    open: '09:00',
    close: '15:30',
    lunchBreak: { start: '11:30', end: '12:30' },
  },
  KR: { timeZone: 'Asia/Seoul', open: '09:00', close: '15:30' },
  FX: NEW_YORK_ROLLOVER_HOURS,
  COMMODITY: NEW_YORK_ROLLOVER_HOURS,
  CRYPTO: { timeZone: 'UTC', open: '00:00', close: '23:59:59.999' },
};

/** Epoch milliseconds. `closeTime` is inclusive: it is the time of the closing trade. */
export interface TradingSession {
  openTime: number;
  closeTime: number;
  lunchBreak: { startTime: number; endTime: number } | null;
}

export function getTimeZone(market: Market): string {
  return MARKET_HOURS[market].timeZone;
}

/** Returns the date that a trade at `time` (epoch milliseconds) belongs to in `market`. */
export function getTradingDate(market: Market, time: number): string {
  const hours = MARKET_HOURS[market];
  const localTime = DateTime.fromMillis(time, { zone: hours.timeZone });
  const localDate = formatIsoDate(localTime);
  const hasRolledOver = hours.opensOnPreviousDay && localTime.toFormat('HH:mm') >= hours.open;
  return hasRolledOver ? addToDate(localDate, { days: 1 }) : localDate;
}

/** Returns the first instant (epoch milliseconds) whose trading date is `date`. */
export function getTradingDayStart(market: Market, date: string): number {
  const midnight = DateTime.fromISO(date, { zone: getTimeZone(market) }).toMillis();
  return Math.min(midnight, getTradingSession(market, date).openTime);
}

/** Returns the scheduled hours on `date`, whether or not the market trades that day. */
export function getTradingSession(market: Market, date: string): TradingSession {
  const { timeZone, open, close, lunchBreak, opensOnPreviousDay } = MARKET_HOURS[market];
  const parseLocalTime = (localDate: string, localTime: string) =>
    DateTime.fromISO(`${localDate}T${localTime}`, { zone: timeZone }).toMillis();

  return {
    openTime: parseLocalTime(opensOnPreviousDay ? addToDate(date, { days: -1 }) : date, open),
    closeTime: parseLocalTime(date, close),
    lunchBreak: lunchBreak
      ? {
          startTime: parseLocalTime(date, lunchBreak.start),
          endTime: parseLocalTime(date, lunchBreak.end),
        }
      : null,
  };
}
