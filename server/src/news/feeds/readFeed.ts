import { decodeHTMLStrict } from 'entities';
import { parseAtomFeed, parseRssFeed, type MediaNs } from 'feedsmith';
import { ImportError } from '../../importer/importError';

/** An RSS item or an Atom entry, as its publisher wrote it. */
export interface FeedEntry {
  title?: string;
  /** May hold HTML. */
  summary?: string;
  source?: string;
  link?: string;
  time?: string;
  isVideo: boolean;
}

export interface Feed {
  format: 'RSS' | 'Atom';
  /** The base of a relative link. */
  siteUrl?: string;
  entries: FeedEntry[];
}

export function isFeedText(text: string): boolean {
  return /^\s*</.test(text) && /<(rss|feed)[\s>]/.test(text);
}

/** Throws an ImportError unless `text` is a whole RSS or Atom document. */
export function readFeed(text: string): Feed {
  // The parser accepts a document that ends early, and would return a part of its items.
  const isRss = /<\/rss\s*>/.test(text);
  if (!isRss && !/<\/feed\s*>/.test(text)) {
    throw new ImportError('the feed is truncated: it has no closing </rss> or </feed> tag');
  }
  try {
    return isRss ? readRssFeed(text) : readAtomFeed(text);
  } catch (error) {
    throw new ImportError(`the feed is malformed (${(error as Error).message})`);
  }
}

function readRssFeed(text: string): Feed {
  const feed = parseRssFeed(text);
  const entries = (feed.items ?? []).map((item) => ({
    // Publishers write &amp; in a title even inside CDATA, where XML does not decode it.
    title: item.title && decodeHTMLStrict(item.title),
    summary: item.description,
    source: item.source?.title ?? feed.title,
    link: item.link ?? (item.guid?.value?.startsWith('http') ? item.guid.value : undefined),
    time: item.pubDate ?? item.dc?.dates?.[0],
    isVideo: hasVideo(item.enclosures, item.media),
  }));
  return { format: 'RSS', siteUrl: feed.link, entries };
}

function readAtomFeed(text: string): Feed {
  const feed = parseAtomFeed(text);
  const entries = (feed.entries ?? []).map((entry) => ({
    title: entry.title?.type?.endsWith('html')
      ? decodeHTMLStrict(entry.title.value)
      : entry.title?.value,
    summary: entry.summary?.value ?? entry.content?.value,
    source: entry.source?.title?.value ?? feed.title?.value,
    link: findPageLink(entry.links),
    time: entry.published ?? entry.updated,
    isVideo: entry.yt?.videoId !== undefined || hasVideo(entry.links, entry.media),
  }));
  return { format: 'Atom', siteUrl: feed.xml?.base ?? findPageLink(feed.links), entries };
}

function findPageLink(links: { rel?: string; href?: string }[] = []): string | undefined {
  return links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
}

function hasVideo(enclosures: { type?: string }[] = [], media: MediaNs.ItemOrFeed = {}): boolean {
  const contents = [media, ...(media.groups ?? [])].flatMap((group) => group.contents ?? []);
  return (
    contents.some(({ medium }) => medium === 'video') ||
    [...enclosures, ...contents].some(({ type }) => type?.startsWith('video/'))
  );
}
