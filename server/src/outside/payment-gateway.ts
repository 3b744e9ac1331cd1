/** A definite answer. `reason` is shown to the user. */
export type PaymentResult =
  { status: 'succeeded'; paymentRef: string } | { status: 'declined'; reason: string };

export type VaultResult =
  | { status: 'saved'; processorToken: string; brand: string; last4: string }
  | { status: 'declined'; reason: string };

/**
 * The operator's payment processor. A method rejects when the outcome is unknown; it must not report that as
 * a decline. `charge` and `refund` are idempotent on `key`: a repeat returns the first result and moves no money.
 */
export interface PaymentGateway {
  /** Exchanges the card form's one-time `token` for a reusable one. */
  vault: (request: { token: string; customerId: string }) => Promise<VaultResult>;
  charge: (request: { key: string; processorToken: string; amountCents: number }) => Promise<PaymentResult>;
  refund: (request: { key: string; paymentRef: string; amountCents: number }) => Promise<PaymentResult>;
  /** Returns the result of the charge or refund sent under `key`. */
  lookup: (key: string) => Promise<PaymentResult | { status: 'not_found' }>;
}
