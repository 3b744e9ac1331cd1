import { randomBytes, randomUUID } from 'node:crypto';
import { accountEndpoints, type Credentials, type User } from '@lca/contract/accounts';
import { auctionEndpoints, type BidReceipt } from '@lca/contract/auctions';
import { checkoutSetupEndpoints, type Address } from '@lca/contract/checkout-setup';
import { createApiClient, type ApiClient } from '@lca/contract/client';
import { photoEndpoints } from '@lca/contract/photos';
import { showEndpoints, type Show, type showInputSchema } from '@lca/contract/shows';
import * as z from 'zod';
import { TEST_CARDS } from './stand-ins/gateway/test-cards';

// What users do through the public API. The sample data, the tests and the benchmarks share these.

export type Account = User & ApiClient & { serverUrl: string; token: string };

/** Oregon has no sales tax, so totals equal prices. */
export const TAX_FREE_ADDRESS: Address = {
  name: 'Sam Collector',
  line1: '12 Alder Street',
  line2: null,
  city: 'Portland',
  region: 'OR',
  postal: '97205',
  country: 'US',
};

export function createAccountClient(serverUrl: string, { token, user }: Credentials): Account {
  return { ...user, ...createApiClient({ serverUrl, token }), serverUrl, token };
}

export async function signUp(
  serverUrl: string,
  handle = `user_${randomBytes(6).readUIntBE(0, 6)}`,
): Promise<Account & { password: string }> {
  const body = { handle, email: `${handle}@example.com`, password: randomBytes(16).toString('hex') };
  const credentials = await createApiClient({ serverUrl }).call(accountEndpoints.signUp, { body });
  return { ...createAccountClient(serverUrl, credentials), password: body.password };
}

export async function saveCard(account: Account, number: string): Promise<void> {
  const response = await fetch(`${account.serverUrl}/dev/gateway/tokens`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ number }),
  });
  await account.call(checkoutSetupEndpoints.savePaymentMethod, {
    body: z.object({ token: z.string() }).parse(await response.json()),
  });
}

interface BuyerOptions {
  handle?: string;
  cardNumber?: string;
  address?: Partial<Address>;
}

export async function completeCheckoutSetup(
  account: Account,
  { cardNumber = TEST_CARDS.pays, address }: BuyerOptions = {},
): Promise<void> {
  await account.call(checkoutSetupEndpoints.saveAddress, { body: { ...TAX_FREE_ADDRESS, ...address } });
  await saveCard(account, cardNumber);
}

/** An account with an address and a card. */
export async function signUpBuyer(
  serverUrl: string,
  options: BuyerOptions = {},
): Promise<Account & { password: string }> {
  const account = await signUp(serverUrl, options.handle);
  await completeCheckoutSetup(account, options);
  return account;
}

export function createFileForm(bytes: Buffer): FormData {
  const formData = new FormData();
  formData.append('file', new Blob([bytes]), 'upload');
  return formData;
}

export async function uploadPhoto(account: Account, bytes: Buffer): Promise<string> {
  return (await account.call(photoEndpoints.uploadPhoto, { formData: createFileForm(bytes) })).url;
}

export async function startShow(
  host: Account,
  input: Partial<z.input<typeof showInputSchema>> = {},
): Promise<Show> {
  const lots = [1, 2, 3].map((number) => ({ title: `Card #${number}`, startCents: 100, durationSec: 120 }));
  const { id } = await host.call(showEndpoints.createShow, {
    body: { title: 'Rookie slabs', category: 'sports_cards', lots, ...input },
  });
  return host.call(showEndpoints.startShow, { params: { id } });
}

export function bidOnLot(
  bidder: Account,
  lotId: string,
  amountCents: number,
  maxCents?: number,
): Promise<BidReceipt> {
  return bidder.call(auctionEndpoints.bidOnLot, {
    params: { id: lotId },
    body: { id: randomUUID(), amountCents, maxCents },
  });
}
