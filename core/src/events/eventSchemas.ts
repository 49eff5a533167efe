import { z } from 'zod';
import { createListSchema, dateSchema } from '../api/commonSchemas';

export const eventTypeSchema = z.enum([
  'ex_dividend',
  'ex_rights',
  'agm',
  'investor_conf',
  'underwriting',
]);
export type EventType = z.infer<typeof eventTypeSchema>;

const baseEventSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  name: z.string(),
  name_en: z.string().nullable(),
  /** The currency of the event's amounts. */
  currency: z.string(),
  /** The exchange's local date. */
  date: dateSchema,
  /** A few words in the source's language. */
  detail: z.string().nullable(),
});

const exDateSchema = baseEventSchema.extend({
  /** The last trading day on which a purchase earns the distribution. */
  last_buy_date: dateSchema,
  /** The exchange's reference price for the ex-date, once it is published. */
  reference_price: z.number().nullable(),
});

const exDividendSchema = exDateSchema.extend({
  type: eventTypeSchema.extract(['ex_dividend']),
  /** Per share. */
  cash_dividend: z.number().nullable(),
  payment_date: dateSchema.nullable(),
});

const exRightsSchema = exDateSchema.extend({
  type: eventTypeSchema.extract(['ex_rights']),
  /** The free shares for each share held. */
  stock_dividend_ratio: z.number().nullable(),
  /** The shares offered at `subscription_price` for each share outstanding. */
  subscription_ratio: z.number().nullable(),
  subscription_price: z.number().nullable(),
});
export type ExRightsEvent = z.infer<typeof exRightsSchema>;

const meetingSchema = baseEventSchema.extend({
  type: eventTypeSchema.extract(['agm', 'investor_conf']),
  location: z.string().nullable(),
});
export type MeetingEvent = z.infer<typeof meetingSchema>;

/** Its `date` is that of the draw. */
const underwritingSchema = baseEventSchema.extend({
  type: eventTypeSchema.extract(['underwriting']),
  subscription_price: z.number().nullable(),
  subscription_starts_on: dateSchema.nullable(),
  subscription_ends_on: dateSchema.nullable(),
  offered_shares: z.number().nullable(),
});
export type UnderwritingEvent = z.infer<typeof underwritingSchema>;

const marketEventSchema = z.discriminatedUnion('type', [
  exDividendSchema,
  exRightsSchema,
  meetingSchema,
  underwritingSchema,
]);
export type MarketEvent = z.infer<typeof marketEventSchema>;

export const eventListSchema = createListSchema(marketEventSchema);
