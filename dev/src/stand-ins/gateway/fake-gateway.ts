import { randomUUID } from 'node:crypto';
import type { PaymentGateway, PaymentResult } from '@lca/server/outside/payment-gateway';
import type pg from 'pg';
import { createStandInTables } from '../storage';
import { TEST_CARDS } from './test-cards';

const TABLES = `
  create table if not exists dev.gateway_cards (
    form_token text primary key, processor_token text unique, number text not null
  );
  create table if not exists dev.gateway_payments (
    key text primary key, kind text not null, payment_ref text not null unique, amount_cents integer not null,
    processor_token text, refunded_payment_ref text, decline_reason text, created_at timestamptz not null default now()
  );
  create index if not exists gateway_refunds on dev.gateway_payments (refunded_payment_ref);
  create table if not exists dev.gateway_dropped_keys (key text primary key);`;

export interface GatewayPayment {
  key: string;
  kind: 'charge' | 'refund';
  paymentRef: string;
  refundedPaymentRef: string | null;
  amountCents: number;
}

export interface FakeGateway extends PaymentGateway {
  /** What the processor's card form does. */
  createFormToken: (cardNumber: string) => Promise<string>;
  /** The processor's own record of the money that moved. */
  listSuccessfulPayments: () => Promise<GatewayPayment[]>;
}

type NewPayment = Pick<GatewayPayment, 'key' | 'kind' | 'amountCents'> & {
  processorToken?: string;
  refundedPaymentRef?: string;
  declineReason: string | null;
};

/** `pool` is separate from the server's: like a real processor, the fake commits whatever its caller does next. */
export async function createFakeGateway(pool: pg.Pool): Promise<FakeGateway> {
  await createStandInTables(pool, TABLES);

  async function findResult(key: string): Promise<PaymentResult | undefined> {
    const { rows } = await pool.query<{ paymentRef: string; reason: string | null }>(
      'select payment_ref as "paymentRef", decline_reason as reason from dev.gateway_payments where key = $1',
      [key],
    );
    const [payment] = rows;
    if (!payment) return undefined;
    return payment.reason
      ? { status: 'declined', reason: payment.reason }
      : { status: 'succeeded', paymentRef: payment.paymentRef };
  }

  async function recordPayment(payment: NewPayment): Promise<PaymentResult> {
    const { key, kind, amountCents, processorToken, refundedPaymentRef, declineReason } = payment;
    await pool.query(
      'insert into dev.gateway_payments values ($1, $2, $3, $4, $5, $6, $7) on conflict (key) do nothing',
      [key, kind, `${kind}_${randomUUID()}`, amountCents, processorToken, refundedPaymentRef, declineReason],
    );
    const result = await findResult(key);
    if (!result) throw new Error(`No payment was recorded for key ${key}`);
    return result;
  }

  async function isFirstRequest(key: string): Promise<boolean> {
    const { rowCount } = await pool.query(
      'insert into dev.gateway_dropped_keys values ($1) on conflict do nothing',
      [key],
    );
    return rowCount === 1;
  }

  return {
    async createFormToken(cardNumber) {
      const formToken = `token_${randomUUID()}`;
      await pool.query('insert into dev.gateway_cards (form_token, number) values ($1, $2)', [
        formToken,
        cardNumber,
      ]);
      return formToken;
    },

    async vault({ token }) {
      const processorToken = `card_${randomUUID()}`;
      const { rows } = await pool.query<{ number: string }>(
        'update dev.gateway_cards set processor_token = $2 where form_token = $1 and processor_token is null returning number',
        [token, processorToken],
      );
      const number = rows[0]?.number;
      if (!number) return { status: 'declined', reason: 'That card form has expired. Enter the card again.' };
      if (number === TEST_CARDS.refusedWhenSaved)
        return { status: 'declined', reason: 'Your card was declined.' };
      return {
        status: 'saved',
        processorToken,
        brand: number.startsWith('5') ? 'Mastercard' : 'Visa',
        last4: number.slice(-4),
      };
    },

    async charge({ key, processorToken, amountCents }) {
      const { rows } = await pool.query<{ number: string }>(
        'select number from dev.gateway_cards where processor_token = $1',
        [processorToken],
      );
      const number = rows[0]?.number;
      if (number === TEST_CARDS.timesOutWithoutCharging && (await isFirstRequest(key)))
        throw new Error('Gateway timeout');

      let declineReason: string | null = null;
      if (!number) declineReason = 'That card is not on file.';
      if (number === TEST_CARDS.declinesWhenCharged) declineReason = 'Your card has insufficient funds.';
      const result = await recordPayment({ key, kind: 'charge', amountCents, processorToken, declineReason });
      if (number === TEST_CARDS.timesOutAfterCharging) throw new Error('Gateway timeout');
      return result;
    },

    async refund({ key, paymentRef, amountCents }) {
      const { rows } = await pool.query<{ balanceCents: number | null }>(
        `select sum(case kind when 'charge' then amount_cents else -amount_cents end)::integer as "balanceCents"
         from dev.gateway_payments where (payment_ref = $1 or refunded_payment_ref = $1) and decline_reason is null`,
        [paymentRef],
      );
      const declineReason =
        amountCents > (rows[0]?.balanceCents ?? 0) ? 'The refund exceeds what is left of the charge.' : null;
      return recordPayment({
        key,
        kind: 'refund',
        amountCents,
        refundedPaymentRef: paymentRef,
        declineReason,
      });
    },

    lookup: async (key) => (await findResult(key)) ?? { status: 'not_found' },

    async listSuccessfulPayments() {
      const { rows } = await pool.query<GatewayPayment>(
        `select key, kind, payment_ref as "paymentRef", refunded_payment_ref as "refundedPaymentRef", amount_cents as "amountCents"
         from dev.gateway_payments where decline_reason is null order by created_at`,
      );
      return rows;
    },
  };
}
