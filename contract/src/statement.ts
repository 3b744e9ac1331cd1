import * as z from 'zod';
import { timestampSchema } from './common';
import { defineEndpoints } from './endpoint';

const statementTotalsSchema = z.object({
  orderCount: z.int(),
  itemCents: z.int(),
  shippingCents: z.int(),
  taxCents: z.int(),
  refundCents: z
    .int()
    .describe('Whole charges that the processor has returned, with their shipping and tax.'),
  netCents: z.int().describe('Items, shipping and tax, less refunds.'),
  withheldTaxCents: z.int().describe('Tax collected less tax refunded. The operator remits it.'),
  heldRefundCents: z
    .int()
    .describe('Refunds that the processor has declined or not yet made. Buyers are owed them.'),
  owedCents: z.int().describe('`netCents` less `withheldTaxCents` and `heldRefundCents`.'),
});
export type StatementTotals = z.infer<typeof statementTotalsSchema>;

/** The amounts of a statement, in the order in which the screen and the CSV files show them. */
export const STATEMENT_AMOUNTS = [
  { field: 'itemCents', label: 'Sales', sign: 1 },
  { field: 'shippingCents', label: 'Shipping', sign: 1 },
  { field: 'taxCents', label: 'Tax', sign: 1 },
  { field: 'refundCents', label: 'Refunds', sign: -1 },
  { field: 'netCents', label: 'Net charged', sign: 1 },
  { field: 'withheldTaxCents', label: 'Tax withheld', sign: -1 },
  { field: 'heldRefundCents', label: 'Held for refunds', sign: -1 },
  { field: 'owedCents', label: 'Owed', sign: 1 },
] as const;

const statementRowSchema = statementTotalsSchema.extend({
  id: z.string().describe('A month as YYYY-MM, a show id, or "marketplace".'),
  label: z.string(),
  showStartedAt: timestampSchema.nullable(),
});
export type StatementRow = z.infer<typeof statementRowSchema>;

const statementSchema = z.object({ total: statementTotalsSchema, rows: z.array(statementRowSchema) });
export type Statement = z.infer<typeof statementSchema>;

const statementQuerySchema = z.object({ groupBy: z.enum(['month', 'show']).default('month') });
export type StatementGrouping = z.output<typeof statementQuerySchema>['groupBy'];

export const statementEndpoints = defineEndpoints({
  getStatement: {
    method: 'GET',
    path: '/api/statement',
    summary: "Get the seller's statement",
    access: 'user',
    query: statementQuerySchema,
    response: statementSchema,
  },
  exportStatement: {
    method: 'GET',
    path: '/api/statement/export.csv',
    summary: "Get the seller's statement as CSV",
    access: 'user',
    query: statementQuerySchema,
    produces: 'text/csv',
    response: z.string(),
  },
});
