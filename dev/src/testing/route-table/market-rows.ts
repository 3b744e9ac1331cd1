import { randomUUID } from 'node:crypto';
import { listingEndpoints, type Listing } from '@lca/contract/listings';
import { orderEndpoints, type Order } from '@lca/contract/orders';
import { parcelEndpoints } from '@lca/contract/parcels';
import { photoEndpoints } from '@lca/contract/photos';
import { statementEndpoints } from '@lca/contract/statement';
import { createFileForm, signUp, signUpBuyer, startShow, type Account } from '../../api-actions';
import type { Environment } from '../../environment';
import { buildAuctionTerms, publishListing } from '../../listing-actions';
import { renderSlabPhoto } from '../../samples/slab-art';
import { shipOrder, UPS_TRACKING_NUMBER, winNextLot } from '../won-orders';
import { defineRow, defineRows, toIdParams, type RouteRow } from './row';

const TRACKING = { tracking: UPS_TRACKING_NUMBER };

async function publishOtherListing({ serverUrl }: Account, isAuction: boolean): Promise<Listing> {
  return publishListing(await signUp(serverUrl), isAuction ? buildAuctionTerms(100) : {});
}

/** The missing party is a new account. */
export async function createOrderBetween(
  environment: Environment,
  known: { seller: Account } | { buyer: Account },
): Promise<{ seller: Account; buyer: Account; order: Order }> {
  const other = await signUpBuyer(environment.url);
  const parties = { seller: other, buyer: other, ...known };
  return {
    ...parties,
    order: await winNextLot(environment, { ...parties, show: await startShow(parties.seller) }),
  };
}

async function targetShippedPurchase(
  buyer: Account,
  environment: Environment,
): Promise<{ params: { id: string } }> {
  const { seller, order } = await createOrderBetween(environment, { buyer });
  await shipOrder(seller, order);
  return toIdParams(order);
}

const { listMyBids, listMyListings, listWatchedListings } = listingEndpoints;
const { acceptCancellation, declineCancellation, getOrder, refundOrder } = orderEndpoints;

export const MARKET_ROWS: RouteRow[] = [
  defineRow('user', photoEndpoints.uploadPhoto, async () => ({
    formData: createFileForm(await renderSlabPhoto(200)),
  })),
  ...defineRows('anyone', [listingEndpoints.listListings]),
  ...defineRows('user', [listMyBids, listMyListings, listWatchedListings]),
  ...defineRows('anyone', [listingEndpoints.getListing, listingEndpoints.listBids], async (owner) =>
    toIdParams(await publishOtherListing(owner, true)),
  ),
  defineRow('user', listingEndpoints.createListing, async (owner) => ({
    body: { ...(await publishListing(owner)), id: undefined },
  })),
  defineRow('owner', listingEndpoints.updateListing, async (owner) => {
    const listing = await publishListing(owner);
    return { ...toIdParams(listing), body: listing };
  }),
  defineRow('owner', listingEndpoints.endListing, async (owner) => toIdParams(await publishListing(owner))),
  defineRow('owner', listingEndpoints.relistListing, async (owner) =>
    toIdParams(await owner.call(listingEndpoints.endListing, toIdParams(await publishListing(owner)))),
  ),
  defineRow('user', listingEndpoints.getQuote, async (owner) =>
    toIdParams(await publishOtherListing(owner, false)),
  ),
  defineRow('user', listingEndpoints.setWatched, async (owner) => ({
    ...toIdParams(await publishOtherListing(owner, false)),
    body: { isWatched: true },
  })),
  defineRow('user', listingEndpoints.bidOnListing, async (owner) => ({
    ...toIdParams(await publishOtherListing(owner, true)),
    body: { id: randomUUID(), amountCents: 100 },
  })),
  defineRow('user', listingEndpoints.purchaseListing, async (owner) => {
    const listing = await publishOtherListing(owner, false);
    return {
      ...toIdParams(listing),
      body: { id: randomUUID(), totalCents: listing.price + listing.shippingCents },
    };
  }),

  ...defineRows('user', [orderEndpoints.listOrders, ...Object.values(statementEndpoints)]),
  ...defineRows(
    'owner',
    [getOrder, refundOrder, acceptCancellation, declineCancellation],
    async (seller, environment) => {
      const { buyer, order } = await createOrderBetween(environment, { seller });
      await buyer.call(orderEndpoints.requestCancellation, toIdParams(order));
      return toIdParams(order);
    },
  ),
  defineRow('owner', orderEndpoints.requestCancellation, async (buyer, environment) =>
    toIdParams((await createOrderBetween(environment, { buyer })).order),
  ),
  defineRow('owner', orderEndpoints.confirmReceipt, targetShippedPurchase),
  defineRow('owner', orderEndpoints.rateOrder, async (buyer, environment) => {
    const input = await targetShippedPurchase(buyer, environment);
    await buyer.call(orderEndpoints.confirmReceipt, input);
    return { ...input, body: { rating: 5 as const } };
  }),

  ...defineRows('user', [parcelEndpoints.listParcelsToShip, parcelEndpoints.countParcelsToShip]),
  defineRow('user', parcelEndpoints.suggestCarrier, () => ({ query: TRACKING })),
  defineRow('user', parcelEndpoints.getPackingSlips, async (seller, environment) => {
    await createOrderBetween(environment, { seller });
    return { query: {} };
  }),
  defineRow('owner', parcelEndpoints.getPackingSlip, async (seller, environment) => ({
    params: { id: (await createOrderBetween(environment, { seller })).order.parcelId },
  })),
  defineRow('owner', parcelEndpoints.shipParcel, async (seller, environment) => {
    const { order } = await createOrderBetween(environment, { seller });
    return { params: { id: order.parcelId }, body: { ...TRACKING, orderIds: [order.id] } };
  }),
  defineRow('owner', parcelEndpoints.correctTracking, async (seller, environment) => {
    const { order } = await createOrderBetween(environment, { seller });
    return { ...toIdParams(await shipOrder(seller, order)), body: TRACKING };
  }),
];
