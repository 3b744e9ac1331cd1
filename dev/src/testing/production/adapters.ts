// An operator's adapters module, for the processor that `startProductionServices` runs. It imports only types, so
// that it also works when copied into a checkout without dev/.
import type { Notifier } from '@lca/server/outside/notifier';
import type { PaymentGateway } from '@lca/server/outside/payment-gateway';

async function callProcessor<Result>(method: keyof PaymentGateway, input: unknown): Promise<Result> {
  const response = await fetch(new URL(method, process.env.PROCESSOR_URL), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  if (!response.ok) throw new Error(`The processor answered ${method} with status ${response.status}`);
  return (await response.json()) as Result;
}

export const gateway: PaymentGateway = {
  vault: (request) => callProcessor('vault', request),
  charge: (request) => callProcessor('charge', request),
  refund: (request) => callProcessor('refund', request),
  lookup: (key) => callProcessor('lookup', key),
};

export const notifier: Notifier = {
  send: (messages) => Promise.resolve(messages.map(() => 'sent')),
};
