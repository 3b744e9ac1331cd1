import { randomUUID } from 'node:crypto';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import type { CollectionItem } from '@lca/contract/collection';
import { sharingEndpoints } from '@lca/contract/sharing';
import { tradeEndpoints, type TradeDetail, type TradeInput } from '@lca/contract/trades';
import { signUp, TAX_FREE_ADDRESS, type Account } from '../api-actions';
import type { Environment } from '../environment';
import { saveCollectionItem } from './collection';
import { grantVip } from './vip';

type Trader = Account & { slug: string; item: CollectionItem };

/** A VIP with a shared collection of one item, and an address whose `name` is the handle. */
export async function signUpTrader(
  environment: Environment,
  itemInput: Parameters<typeof saveCollectionItem>[1],
  handle?: string,
): Promise<Trader> {
  const account = await signUp(environment.url, handle);
  await grantVip(environment, account);
  await account.call(checkoutSetupEndpoints.saveAddress, {
    body: { ...TAX_FREE_ADDRESS, name: account.handle },
  });
  const { slug } = await account.call(sharingEndpoints.startSharing, { body: {} });
  return { ...account, vip: true, slug, item: await saveCollectionItem(account, itemInput) };
}

/** Offers the sender's item for the recipient's. */
export function proposeTrade(
  sender: Trader,
  recipient: Trader,
  overrides: Partial<TradeInput> = {},
): Promise<TradeDetail> {
  return sender.call(tradeEndpoints.propose, {
    body: {
      id: randomUUID(),
      slug: recipient.slug,
      offeredItemIds: [sender.item.id],
      requestedItemIds: [recipient.item.id],
      ...overrides,
    },
  });
}
