import * as z from 'zod';
import { publicUserSchema } from './accounts';
import { addressSchema } from './checkout-setup';
import { describedItemSchema, formatItemName, type DescribedItem } from './collection';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';
import { itemSearchQuerySchema, sharedItemSchema, slugSchema } from './sharing';

export const MAX_ITEMS_PER_SIDE = 20;
/** Counted from the first confirmation of receipt. */
export const AUTOMATIC_COMPLETION_DAYS = 21;
const MAX_MESSAGE_LENGTH = 500;

function createItemIdsSchema(missingMessage: string): z.ZodType<string[], string[]> {
  return z
    .array(idSchema, missingMessage)
    .min(1, missingMessage)
    .max(MAX_ITEMS_PER_SIDE, `Choose at most ${MAX_ITEMS_PER_SIDE} items.`)
    .refine((itemIds) => new Set(itemIds).size === itemIds.length, 'Choose each item once.');
}

export const tradeInputSchema = z.object({
  id: idSchema.describe('Made by the client. A repeat answers with the first offer.'),
  slug: slugSchema.describe("The recipient's shared collection."),
  offeredItemIds: createItemIdsSchema('Choose at least one item to give.'),
  requestedItemIds: createItemIdsSchema('Choose at least one item to get.'),
  message: z
    .string()
    .trim()
    .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters.`)
    .nullish(),
});
export type TradeInput = z.output<typeof tradeInputSchema>;

const tradeSchema = z.object({
  id: idSchema,
  fromId: idSchema,
  toId: idSchema,
  offeredItemIds: z.array(idSchema),
  requestedItemIds: z.array(idSchema),
  offeredItems: z.array(describedItemSchema),
  requestedItems: z.array(describedItemSchema),
  message: z.string().nullable(),
  status: z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'cancelled', 'completed']),
  withdrawalReason: z
    .enum(['item_unavailable', 'vip_ended', 'user_unavailable'])
    .nullable()
    .describe('Set when the server withdrew the offer.'),
  hasSenderReceived: z.boolean(),
  hasRecipientReceived: z.boolean(),
  completesAt: timestampSchema
    .nullable()
    .describe('Set by the first confirmation of receipt: when the trade completes without the second.'),
  viewer: z.enum(['sender', 'recipient']),
  partner: publicUserSchema,
  createdAt: timestampSchema,
});
export type Trade = z.infer<typeof tradeSchema>;

const tradeDetailSchema = tradeSchema.extend({
  partnerAddress: addressSchema.nullable().describe('Null unless `status` is `accepted`.'),
});
export type TradeDetail = z.infer<typeof tradeDetailSchema>;

type TradeState = Pick<Trade, 'status' | 'viewer' | 'hasSenderReceived' | 'hasRecipientReceived'>;

export function hasViewerReceived(trade: TradeState): boolean {
  return trade.viewer === 'sender' ? trade.hasSenderReceived : trade.hasRecipientReceived;
}

const ACTION_CONDITIONS = {
  accept: ({ status, viewer }) => status === 'pending' && viewer === 'recipient',
  decline: ({ status, viewer }) => status === 'pending' && viewer === 'recipient',
  withdraw: ({ status, viewer }) => status === 'pending' && viewer === 'sender',
  confirmReceipt: (trade) => trade.status === 'accepted' && !hasViewerReceived(trade),
  cancel: (trade) => trade.status === 'accepted' && !trade.hasSenderReceived && !trade.hasRecipientReceived,
} satisfies Record<string, (trade: TradeState) => boolean>;
export type TradeAction = keyof typeof ACTION_CONDITIONS;

export function canApplyTradeAction(trade: TradeState, action: TradeAction): boolean {
  return ACTION_CONDITIONS[action](trade);
}

/** "Charizard #4", or "Charizard #4 and 2 more". */
export function summarizeItems([firstItem, ...otherItems]: DescribedItem[]): string {
  if (!firstItem) return '';
  const name = formatItemName(firstItem);
  return otherItems.length === 0 ? name : `${name} and ${otherItems.length} more`;
}

/** Published on the `user:{id}` channel of both sides. */
export interface TradeEvent {
  type: 'trade_changed';
  tradeId: string;
}

const TRADE_ACTION = {
  method: 'POST',
  access: 'user',
  params: idParamsSchema,
  response: tradeDetailSchema,
} as const;

export const tradeEndpoints = defineEndpoints({
  listOwnItems: {
    method: 'GET',
    path: '/api/me/trade-items',
    summary: "List or search the user's own items for an offer, newest first",
    access: 'user',
    query: itemSearchQuerySchema,
    response: createPageSchema(sharedItemSchema),
  },
  propose: {
    method: 'POST',
    path: '/api/trades',
    summary: 'Offer one copy of each offered item for one of each requested item. Needs VIP and an address',
    access: 'user',
    body: tradeInputSchema,
    response: tradeDetailSchema,
  },
  listTrades: {
    method: 'GET',
    path: '/api/trades',
    summary: 'List sent and received trades, newest first',
    access: 'user',
    query: pageQuerySchema.extend({
      stage: z.enum(['open', 'closed']).optional().describe('Pending and accepted trades are open.'),
    }),
    response: createPageSchema(tradeSchema),
  },
  getTrade: {
    method: 'GET',
    path: '/api/trades/:id',
    summary: 'Get a trade',
    access: 'user',
    params: idParamsSchema,
    response: tradeDetailSchema,
  },
  accept: {
    ...TRADE_ACTION,
    path: '/api/trades/:id/accept',
    summary: "Accept an offer, which reserves its copies and shows each side the other's address",
  },
  decline: { ...TRADE_ACTION, path: '/api/trades/:id/decline', summary: 'Decline a received offer' },
  withdraw: { ...TRADE_ACTION, path: '/api/trades/:id/withdraw', summary: 'Withdraw a sent offer' },
  confirmReceipt: {
    ...TRADE_ACTION,
    path: '/api/trades/:id/confirm-receipt',
    summary: 'Confirm that the items arrived. The second confirmation moves the copies',
  },
  cancel: {
    ...TRADE_ACTION,
    path: '/api/trades/:id/cancel',
    summary: 'Cancel an accepted trade before either side has confirmed receipt',
  },
});
export type TradeQuery = z.output<typeof tradeEndpoints.listTrades.query>;
