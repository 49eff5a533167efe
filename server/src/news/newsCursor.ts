import type { NewsItem } from '@hongpan/core/news/newsSchemas';
import { z } from 'zod';

/** The sort key of a page's last item. Unlike an offset, it is unaffected by new items. */
export type NewsCursor = Pick<NewsItem, 'published_at' | 'id'>;

export function formatCursor({ published_at, id }: NewsCursor): string {
  return `${Date.parse(published_at)}.${id}`;
}

export const cursorSchema = z
  .string()
  .regex(/^\d{1,13}\.\w{1,64}$/, 'must be the next_cursor of an earlier reply')
  .transform((text): NewsCursor => {
    const [time, id = ''] = text.split('.');
    return { published_at: new Date(Number(time)).toISOString(), id };
  });
