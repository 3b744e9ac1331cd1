import * as z from 'zod';
import { categorySchema } from './categories';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoints } from './endpoint';
import { orderSchema } from './orders';
import { cardIdSchema } from './price-guide';

export const FREE_RULE_LIMIT = 5;
export const VIP_RULE_LIMIT = 100;

/** The `data` of a push notification and of an inbox entry. It selects the screen that a tap opens. */
export const alertDataSchema = z.discriminatedUnion('type', [
  // `hostHandle` is never stored: the server adds it when it reads the alert.
  z.object({ type: z.literal('breaker_live'), showId: idSchema, hostHandle: z.string().optional() }),
  z.object({ type: z.literal('key_listing'), listingId: idSchema }),
  z.object({ type: z.literal('key_lot'), showId: idSchema }),
  // Without `showId`, `lotId` is the id of a timed listing.
  z.object({ type: z.literal('outbid'), lotId: idSchema, showId: idSchema.optional() }),
  z.object({ type: z.literal('order_update'), orderId: idSchema, status: orderSchema.shape.status }),
  z.object({ type: z.literal('payment_declined') }),
  z.object({ type: z.literal('giveaway_won'), giveawayId: idSchema }),
  z.object({ type: z.literal('break_hit'), orderId: idSchema }),
  z.object({ type: z.literal('trade_update'), tradeId: idSchema }),
]);
export type AlertData = z.infer<typeof alertDataSchema>;

const alertSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  data: alertDataSchema,
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;
export type AlertContent = Pick<Alert, 'title' | 'body' | 'data'>;

export const alertTopicSchema = z.enum(['breaker_live', 'key_listing', 'outbid', 'order']);
export type AlertTopic = z.infer<typeof alertTopicSchema>;

export const alertRuleInputSchema = z
  .object({
    keyword: z.string().trim().max(80, 'Use at most 80 characters.').nullish(),
    category: categorySchema.nullish(),
    cardId: cardIdSchema.nullish(),
  })
  .refine(({ keyword, category, cardId }) => [keyword, category, cardId].some(Boolean), {
    path: ['keyword'],
    error: 'Enter a keyword or choose a category.',
  })
  .refine(({ keyword, category, cardId }) => !cardId || (!keyword && !category), {
    path: ['cardId'],
    error: "An alert for a card can't also have a keyword or category.",
  });
export type AlertRuleInput = z.output<typeof alertRuleInputSchema>;

const alertRuleSchema = z.object({
  id: idSchema,
  keyword: z.string().nullable(),
  category: categorySchema.nullable(),
  cardId: z.string().nullable(),
  cardTitle: z.string().nullable(),
  enabled: z.boolean(),
  isOverLimit: z.boolean().describe('Enabled, but paused because VIP has ended.'),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

const alertSettingsSchema = z.object({
  mutedTopics: z.array(alertTopicSchema),
  rules: z.array(alertRuleSchema),
  ruleLimit: z.int(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

const deviceTokenSchema = z.object({
  token: z.string().regex(/^[ -~]{1,2000}$/, 'That is not a valid device token.'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

/** Published on `user:{id}`. */
export type AlertEvent = { type: 'alert_received'; alertId: string } | { type: 'alerts_read' };

export const alertEndpoints = defineEndpoints({
  listAlerts: {
    method: 'GET',
    path: '/api/alerts',
    summary: 'List the inbox, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(alertSchema),
  },
  getUnreadCount: {
    method: 'GET',
    path: '/api/alerts/unread-count',
    summary: 'Count unread alerts',
    access: 'user',
    response: z.object({ unreadCount: z.int() }),
  },
  markAlertsRead: {
    method: 'POST',
    path: '/api/alerts/:id/read',
    summary: 'Mark an alert and all older ones as read',
    access: 'user',
    params: idParamsSchema,
    response: emptySchema,
  },
  getAlertSettings: {
    method: 'GET',
    path: '/api/me/alert-settings',
    summary: 'Get muted topics and alert rules',
    access: 'user',
    response: alertSettingsSchema,
  },
  setTopicEnabled: {
    method: 'PUT',
    path: '/api/me/alert-topics/:topic',
    summary: 'Turn one kind of alert on or off',
    access: 'user',
    params: z.object({ topic: alertTopicSchema }),
    body: z.object({ enabled: z.boolean() }),
    response: emptySchema,
  },
  createRule: {
    method: 'POST',
    path: '/api/me/alert-rules',
    summary: 'Add a rule for a keyword, a category or a card. An identical rule is enabled instead',
    access: 'user',
    body: alertRuleInputSchema,
    response: z.object({ id: idSchema }),
  },
  setRuleEnabled: {
    method: 'PATCH',
    path: '/api/me/alert-rules/:id',
    summary: 'Turn a rule on or off',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ enabled: z.boolean() }),
    response: emptySchema,
  },
  deleteRule: {
    method: 'DELETE',
    path: '/api/me/alert-rules/:id',
    summary: 'Delete a rule',
    access: 'user',
    params: idParamsSchema,
    response: emptySchema,
  },
  saveDeviceToken: {
    method: 'PUT',
    path: '/api/me/device-token',
    summary: "Attach a device's push token to this session",
    access: 'user',
    body: deviceTokenSchema,
    response: emptySchema,
  },
});
