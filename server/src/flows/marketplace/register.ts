import { listingEndpoints } from '@lca/contract/listings';
import { calculatePrice } from '@lca/contract/pricing';
import { findAddress } from '../../features/accounts';
import { getVisibleListingRow, registerListings, type ListingDependencies } from '../../features/listings';
import type { TaxService } from '../../outside/tax-service';
import { createConflictError } from '../../platform/http/errors';
import { quoteTaxRate } from '../quote-tax-rate';
import type { Settlement } from '../settlement/settlement';
import { purchaseListing } from './buy-now';

interface MarketplaceDependencies extends ListingDependencies {
  settlement: Settlement;
  taxService: TaxService;
}

export function registerMarketplace(dependencies: MarketplaceDependencies): void {
  const { db, router, settlement, taxService } = dependencies;
  registerListings(dependencies);

  router.handle(listingEndpoints.getQuote, async ({ params, session }) => {
    const listing = await getVisibleListingRow(db, params.id);
    const address = await findAddress(db, session.userId);
    if (!address)
      throw createConflictError('checkout_setup_required', 'Add a shipping address to see your total.');
    const taxRate = await quoteTaxRate(taxService, address);
    return { ...calculatePrice(listing.priceCents, listing.shippingCents, taxRate), taxRate };
  });

  router.handle(listingEndpoints.purchaseListing, ({ params, body, session }) =>
    purchaseListing(db, settlement, { ...body, listingId: params.id, buyerId: session.userId }),
  );
}
