import type { Transaction } from '../../platform/database/database';
import { redactTerms } from '../../platform/database/redaction';

/** For account deletion. Orders and sales stay, without the user's address, photos or `personalTerms`. */
export async function anonymizeOrders(
  tx: Transaction,
  userId: string,
  personalTerms: string[],
): Promise<void> {
  await tx.updateTable('parcels').set({ address: null }).where('buyerId', '=', userId).execute();
  const item = { title: redactTerms('title', personalTerms), photoUrl: null };
  await tx.updateTable('orders').set(item).where('sellerId', '=', userId).execute();
  await tx.updateTable('sales').set(item).where('sellerId', '=', userId).execute();
  await tx.deleteFrom('sellerRatings').where('userId', '=', userId).execute();
}
