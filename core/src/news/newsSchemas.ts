import { z } from 'zod';
import { createListSchema, createPageSchema, timestampSchema } from '../api/commonSchemas';

/** The most items in one reply, which is also the length of the watchlist's feed. */
export const MAX_NEWS_ITEM_COUNT = 100;

export const newsItemSchema = z.object({
  id: z.string(),
  /** Plain text, even where it looks like markup. */
  title: z.string(),
  source: z.string(),
  published_at: timestampSchema,
  symbols: z.array(z.string()),
  /** An http or https URL, or the path of a page that the API itself serves. */
  url: z.string(),
  video: z.boolean(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsListSchema = createListSchema(newsItemSchema);

export const newsPageSchema = createPageSchema(newsItemSchema);
