import { addToDate } from '@hongpan/core/dates/calendarDates';
import { getSectorNames } from '@hongpan/core/markets/sectors';
import { getTradingDayStart } from '@hongpan/core/markets/tradingHours';
import type { NewsItem } from '@hongpan/core/news/newsSchemas';
import type { MarketRecords } from '../../src/marketData/marketRecords';
import { memoizeByMarket } from '../../src/markets/memoizeByMarket';
import { convertToNewsRecords, createNewsId } from '../../src/news/newsRecords';
import { getSamplePagePath } from '../../src/news/samplePage';
import { requireItem } from '../collections';
import { SAMPLE_INSTRUMENTS } from '../instruments/sampleInstruments';
import type { PriceHistory } from '../prices/priceHistories';
import { createRandom } from '../random';
import type { Timeline } from '../timeline';
import { listChipFlowHeadlines } from './chipFlowHeadlines';
import {
  listEventHeadlines,
  listRatioHeadlines,
  listRevenueHeadlines,
  listStatementHeadlines,
} from './companyHeadlines';
import { createFactsLookup, type HeadlineFacts } from './headlineFacts';
import { describeChange, formatDay } from './headlineFormats';
import { listPriceHeadlines } from './priceHeadlines';

/** Today and the three days before it. */
const DAY_COUNT = 4;
const SECONDS_PER_DAY = 86_400;
const ITEMS_PER_VIDEO = 12;
const SOURCE = '範例 Sample';

const TOPIC_GROUPS = [
  listPriceHeadlines,
  listChipFlowHeadlines,
  listRatioHeadlines,
  listRevenueHeadlines,
  listStatementHeadlines,
  listEventHeadlines,
];

type Story = Pick<NewsItem, 'title' | 'symbols'>;

const getDayStartTime = memoizeByMarket(getTradingDayStart);

/** Returns every fourth topic, so that each is reported on one day only and no headline repeats. */
function listTopicStories(facts: HeadlineFacts, firstTopicIndex: number): Story[] {
  return TOPIC_GROUPS.flatMap((listHeadlines) => listHeadlines(facts))
    .filter((_, topicIndex) => topicIndex % DAY_COUNT === firstTopicIndex)
    .flatMap((title) => (title ? { title, symbols: [facts.instrument.symbol] } : []));
}

/** Compares a stock with a peer of its sector, on the day after a session. */
function listPeerStories(facts: HeadlineFacts, peerFacts: HeadlineFacts | undefined): Story[] {
  const { sector } = facts.instrument;
  const { date } = requireItem(facts.bars, -1);
  if (!sector || peerFacts?.instrument.sector !== sector) return [];
  if (addToDate(date, { days: 1 }) !== facts.date) return [];

  const pair = [facts, peerFacts];
  const changes = pair.map(({ instrument, bars }) => {
    const { close, reference_price } = requireItem(bars, -1);
    return instrument.name + describeChange(close, reference_price);
  });
  const title = `${getSectorNames(sector).name} ${formatDay(date)} 盤後：${changes.join('，')}`;
  return [{ title, symbols: pair.map(({ instrument }) => instrument.symbol) }];
}

/** Generates headlines that restate the figures of `records`, each after its figure was known. */
export function generateNews(
  records: MarketRecords,
  historiesBySymbol: Map<string, PriceHistory>,
  timeline: Timeline,
): MarketRecords {
  const getFacts = createFactsLookup(records, historiesBySymbol);

  const items = timeline.dates.slice(-DAY_COUNT).flatMap((date, dayIndex) => {
    const random = createRandom(`news ${date}`);
    const allFacts = SAMPLE_INSTRUMENTS.map((instrument) => getFacts(instrument, date));

    return allFacts.flatMap((facts, instrumentIndex) => {
      const startTime = getDayStartTime(facts.instrument.market, date);
      const stories = [
        ...listTopicStories(facts, (instrumentIndex + dayIndex) % DAY_COUNT),
        ...listPeerStories(facts, allFacts[instrumentIndex + 1]),
      ];
      return stories.map((story) => {
        const id = createNewsId(story.title);
        const time = startTime + random.drawInteger(0, SECONDS_PER_DAY - 1) * 1_000;
        return {
          ...story,
          id,
          source: SOURCE,
          published_at: new Date(time).toISOString(),
          url: getSamplePagePath(id),
        };
      });
    });
  });
  return convertToNewsRecords(
    items
      .filter((item) => Date.parse(item.published_at) <= timeline.time)
      .sort((first, second) => (first.published_at < second.published_at ? -1 : 1))
      .map((item, index) => ({ ...item, video: index % ITEMS_PER_VIDEO === 0 })),
  );
}
