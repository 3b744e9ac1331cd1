import { breakEndpoints } from '@lca/contract/breaks';
import { calculatePrice } from '@lca/contract/pricing';
import { findAddress } from '../../features/accounts';
import { getSpotOffer, lockSpot, updateSpot } from '../../features/breaks';
import { calculateShippingCents } from '../../features/orders';
import type { TaxService } from '../../outside/tax-service';
import { createConflictError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { quoteTaxRate } from '../quote-tax-rate';
import { purchaseItem, type PurchasableItem } from '../settlement/purchase';
import type { SaleHandler } from '../settlement/sale-steps';
import type { Settlement } from '../settlement/settlement';

export const spotSaleHandler: SaleHandler = {
  async lockReservation(tx, sale) {
    return (await lockSpot(tx, sale.sourceId)).reservedSaleId === sale.id;
  },
  // `syncSpotWithOrder` completes the sale, as it does for a spot that was won as a lot.
  completeSale: () => Promise.resolve(),
  async releaseReservation(tx, sale) {
    await updateSpot(tx, sale.sourceId, { reservedSaleId: null });
    return null;
  },
};

function toPurchasableSpot(id: string, randomValue: string): PurchasableItem {
  return {
    id,
    lock: (tx) => lockSpot(tx, id),
    getOffer: (tx) => getSpotOffer(tx, id),
    reserve: (tx, reservedSaleId) => updateSpot(tx, id, { reservedSaleId, randomValue }),
  };
}

interface SpotSaleDependencies extends Pick<Platform, 'db' | 'router'> {
  settlement: Settlement;
  taxService: TaxService;
}

export function registerSpotSales({ db, router, settlement, taxService }: SpotSaleDependencies): void {
  router.handle(breakEndpoints.getSpotQuote, async ({ params, session: { userId: buyerId } }) => {
    const offer = await getSpotOffer(db, params.id);
    const address = await findAddress(db, buyerId);
    if (!address)
      throw createConflictError('checkout_setup_required', 'Add a shipping address to see your total.');
    const shippingCents = await calculateShippingCents(db, { buyerId, showId: offer.showId, address }, offer);
    return calculatePrice(offer.itemCents, shippingCents, await quoteTaxRate(taxService, address));
  });

  router.handle(breakEndpoints.purchaseSpot, ({ params, body, session }) =>
    purchaseItem(db, settlement, {
      ...body,
      item: toPurchasableSpot(params.id, body.randomValue),
      buyerId: session.userId,
    }),
  );
}
