import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { PaymentGateway } from '../../outside/payment-gateway';
import { awaitWithTimeout } from '../../platform/timeout';
import { GATEWAY_TIMEOUT_MS } from './attempts';

const AMOUNT_CENTS = 1234;

/** One token for a test card that pays, and one for a card that is saved and then declines. */
interface CardTokens {
  payingToken: string;
  decliningToken: string;
}

interface RuleResult {
  rule: string;
  /** Null when the gateway follows the rule. */
  failure: string | null;
}

type LookupResult = Awaited<ReturnType<PaymentGateway['lookup']>>;

function assertStatus<Result extends { status: string }, Status extends Result['status']>(
  result: Result,
  status: Status,
): asserts result is Result & { status: Status } {
  assert.ok(result.status === status, `Expected status "${status}", received ${JSON.stringify(result)}`);
}

function getPaymentRef(result: LookupResult): string {
  assertStatus(result, 'succeeded');
  assert.ok(result.paymentRef, 'Expected a paymentRef');
  return result.paymentRef;
}

function assertDeclined(result: LookupResult): void {
  assertStatus(result, 'declined');
  assert.ok(result.reason, 'Expected a reason to show to the user');
}

function buildCharge(processorToken: string): Parameters<PaymentGateway['charge']>[0] {
  return { key: randomUUID(), processorToken, amountCents: AMOUNT_CENTS };
}

/** Makes a charge, and returns a request to refund `amountCents` of it. */
async function prepareRefund(
  gateway: PaymentGateway,
  processorToken: string,
  amountCents = AMOUNT_CENTS,
): Promise<Parameters<PaymentGateway['refund']>[0]> {
  const paymentRef = getPaymentRef(await gateway.charge(buildCharge(processorToken)));
  return { key: randomUUID(), paymentRef, amountCents };
}

const RULES: Record<string, (gateway: PaymentGateway, processorTokens: CardTokens) => Promise<void>> = {
  async 'vault declines an unknown token'(gateway) {
    assertStatus(await gateway.vault({ token: randomUUID(), customerId: randomUUID() }), 'declined');
  },
  async 'equal charges under two keys are two payments'(gateway, { payingToken }) {
    const firstRef = getPaymentRef(await gateway.charge(buildCharge(payingToken)));
    assert.notEqual(getPaymentRef(await gateway.charge(buildCharge(payingToken))), firstRef);
  },
  async 'a repeated charge returns the first result'(gateway, { payingToken }) {
    const charge = buildCharge(payingToken);
    const firstRef = getPaymentRef(await gateway.charge(charge));
    assert.equal(getPaymentRef(await gateway.charge(charge)), firstRef);
  },
  async 'concurrent charges under one key are one payment'(gateway, { payingToken }) {
    const charge = buildCharge(payingToken);
    // A processor may reject a request while another holds its key. The server retries those.
    const outcomes = await Promise.allSettled([1, 2, 3].map(() => gateway.charge(charge)));
    const results = outcomes.filter((outcome) => outcome.status === 'fulfilled');
    const paymentCount = new Set(results.map(({ value }) => getPaymentRef(value))).size;
    assert.ok(paymentCount === 1, `Expected 1 paymentRef, received ${paymentCount}`);
  },
  async 'a declined charge resolves with a reason'(gateway, { decliningToken }) {
    assertDeclined(await gateway.charge(buildCharge(decliningToken)));
  },
  async 'a repeated refund returns the first result'(gateway, { payingToken }) {
    const refund = await prepareRefund(gateway, payingToken, AMOUNT_CENTS / 2);
    const firstRef = getPaymentRef(await gateway.refund(refund));
    assert.equal(getPaymentRef(await gateway.refund(refund)), firstRef);
    // The other half is left only if the repeat moved no money.
    assertStatus(await gateway.refund({ ...refund, key: randomUUID() }), 'succeeded');
  },
  async 'a refund above the charge is declined'(gateway, { payingToken }) {
    assertDeclined(await gateway.refund(await prepareRefund(gateway, payingToken, AMOUNT_CENTS + 1)));
  },
  async 'lookup finds a charge'(gateway, { payingToken }) {
    const charge = buildCharge(payingToken);
    const paymentRef = getPaymentRef(await gateway.charge(charge));
    assert.equal(getPaymentRef(await gateway.lookup(charge.key)), paymentRef);
  },
  async 'lookup finds a decline'(gateway, { decliningToken }) {
    const charge = buildCharge(decliningToken);
    await gateway.charge(charge);
    assertDeclined(await gateway.lookup(charge.key));
  },
  async 'lookup finds a refund'(gateway, { payingToken }) {
    const refund = await prepareRefund(gateway, payingToken);
    const paymentRef = getPaymentRef(await gateway.refund(refund));
    assert.equal(getPaymentRef(await gateway.lookup(refund.key)), paymentRef);
  },
  async 'lookup answers not_found for an unused key'(gateway) {
    assertStatus(await gateway.lookup(randomUUID()), 'not_found');
  },
};

function addTimeouts(gateway: PaymentGateway): PaymentGateway {
  return {
    vault: (request) => awaitWithTimeout(gateway.vault(request), GATEWAY_TIMEOUT_MS),
    charge: (request) => awaitWithTimeout(gateway.charge(request), GATEWAY_TIMEOUT_MS),
    refund: (request) => awaitWithTimeout(gateway.refund(request), GATEWAY_TIMEOUT_MS),
    lookup: (key) => awaitWithTimeout(gateway.lookup(key), GATEWAY_TIMEOUT_MS),
  };
}

async function vaultCard(gateway: PaymentGateway, token: string): Promise<string> {
  const card = await gateway.vault({ token, customerId: randomUUID() });
  assertStatus(card, 'saved');
  assert.ok(card.processorToken && card.brand, 'Expected a processorToken and a brand');
  assert.ok(/^\d{4}$/.test(card.last4), 'Expected last4 to be four digits');
  return card.processorToken;
}

/** Checks the rules on which settlement relies. It makes charges and refunds, so use the processor's test mode. */
export async function checkGatewayConformance(
  candidate: PaymentGateway,
  formTokens: CardTokens,
): Promise<RuleResult[]> {
  const gateway = addTimeouts(candidate);
  const vaultRule = 'vault saves a card';
  let processorTokens: CardTokens;
  try {
    processorTokens = {
      payingToken: await vaultCard(gateway, formTokens.payingToken),
      decliningToken: await vaultCard(gateway, formTokens.decliningToken),
    };
  } catch (error) {
    return [{ rule: vaultRule, failure: String(error) }];
  }

  const results: RuleResult[] = [{ rule: vaultRule, failure: null }];
  for (const [rule, checkRule] of Object.entries(RULES))
    results.push({ rule, failure: await checkRule(gateway, processorTokens).then(() => null, String) });
  return results;
}
