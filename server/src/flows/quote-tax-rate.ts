import type { Address } from '@lca/contract/checkout-setup';
import { TAX_TIMEOUT_MS, type TaxService } from '../outside/tax-service';
import { createUnavailableError } from '../platform/http/errors';
import { awaitWithTimeout } from '../platform/timeout';

/** The tax rate for a request that a user waits on. A failure or timeout becomes a 503. */
export function quoteTaxRate(taxService: TaxService, address: Address): Promise<number> {
  return awaitWithTimeout(taxService.getTaxRate(address), TAX_TIMEOUT_MS).catch(() => {
    throw createUnavailableError("We can't work out the tax right now. Please try again.");
  });
}
