import type { Market } from '@hongpan/core/markets/marketSchemas';
import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import { publishMessage } from '../database/channelListener';
import type { ReloadableCache } from '../marketData/cacheReloader';
import type { TickObserver } from '../quotes/tickObserver';
import type { ServerContext } from '../serverContext';
import { isFeedStalled, type FeedActivity } from './feedStall';

const ACTIVITY_CHANNEL = 'feed_activity';
// Activity is written this rarely so that most batches of ticks cost no extra query.
const RECORDING_INTERVAL_MS = 10_000;

type MonitorContext = Pick<ServerContext, 'pool' | 'clock' | 'listener' | 'marketStatus'>;

/** Tracks when any server last received a live tick of each market. */
export class FeedMonitor implements ReloadableCache {
  private readonly activities = new Map<Market, FeedActivity>();

  constructor(private readonly context: MonitorContext) {
    context.listener.addSubscriber(ACTIVITY_CHANNEL, {
      onMessage: (payload) => this.storeActivity(JSON.parse(payload) as FeedActivity),
      // CacheReloader reloads every cache after a reconnection.
      onReconnect: () => undefined,
    });
  }

  async reload(): Promise<void> {
    const { rows } = await this.context.pool.query<FeedActivity>('SELECT * FROM feed_activity');
    for (const activity of rows) this.storeActivity(activity);
  }

  /** Sample ticks, a replayed day and ticks posted after the close are no sign of a live feed. */
  readonly observeTicks: TickObserver = async (client, ticks, origin) => {
    if (origin === 'sample') return;

    const time = this.context.clock.getTime();
    const latestTicks = new Map(ticks.map((tick) => [tick.market, tick]));
    for (const { market, trading_date, delayed } of latestTicks.values()) {
      if (this.hasRecentActivity(market, time)) continue;
      const isOpen = this.context.marketStatus.calendar.getMarketState(market, time) === 'open';
      if (!isOpen || trading_date !== getTradingDate(market, time)) continue;

      const activity: FeedActivity = { market, received_at: new Date(time).toISOString(), delayed };
      await client.query(
        `INSERT INTO feed_activity (market, received_at, delayed) VALUES ($1, $2, $3)
         ON CONFLICT (market) DO UPDATE SET received_at = $2, delayed = $3`,
        [market, activity.received_at, delayed],
      );
      await publishMessage(client, ACTIVITY_CHANNEL, JSON.stringify(activity));
    }
  };

  listStalledMarkets(): Market[] {
    const { clock, marketStatus } = this.context;
    return [...this.activities.values()]
      .filter((activity) => isFeedStalled(activity, marketStatus.calendar, clock.getTime()))
      .map((activity) => activity.market);
  }

  private hasRecentActivity(market: Market, time: number): boolean {
    const receivedAt = this.activities.get(market)?.received_at;
    return receivedAt !== undefined && time - Date.parse(receivedAt) < RECORDING_INTERVAL_MS;
  }

  private storeActivity(activity: FeedActivity): void {
    this.activities.set(activity.market, activity);
  }
}
