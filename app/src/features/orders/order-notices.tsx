import { isAwaitingBreak } from '@lca/contract/order-transitions';
import type { OrderDetail } from '@lca/contract/orders';
import type { Parcel } from '@lca/contract/parcels';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { OrderActionButton } from './order-action-button';

export function CancellationNotice({ order }: { order: OrderDetail }): ReactNode {
  if (order.cancellation !== 'requested') return null;
  return (
    <Panel>
      <Text variant="label" color="gold">
        {order.viewer === 'seller'
          ? `${order.buyerHandle} would like to cancel this order.`
          : `Waiting for ${order.sellerHandle} to answer your request to cancel.`}
      </Text>
      <OrderActionButton order={order} action="accept_cancellation" />
      <OrderActionButton order={order} action="decline_cancellation" />
    </Panel>
  );
}

export function MissingAddressNotice({
  order,
  onAddAddress,
}: {
  order: OrderDetail;
  onAddAddress: () => void;
}): ReactNode {
  if (order.status !== 'paid' || order.address) return null;
  const isBuyer = order.viewer === 'buyer';
  return (
    <Panel>
      <Text variant="label">
        {isBuyer
          ? 'Where should your prize go? Shipping is free.'
          : `You can ship this once ${order.buyerHandle} adds an address.`}
      </Text>
      {isBuyer && <Button label="Add shipping address" onPress={onAddAddress} />}
    </Panel>
  );
}

/** Renders nothing unless the parcel holds a spot of an unopened break. */
export function BreakHoldNotice({ parcel }: { parcel: Parcel }): ReactNode {
  if (!parcel.orders.some(isAwaitingBreak)) return null;
  return <Text color="gold">This parcel ships once its break is opened, carried or called off.</Text>;
}
