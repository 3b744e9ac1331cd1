import { summarizeItems, type TradeEvent } from '@lca/contract/trades';
import type { Transaction } from '../../platform/database/database';
import { queueAlert, SENDER_PLACEHOLDER } from '../alerts';
import { getTrade, type TradeRow } from './queries';

/** Push services limit a message's size, and an item's name may be 1,000 characters long. */
const MAX_BODY_LENGTH = 200;

// A block stops alerts that name their sender. Those about an accepted trade name nobody, so they still arrive.
const ALERT_TITLES = {
  proposed: `${SENDER_PLACEHOLDER} sent you a trade offer`,
  accepted: `${SENDER_PLACEHOLDER} accepted your trade offer`,
  declined: `${SENDER_PLACEHOLDER} declined your trade offer`,
  withdrawn: 'A trade offer was withdrawn',
  received: 'The items you sent have arrived',
  cancelled: 'Your trade was cancelled',
  completed: 'Your trade is complete',
};
export type TradeUpdate = keyof typeof ALERT_TITLES;

/** Updates both sides' open apps, and alerts each side but `actorId`, which is null for the server's own changes. */
export async function publishTradeUpdate(
  tx: Transaction,
  { id: tradeId, fromId, toId }: TradeRow,
  update: TradeUpdate,
  actorId: string | null,
): Promise<void> {
  const event: TradeEvent = { type: 'trade_changed', tradeId };
  for (const userId of [fromId, toId]) tx.publish(`user:${userId}`, event);

  const { offeredItems, requestedItems } = await getTrade(tx, fromId, tradeId);
  const summary = `${summarizeItems(offeredItems)} for ${summarizeItems(requestedItems)}`;
  const title = ALERT_TITLES[update];
  const alert = {
    eventKey: `trade_update:${tradeId}:${update}`,
    senderId: actorId && title.includes(SENDER_PLACEHOLDER) ? actorId : undefined,
    title,
    body: Array.from(summary).slice(0, MAX_BODY_LENGTH).join(''),
    data: { type: 'trade_update' as const, tradeId },
  };
  const recipientIds = [fromId, toId].filter((userId) => userId !== actorId);
  await queueAlert(tx, alert, recipientIds);
}
