import { randomUUID } from 'node:crypto';
import type { SettlementEvent } from '@lca/contract/settlement';
import {
  lockAuction,
  markAuctionSold,
  markAuctionUnsold,
  passOverBidder,
  type Auction,
} from '../../features/auctions';
import type { NewSale, Sale, SaleItem } from '../../features/orders';
import { markCardDeclined } from '../../features/payments';
import type { Transaction } from '../../platform/database/database';
import type { SaleHandler } from './sale-steps';

const RUNNER_UP_WINDOW_MS = 10 * 60_000;

export interface AuctionSaleHooks {
  /** The item's `sourceId` must be the auction's id. */
  describeItem: (tx: Transaction, auction: Auction) => Promise<SaleItem>;
  /** `auction.status` is `sold` or `unsold`. */
  onAuctionEnded: (tx: Transaction, auction: Auction) => Promise<void>;
  onWinDeclined: (tx: Transaction, sale: Sale, reason: string) => Promise<void>;
}

/** Returns the sale to the auction's leader. Without a leader, reports the auction as ended and returns null. */
export async function createSaleToLeader(
  tx: Transaction,
  hooks: AuctionSaleHooks,
  auction: Auction,
): Promise<NewSale | null> {
  if (auction.leaderId === null || auction.currentCents === null) {
    await hooks.onAuctionEnded(tx, auction);
    return null;
  }
  const item = await hooks.describeItem(tx, auction);
  return {
    ...item,
    id: randomUUID(),
    kind: 'auction',
    buyerId: auction.leaderId,
    itemCents: auction.currentCents,
  };
}

/** `createSaleToLeader` after the winner was passed over. The sale expires `RUNNER_UP_WINDOW_MS` after the close. */
export async function createRunnerUpSale(
  tx: Transaction,
  hooks: AuctionSaleHooks,
  auction: Auction,
): Promise<NewSale | null> {
  const sale = await createSaleToLeader(tx, hooks, auction);
  return sale && { ...sale, expiresAt: new Date(Number(auction.endsAt) + RUNNER_UP_WINDOW_MS) };
}

async function lockAuctionOfSale(tx: Transaction, sale: Sale): Promise<Auction> {
  const auction = await lockAuction(tx, sale.sourceId);
  if (!auction) throw new Error(`Sale ${sale.id} has sourceId ${sale.sourceId}, which is not an auction`);
  return auction;
}

function publishToBuyer(tx: Transaction, sale: Sale, event: SettlementEvent): void {
  tx.publish(`user:${sale.buyerId}`, event);
}

export function createAuctionSaleHandler(hooks: AuctionSaleHooks): SaleHandler {
  return {
    async lockReservation(tx, sale) {
      const auction = await lockAuctionOfSale(tx, sale);
      return auction.status === 'settling' && auction.leaderId === sale.buyerId;
    },

    async completeSale(tx, sale, order) {
      const auction = await markAuctionSold(tx, await lockAuctionOfSale(tx, sale));
      publishToBuyer(tx, sale, {
        type: 'auction_won',
        auctionId: auction.id,
        orderId: order.id,
        title: order.title,
        totalCents: order.totalCents,
      });
      await hooks.onAuctionEnded(tx, auction);
    },

    async releaseReservation(tx, sale, { code, message }) {
      if (code === 'payment_declined' && sale.chargeId) {
        await markCardDeclined(tx, sale.chargeId, message);
        publishToBuyer(tx, sale, {
          type: 'payment_declined',
          auctionId: sale.sourceId,
          title: sale.title,
          reason: message,
        });
        await hooks.onWinDeclined(tx, sale, message);
      }
      if (code === 'not_allowed') {
        publishToBuyer(tx, sale, {
          type: 'win_passed_over',
          auctionId: sale.sourceId,
          title: sale.title,
          reason: message,
        });
      }
      const settling = await lockAuctionOfSale(tx, sale);
      const auction =
        code === 'expired'
          ? await markAuctionUnsold(tx, settling)
          : await passOverBidder(tx, settling, sale.buyerId);
      return createRunnerUpSale(tx, hooks, auction);
    },
  };
}
