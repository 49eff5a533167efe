import { z } from 'zod';
import { createPageSchema, timestampSchema } from '../api/commonSchemas';
import { alertRuleShape } from './alertSchemas';

export const NOTIFICATIONS_PER_PAGE = 200;

const notificationIdSchema = z.int().positive();

/** One firing of an alert. It keeps the rule of that moment, and outlives the alert. */
const notificationSchema = z.object({
  id: notificationIdSchema,
  alert_id: z.uuid(),
  ...alertRuleShape,
  /** The tick that fired the alert. */
  last: z.number(),
  reference_price: z.number().nullable(),
  ts: timestampSchema,
  is_sample: z.boolean(),
  fired_at: timestampSchema,
  /** Null until a device has shown the notification. */
  acknowledged_at: timestampSchema.nullable(),
});
export type AlertNotification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema);

export const acknowledgementSchema = z.object({
  ids: z.array(notificationIdSchema).max(NOTIFICATIONS_PER_PAGE),
});

export const notificationSettingsSchema = z.object({ is_email_enabled: z.boolean() });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const pushRegistrationSchema = z.object({
  token: z.string().regex(/^[!-~]{16,512}$/, 'must be 16 to 512 printable ASCII characters'),
});

/** What `notify` sends to a device. The text is in the user's language. */
export const pushPayloadSchema = z.object({
  notification_id: notificationIdSchema,
  symbol: z.string(),
  title: z.string(),
  body: z.string(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;
