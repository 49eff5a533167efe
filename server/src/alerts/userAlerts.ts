import { isConditionMet } from '@hongpan/core/alerts/alertConditions';
import {
  alertRuleSchema,
  MAX_ALERT_COUNT,
  type Alert,
  type AlertRule,
  type AlertUpdate,
} from '@hongpan/core/alerts/alertSchemas';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import type pg from 'pg';
import { lockUser } from '../auth/users';
import { runInTransaction, type Queryable } from '../database/pool';
import { loadQuoteRows } from '../fx/crossQuotes';
import { HttpError } from '../http/httpError';
import { selectMarketDataState } from '../marketData/marketDataState';
import type { ServerContext } from '../serverContext';
import { lockAlertsForEdit } from './alertLocks';
import { fireAlerts } from './fireAlerts';

const ALERT_COLUMNS = 'id, user_id, symbol, type, value, state, last_fired_at';

/** Returns the user's alerts, newest first. */
export async function selectAlerts(database: Queryable, userId: string): Promise<Alert[]> {
  const { rows } = await database.query<Alert>(
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE user_id = $1 ORDER BY creation_index DESC`,
    [userId],
  );
  return rows;
}

export function createAlert(
  context: ServerContext,
  userId: string,
  { symbol, type, value }: AlertRule,
): Promise<Alert> {
  return runAlertEdit(context, userId, async (client) => {
    const { market } = context.instruments.requireInstrument(symbol);
    if ((await selectAlerts(client, userId)).length >= MAX_ALERT_COUNT) {
      throw new HttpError(400, 'alert_limit', `An account can have ${MAX_ALERT_COUNT} alerts.`);
    }
    const { rows } = await client.query<Alert>(
      `INSERT INTO alerts (user_id, symbol, market, type, value) VALUES ($1, $2, $3, $4, $5)
       RETURNING ${ALERT_COLUMNS}`,
      [userId, symbol, market, type, value],
    );
    return evaluateSavedAlert(context, client, rows[0] as Alert, market);
  });
}

export function updateAlert(
  context: ServerContext,
  userId: string,
  alertId: string,
  update: AlertUpdate,
): Promise<Alert> {
  return runAlertEdit(context, userId, async (client) => {
    const storedAlert = await requireAlert(client, userId, alertId);
    const { data: rule, error } = alertRuleSchema.safeParse({ ...storedAlert, ...update });
    if (error) throw new HttpError(400, 'invalid_request', `value ${error.issues[0]?.message}`);

    const { market } = context.instruments.requireInstrument(rule.symbol);
    const { rows } = await client.query<Alert>(
      `UPDATE alerts SET symbol = $2, market = $3, type = $4, value = $5, state = $6, fired_on = NULL
       WHERE id = $1 RETURNING ${ALERT_COLUMNS}`,
      [alertId, rule.symbol, market, rule.type, rule.value, update.state ?? 'active'],
    );
    return evaluateSavedAlert(context, client, rows[0] as Alert, market);
  });
}

export function deleteAlert(
  context: ServerContext,
  userId: string,
  alertId: string,
): Promise<void> {
  return runAlertEdit(context, userId, async (client) => {
    await requireAlert(client, userId, alertId);
    await client.query('DELETE FROM alerts WHERE id = $1', [alertId]);
  });
}

/** Runs `edit` in a transaction that excludes tick evaluation and the user's other edits. */
function runAlertEdit<Result>(
  { pool, clock }: ServerContext,
  userId: string,
  edit: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    await lockAlertsForEdit(client);
    await lockUser(client, userId, clock.getTime());
    return edit(client);
  });
}

/** Throws a 404 HttpError unless the user has an alert with `alertId`. */
async function requireAlert(database: Queryable, userId: string, alertId: string): Promise<Alert> {
  const { rows } = await database.query<Alert>(
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE user_id = $1 AND id = $2`,
    [userId, alertId],
  );
  if (!rows[0]) throw new HttpError(404, 'not_found', `No alert has id ${alertId}.`);
  return rows[0];
}

/** Fires `alert` if its market is open and today's quote meets it. Returns the resulting alert. */
async function evaluateSavedAlert(
  { clock, marketStatus }: ServerContext,
  client: pg.PoolClient,
  alert: Alert,
  market: Market,
): Promise<Alert> {
  const time = clock.getTime();
  const isMarketOpen = marketStatus.calendar.getMarketState(market, time) === 'open';
  if (alert.state === 'off' || !isMarketOpen) return alert;

  // The quote cache can lag behind a tick that another server has just committed.
  const quote = (await loadQuoteRows(client, [alert.symbol])).get(alert.symbol);
  if (quote?.trading_date !== getTradingDate(market, time)) return alert;
  if (!isConditionMet(alert, quote)) return alert;

  const { origin } = await selectMarketDataState(client);
  await fireAlerts(client, new Map([[alert.id, quote]]), { time, origin });
  return requireAlert(client, alert.user_id, alert.id);
}
