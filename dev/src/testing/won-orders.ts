import { orderEndpoints, type Order } from '@lca/contract/orders';
import { parcelEndpoints, type Parcel } from '@lca/contract/parcels';
import { showEndpoints, type Show } from '@lca/contract/shows';
import { bidOnLot, signUp, signUpBuyer, startShow, type Account } from '../api-actions';
import type { Environment } from '../environment';
import { closeLot } from './live-lot';

export const UPS_TRACKING_NUMBER = '1Z999AA10123456784';

interface ShowParties {
  seller: Account;
  buyer: Account;
  show: Show;
}

/** `buyer` wins the show's next lot at its starting price. */
export async function winNextLot(
  environment: Environment,
  { seller, buyer, show }: ShowParties,
): Promise<Order> {
  const lot = await seller.call(showEndpoints.openNextLot, { params: { id: show.id } });
  await bidOnLot(buyer, lot.id, lot.startCents);
  await closeLot(environment, lot);
  const { items } = await buyer.call(orderEndpoints.listOrders, { query: {} });
  const order = items.find(({ sourceId }) => sourceId === lot.id);
  if (!order) throw new Error(`Lot ${lot.id} closed without an order`);
  return order;
}

/** A new seller's live show, whose first lot a new buyer has won. */
export async function createWonOrder(
  environment: Environment,
  showInput?: Parameters<typeof startShow>[1],
  buyerOptions?: Parameters<typeof signUpBuyer>[1],
): Promise<ShowParties & { order: Order }> {
  const seller = await signUp(environment.url);
  const buyer = await signUpBuyer(environment.url, buyerOptions);
  const parties = { seller, buyer, show: await startShow(seller, showInput) };
  return { ...parties, order: await winNextLot(environment, parties) };
}

/** Ships the parcel that holds `order`, with everything that is in it now. */
export async function shipOrder(
  seller: Account,
  order: Pick<Order, 'id'>,
  tracking = UPS_TRACKING_NUMBER,
): Promise<Parcel> {
  const { parcel } = await seller.call(orderEndpoints.getOrder, { params: { id: order.id } });
  return seller.call(parcelEndpoints.shipParcel, {
    params: { id: parcel.id },
    body: { tracking, orderIds: parcel.orders.map(({ id }) => id) },
  });
}
