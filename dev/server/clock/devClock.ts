import { HOUR_MS, MINUTE_MS } from '@hongpan/core/dates/durations';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { getTradingDate, getTradingSession } from '@hongpan/core/markets/tradingHours';
import type { Clock } from '@hongpan/server/clock';

// A test run that has just started must not meet the end of the session.
const MIN_REMAINING_SESSION_MS = HOUR_MS;

function getMidSessionTime(date: string): number {
  const { openTime, closeTime } = getTradingSession('TWSE', date);
  return (openTime + closeTime) / 2;
}

/**
 * A clock on which Taiwan's market is always open. It runs at normal speed, and jumps to the middle
 * of the next session at the close. It is never behind the system clock, so the server does not
 * reject a real tick as dated in the future.
 */
export class DevClock implements Clock {
  private offsetMs = 0;
  private closeTime = Infinity;

  /** The clock starts no earlier than `savedTime`, which is where a previous run stopped. */
  constructor(
    private readonly calendar: TradingCalendar,
    private readonly systemClock: Clock,
    savedTime = 0,
  ) {
    this.moveIntoSession(Math.max(systemClock.getTime(), savedTime));
    if (this.closeTime - this.getTime() < MIN_REMAINING_SESSION_MS) this.advanceToNextTradingDay();
  }

  getTime(): number {
    const time = this.systemClock.getTime() + this.offsetMs;
    return time > this.closeTime ? this.moveIntoSession(time) : time;
  }

  advanceByMinutes(minutes: number): void {
    this.moveIntoSession(this.getTime() + minutes * MINUTE_MS);
  }

  advanceToNextTradingDay(): void {
    const date = this.calendar.getNextTradingDate('TWSE', getTradingDate('TWSE', this.getTime()));
    this.moveIntoSession(getMidSessionTime(date));
  }

  resetToSystemTime(): void {
    this.offsetMs = 0;
    this.closeTime = Infinity;
  }

  /** Sets the clock to the first time from `earliestTime` on in the second half of a session. */
  private moveIntoSession(earliestTime: number): number {
    let date = getTradingDate('TWSE', earliestTime);
    const state = this.calendar.getMarketState('TWSE', earliestTime);
    if (state === 'closed' || state === 'holiday') {
      date = this.calendar.getNextTradingDate('TWSE', date);
    }

    const time = Math.max(earliestTime, getMidSessionTime(date));
    this.offsetMs = time - this.systemClock.getTime();
    this.closeTime = getTradingSession('TWSE', date).closeTime;
    return time;
  }
}
