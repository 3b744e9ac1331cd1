import type { Address } from '@lca/contract/checkout-setup';
import salesTax from 'sales-tax';

/** How long the server waits for `getTaxRate`. */
export const TAX_TIMEOUT_MS = 5000;

export interface TaxService {
  /** The rate as a fraction, such as 0.0725. */
  getTaxRate: (address: Address) => Promise<number>;
}

/** Country and region rates from the `sales-tax` package. It knows no county or city rates. */
export const regionalTaxService: TaxService = {
  getTaxRate: async ({ country, region }) => (await salesTax.getSalesTax(country, region)).rate,
};
