import type { NewsItem } from '@hongpan/core/news/newsSchemas';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/httpError';
import type { NewsCursor } from './newsCursor';

const FIRST_CURSOR: NewsCursor = { published_at: 'infinity', id: '' };

const ITEM_COLUMNS = `id, title, source, published_at, url, video,
  ARRAY(SELECT symbol FROM news_symbols WHERE news_id = id ORDER BY symbol) AS symbols`;

const SELECT_ALL_ITEMS = `SELECT ${ITEM_COLUMNS} FROM news_items
  WHERE (published_at, id) < ($1, $2)
  ORDER BY published_at DESC, id DESC LIMIT $3`;

// Each symbol contributes at most one page of index entries, however many items are stored.
// If the symbols' newest items alone exceed a page, no entry older than that page is read.
const SELECT_TAGGED_ITEMS = `WITH newest_tags AS (
    SELECT DISTINCT tag.published_at, tag.news_id
    FROM unnest($4::text[]) AS requested (symbol), LATERAL (
      SELECT published_at, news_id FROM news_symbols
      WHERE symbol = requested.symbol AND (published_at, news_id) < ($1, $2)
      ORDER BY published_at DESC, news_id DESC LIMIT 1
    ) AS tag
  ), bound AS MATERIALIZED (
    SELECT coalesce(
      (SELECT published_at FROM newest_tags ORDER BY published_at DESC OFFSET $3 LIMIT 1),
      '-infinity'
    ) AS earliest_time
  ), page AS (
    SELECT DISTINCT tag.published_at, tag.news_id
    FROM bound, unnest($4::text[]) AS requested (symbol), LATERAL (
      SELECT published_at, news_id FROM news_symbols
      WHERE symbol = requested.symbol AND (published_at, news_id) < ($1, $2)
        AND published_at >= earliest_time
      ORDER BY published_at DESC, news_id DESC LIMIT $3
    ) AS tag
    ORDER BY tag.published_at DESC, tag.news_id DESC LIMIT $3
  )
  SELECT ${ITEM_COLUMNS} FROM news_items
  WHERE id IN (SELECT news_id FROM page)
  ORDER BY published_at DESC, id DESC`;

export interface NewsFilter {
  limit: number;
  cursor?: NewsCursor;
  /** Selects the items that are tagged with any of these. */
  symbols?: string[];
}

/** Returns the items after `cursor`, newest first. */
export async function selectNewsItems(
  database: Queryable,
  { limit, cursor = FIRST_CURSOR, symbols }: NewsFilter,
): Promise<NewsItem[]> {
  const values = [cursor.published_at, cursor.id, limit];
  const { rows } = symbols
    ? await database.query<NewsItem>(SELECT_TAGGED_ITEMS, [...values, symbols])
    : await database.query<NewsItem>(SELECT_ALL_ITEMS, values);
  return rows;
}

export async function selectNewsItemsById(database: Queryable, ids: string[]): Promise<NewsItem[]> {
  const { rows } = await database.query<NewsItem>(
    `SELECT ${ITEM_COLUMNS} FROM news_items WHERE id = ANY ($1)`,
    [ids],
  );
  return rows;
}

/** Throws a 404 HttpError for an unknown ID. */
export async function requireNewsItem(database: Queryable, id: string): Promise<NewsItem> {
  const [item] = await selectNewsItemsById(database, [id]);
  if (!item) throw new HttpError(404, 'not_found', `No news item has id ${id}.`);
  return item;
}
