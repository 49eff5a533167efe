import type { MeetingEvent, UnderwritingEvent } from '@hongpan/core/events/eventSchemas';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/httpError';
import type { CorporateActionRecord } from '../marketData/marketRecords';

const MAX_ROW_COUNT = 10_000;

/** An omitted field does not restrict. Both dates are inclusive. */
export interface EventFilter {
  from?: string;
  to?: string;
  symbols?: string[];
}

export type ActionRow = Required<Omit<CorporateActionRecord, 'upper_limit' | 'lower_limit'>>;

export type NoticeRow = Pick<MeetingEvent, 'symbol' | 'date' | 'detail' | 'location'> &
  Omit<UnderwritingEvent, keyof MeetingEvent> & {
    type: MeetingEvent['type'] | UnderwritingEvent['type'];
    name: string | null;
  };

export function selectActions(database: Queryable, filter: EventFilter): Promise<ActionRow[]> {
  return selectRows<ActionRow>(
    database,
    `SELECT symbol, ex_date, cash_dividend, payment_date, shares_before, shares_after,
       subscription_ratio, subscription_price, previous_close, reference_price
     FROM corporate_actions
     WHERE ex_date BETWEEN $1 AND $2 AND ($3::text[] IS NULL OR symbol = ANY ($3))
     LIMIT $4`,
    filter,
  );
}

export function selectNotices(database: Queryable, filter: EventFilter): Promise<NoticeRow[]> {
  return selectRows<NoticeRow>(
    database,
    `SELECT symbol, name, type, date, detail, location,
       subscription_price, subscription_starts_on, subscription_ends_on, offered_shares
     FROM market_events
     WHERE date BETWEEN $1 AND $2 AND ($3::text[] IS NULL OR symbol = ANY ($3))
     LIMIT $4`,
    filter,
  );
}

/** Throws a 400 HttpError instead of returning a part of the matching rows. */
async function selectRows<Row extends object>(
  database: Queryable,
  statement: string,
  { from = '-infinity', to = 'infinity', symbols }: EventFilter,
): Promise<Row[]> {
  const { rows } = await database.query<Row>(statement, [from, to, symbols, MAX_ROW_COUNT + 1]);
  if (rows.length > MAX_ROW_COUNT) {
    const message = `More than ${MAX_ROW_COUNT} events match. Narrow from, to or symbols.`;
    throw new HttpError(400, 'invalid_request', message);
  }
  return rows;
}
