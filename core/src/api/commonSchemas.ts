import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`, which reads the same in every time zone. */
export const dateSchema = z.iso.date();

/** An instant in ISO 8601 UTC. */
export const timestampSchema = z.iso.datetime();

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
