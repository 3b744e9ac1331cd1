import { randomUUID } from 'node:crypto';
import { collectionEndpoints } from '@lca/contract/collection';
import { collectionImportEndpoints } from '@lca/contract/collection-imports';
import { priceGuideEndpoints } from '@lca/contract/price-guide';
import { sharingEndpoints } from '@lca/contract/sharing';
import { tradeEndpoints } from '@lca/contract/trades';
import { createFileForm } from '../../api-actions';
import type { Environment } from '../../environment';
import { importCollectionCsv, saveCollectionItem } from '../collection';
import { addCatalogCard } from '../market-data';
import { proposeTrade, signUpTrader } from '../trades';
import { createOrderBetween } from './market-rows';
import { defineRow, defineRows, toIdParams, type RouteRow } from './row';

const ITEM_INPUT = { customTitle: 'Ticket stub', quantity: 1 };
const COLLECTION_CSV = 'Name,Quantity\nTicket stub,2';

const createTrader = (environment: Environment): ReturnType<typeof signUpTrader> =>
  signUpTrader(environment, ITEM_INPUT);

const { getCard, getChart, getEstimate } = priceGuideEndpoints;

export const COLLECTION_ROWS: RouteRow[] = [
  ...defineRows('anyone', [priceGuideEndpoints.getTrends]),
  defineRow('anyone', priceGuideEndpoints.searchCards, () => ({ query: { q: 'upper deck' } })),
  ...defineRows('anyone', [getCard, getChart, getEstimate], async (_owner, environment) =>
    toIdParams(await addCatalogCard(environment, {})),
  ),
  ...defineRows('owner', [priceGuideEndpoints.compareGrades], async (_owner, environment) => ({
    owner: await createTrader(environment),
    ...toIdParams(await addCatalogCard(environment, {})),
  })),

  ...defineRows('user', [
    collectionEndpoints.getSummary,
    collectionEndpoints.listItems,
    collectionEndpoints.exportCsv,
    collectionImportEndpoints.listImports,
  ]),
  defineRow('owner', collectionEndpoints.saveItem, async (owner) => ({
    ...toIdParams(await saveCollectionItem(owner, ITEM_INPUT)),
    query: {},
    body: ITEM_INPUT,
  })),
  defineRow('user', collectionEndpoints.deleteItem, async (owner) => ({
    ...toIdParams(await saveCollectionItem(owner, ITEM_INPUT)),
    query: {},
  })),
  defineRow('owner', collectionEndpoints.addPurchase, async (buyer, environment) => ({
    body: { orderId: (await createOrderBetween(environment, { buyer })).order.id },
  })),
  defineRow('user', collectionImportEndpoints.importCsv, () => ({
    formData: createFileForm(Buffer.from(COLLECTION_CSV)),
  })),
  defineRow('owner', collectionImportEndpoints.undoImport, async (owner) => ({
    params: { id: (await importCollectionCsv(owner, COLLECTION_CSV)).id ?? '' },
  })),

  ...defineRows('user', [
    sharingEndpoints.getShare,
    sharingEndpoints.stopSharing,
    tradeEndpoints.listOwnItems,
    tradeEndpoints.listTrades,
  ]),
  defineRow('owner', sharingEndpoints.startSharing, async (_owner, environment) => ({
    owner: await createTrader(environment),
    body: {},
  })),
  defineRow('anyone', sharingEndpoints.getProfileShare, toIdParams),
  ...defineRows(
    'anyone',
    [sharingEndpoints.getSharedCollection, sharingEndpoints.listSharedItems],
    async (_owner, environment) => ({
      params: { slug: (await createTrader(environment)).slug },
    }),
  ),
  defineRow('owner', tradeEndpoints.propose, async (_owner, environment) => {
    const [owner, { slug, item }] = await Promise.all([createTrader(environment), createTrader(environment)]);
    return {
      owner,
      body: { id: randomUUID(), slug, offeredItemIds: [owner.item.id], requestedItemIds: [item.id] },
    };
  }),
  defineRow('owner', tradeEndpoints.withdraw, async (_owner, environment) => {
    const owner = await createTrader(environment);
    return { owner, ...toIdParams(await proposeTrade(owner, await createTrader(environment))) };
  }),
  ...defineRows(
    'owner',
    [tradeEndpoints.getTrade, tradeEndpoints.accept, tradeEndpoints.decline],
    async (_owner, environment) => {
      const owner = await createTrader(environment);
      return { owner, ...toIdParams(await proposeTrade(await createTrader(environment), owner)) };
    },
  ),
  ...defineRows(
    'owner',
    [tradeEndpoints.confirmReceipt, tradeEndpoints.cancel],
    async (_owner, environment) => {
      const owner = await createTrader(environment);
      const input = toIdParams(await proposeTrade(await createTrader(environment), owner));
      await owner.call(tradeEndpoints.accept, input);
      return { owner, ...input };
    },
  ),
];
