import { showBuyingEndpoints } from '@lca/contract/show-buying';
import { findAddress } from '../../features/accounts';
import { listPublicBids } from '../../features/auctions';
import { removeSpendingLimit, setSpendingLimit } from '../../features/spending-limits';
import type { TaxService } from '../../outside/tax-service';
import { createBatchReader } from '../../platform/batcher';
import { createNotFoundError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { quoteTaxRate } from '../quote-tax-rate';
import { calculateBuyerState, listBuyerRecords } from './buyer-state';

export function registerShowBuying({
  db,
  router,
  taxService,
}: Pick<Platform, 'db' | 'router'> & { taxService: TaxService }): void {
  const readBuyerRecords = createBatchReader((buyerIds: string[], showId) =>
    db.transact((tx) => listBuyerRecords(tx, showId, buyerIds)),
  );
  router.handle(showBuyingEndpoints.getBuyerState, async ({ params, session: { userId } }) => {
    const records = await readBuyerRecords(userId, params.id);
    // Wins and bids are still worth showing while the tax service is down.
    const taxRate = records.address
      ? await quoteTaxRate(taxService, records.address).catch(() => null)
      : null;
    return calculateBuyerState(records, taxRate);
  });

  router.handle(showBuyingEndpoints.setSpendingLimit, async ({ params, body, session: { userId } }) => {
    const address = await findAddress(db, userId);
    const taxRate = address ? await quoteTaxRate(taxService, address) : 0;
    await db.transact((tx) => setSpendingLimit(tx, { ...body, userId, showId: params.id, taxRate }));
    return {};
  });

  router.handle(showBuyingEndpoints.removeSpendingLimit, async ({ params, session: { userId } }) => {
    await removeSpendingLimit(db, { userId, showId: params.id });
    return {};
  });

  router.handle(showBuyingEndpoints.listLotBids, async ({ params, query }) => {
    const lot = await db
      .selectFrom('lots')
      .select('id')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => createNotFoundError('lot'));
    return listPublicBids(db, lot.id, query);
  });
}
