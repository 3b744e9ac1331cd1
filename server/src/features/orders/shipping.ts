import type { TrackingInput } from '@lca/contract/tracking';
import type { Selectable } from 'kysely';
import { NOW, type Transaction } from '../../platform/database/database';
import type { Parcels } from '../../platform/database/schema.generated';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';
import { detectCarrier } from './detect-carrier';
import { lockParcelOrders } from './orders';
import { applyOrderAction, type OrderHooks } from './transitions';

type LockedParcel = Selectable<Parcels>;

/** `findOrCreateParcel` takes the same lock, so no order joins the parcel until the transaction ends. */
export function lockSellerParcel(tx: Transaction, parcelId: string, sellerId: string): Promise<LockedParcel> {
  return tx
    .selectFrom('parcels')
    .selectAll()
    .where((eb) => eb.and({ id: parcelId, sellerId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('parcel'));
}

export async function shipParcel(
  tx: Transaction,
  hooks: OrderHooks,
  parcel: LockedParcel,
  { tracking, carrier, orderIds }: TrackingInput & { orderIds: string[] },
): Promise<void> {
  const isRetry = parcel.tracking === tracking;
  if (isRetry) return;
  if (parcel.shippedAt)
    throw createConflictError(
      'already_shipped',
      'This parcel has already shipped with another tracking number.',
    );
  if (!parcel.address)
    throw createConflictError('address_required', "The winner hasn't added a shipping address yet.");

  const orders = await lockParcelOrders(tx, parcel.id, 'paid');
  const packedOrderIds = new Set(orderIds);
  if (orders.length !== packedOrderIds.size || !orders.every((order) => packedOrderIds.has(order.id)))
    throw createConflictError(
      'parcel_changed',
      "This parcel's items have changed. Check them before you ship it.",
    );

  await tx
    .updateTable('parcels')
    .set({ tracking, carrier: carrier ?? detectCarrier(tracking), shippedAt: NOW })
    .where('id', '=', parcel.id)
    .execute();
  for (const order of orders) await applyOrderAction(tx, hooks, order, { action: 'ship', actor: 'seller' });
}

export async function correctTracking(
  tx: Transaction,
  hooks: OrderHooks,
  parcel: LockedParcel,
  input: TrackingInput,
): Promise<void> {
  const orders = await lockParcelOrders(tx, parcel.id, 'shipped');
  if (orders.length === 0)
    throw createConflictError(
      'wrong_order_state',
      'Tracking can be corrected only while the parcel is on its way.',
    );

  const { tracking } = input;
  const carrier = input.carrier ?? detectCarrier(tracking) ?? parcel.carrier;
  if (tracking === parcel.tracking && carrier === parcel.carrier) return;
  await tx.updateTable('parcels').set({ tracking, carrier }).where('id', '=', parcel.id).execute();
  for (const order of orders)
    await applyOrderAction(tx, hooks, order, { action: 'correct_tracking', actor: 'seller' });
}
