import type { Address } from '@lca/contract/checkout-setup';
import salesTax from 'sales-tax';

export interface TaxService {
  /** The rate as a fraction, such as 0.0725. */
  getTaxRate: (address: Address) => Promise<number>;
}

/** Country and region rates from the `sales-tax` package. It knows no county or city rates. */
export const regionalTaxService: TaxService = {
  getTaxRate: async ({ country, region }) => (await salesTax.getSalesTax(country, region)).rate,
};
