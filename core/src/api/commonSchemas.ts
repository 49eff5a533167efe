import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`, which reads the same in every time zone. */
export const dateSchema = z.iso.date();

/** An instant in ISO 8601 UTC. */
export const timestampSchema = z.iso.datetime();

/** A number that is null where it is unknown. */
export const figureSchema = z.number().nullable();

export const sortOrderSchema = z.enum(['desc', 'asc']);

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

/** `next_cursor` is null on the last page. */
export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return createListSchema(itemSchema).extend({ next_cursor: z.string().nullable() });
}

/** Parses the `limit` query parameter. */
export function createLimitSchema({
  defaultLimit,
  maxLimit,
}: {
  defaultLimit: number;
  maxLimit: number;
}) {
  return z.coerce.number().int().min(1).max(maxLimit).default(defaultLimit);
}

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
