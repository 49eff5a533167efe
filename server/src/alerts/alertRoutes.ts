import {
  alertListSchema,
  alertRuleSchema,
  alertSchema,
  alertUpdateSchema,
} from '@hongpan/core/alerts/alertSchemas';
import { getSession } from '../auth/guards';
import type { ServerContext } from '../serverContext';
import { createAlert, deleteAlert, selectAlerts, updateAlert } from './userAlerts';

const paramsSchema = alertSchema.pick({ id: true });

export function registerAlertRoutes(context: ServerContext): void {
  const { http, pool, guards } = context;

  http.get(
    '/alerts',
    { onRequest: guards.requireUser, schema: { response: { 200: alertListSchema } } },
    async (request) => ({ items: await selectAlerts(pool, getSession(request).user.id) }),
  );

  http.post(
    '/alerts',
    {
      onRequest: guards.requireUser,
      schema: { body: alertRuleSchema, response: { 200: alertSchema } },
    },
    (request) => createAlert(context, getSession(request).user.id, request.body),
  );

  http.patch(
    '/alerts/:id',
    {
      onRequest: guards.requireUser,
      schema: { params: paramsSchema, body: alertUpdateSchema, response: { 200: alertSchema } },
    },
    (request) => updateAlert(context, getSession(request).user.id, request.params.id, request.body),
  );

  http.delete(
    '/alerts/:id',
    { onRequest: guards.requireUser, schema: { params: paramsSchema } },
    async (request) => {
      await deleteAlert(context, getSession(request).user.id, request.params.id);
      return {};
    },
  );
}
