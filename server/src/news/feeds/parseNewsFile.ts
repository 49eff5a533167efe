import type { NewsItem } from '@hongpan/core/news/newsSchemas';
import { resolveWebUrl } from '@hongpan/core/news/webUrls';
import { SkippedRow } from '../../importer/reports/report';
import { collapseWhitespace } from '../../text/normalizeText';
import { createNewsId } from '../newsRecords';
import { parseFeedTime } from './parseFeedTime';
import { readFeed, type FeedEntry } from './readFeed';

const MAX_TITLE_LENGTH = 500;
const MAX_SOURCE_LENGTH = 100;
const MAX_URL_LENGTH = 2_000;
/** Some feeds put the whole article in the summary. Its first paragraphs name its subject. */
const MAX_SUMMARY_LENGTH = 500;

export type UntaggedItem = Omit<NewsItem, 'symbols'> & { summary: string };

export interface NewsFile {
  reportName: string;
  items: UntaggedItem[];
  skippedRowCounts: Map<string, number>;
}

/** An operator cannot correct a publisher's feed, so a defective item is skipped and counted. */
export function parseNewsFile(text: string, currentTime: number): NewsFile {
  const { format, siteUrl, entries } = readFeed(text);
  const baseUrl = resolveWebUrl(siteUrl ?? '') ?? undefined;
  const itemsById = new Map<string, UntaggedItem>();
  const skippedRowCounts = new Map<string, number>();
  const countSkip = (reason: string) =>
    skippedRowCounts.set(reason, (skippedRowCounts.get(reason) ?? 0) + 1);

  for (const entry of entries) {
    const item = convertEntry(entry, baseUrl, currentTime);
    if (item instanceof SkippedRow) countSkip(item.reason);
    else if (itemsById.has(item.id)) countSkip('repeated link');
    else itemsById.set(item.id, item);
  }
  return { reportName: `${format} feed`, items: [...itemsById.values()], skippedRowCounts };
}

function convertEntry(
  entry: FeedEntry,
  baseUrl: string | undefined,
  currentTime: number,
): UntaggedItem | SkippedRow {
  const title = collapseWhitespace(entry.title);
  const url = entry.link && resolveWebUrl(entry.link, baseUrl);
  const time = parseFeedTime(collapseWhitespace(entry.time));
  if (!title) return new SkippedRow('no title');
  if (!url) return new SkippedRow('no http or https link');
  if (!time) return new SkippedRow('no RFC 822 or ISO 8601 date');
  if (title.length > MAX_TITLE_LENGTH) return new SkippedRow('title too long');
  if (url.length > MAX_URL_LENGTH) return new SkippedRow('link too long');

  const summary = collapseWhitespace(entry.summary?.replace(/<[^<>]*>/g, ' '));
  return {
    id: createNewsId(url),
    title,
    source: collapseWhitespace(entry.source).slice(0, MAX_SOURCE_LENGTH) || new URL(url).hostname,
    // An item dated in the future would stay above every later one.
    published_at: new Date(Math.min(time, currentTime)).toISOString(),
    url,
    video: entry.isVideo,
    summary: summary.slice(0, MAX_SUMMARY_LENGTH),
  };
}
