import { formatCents } from '@lca/contract/money';
import type { Order, OrderSide } from '@lca/contract/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDate } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Text } from '../../ui/text';
import { OrderStatusBadge } from './order-status-badge';

function findNotice({ status, cancellation, address }: Order): string | undefined {
  if (cancellation === 'requested') return 'Cancellation requested';
  return status === 'paid' && !address ? 'Needs a shipping address' : undefined;
}

export function OrderRow({ order, side }: { order: Order; side: OrderSide }): ReactNode {
  const navigation = useNavigation();
  const otherParty = side === 'purchases' ? `From ${order.sellerHandle}` : `To ${order.buyerHandle}`;
  const trackingLine = order.tracking ? `\n${order.carrier ?? 'Tracking'} ${order.tracking}` : '';
  return (
    <ListRow
      leading={<Thumbnail url={order.photoUrl} name={order.title} />}
      overline={findNotice(order)}
      title={order.title}
      subtitle={`${otherParty} · ${formatDate(order.createdAt)}${trackingLine}`}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      value={
        <Column gap={4} align="flex-end">
          <Text variant="label" isNumeric>
            {order.sourceType === 'prize' ? 'Prize' : formatCents(order.totalCents)}
          </Text>
          <OrderStatusBadge status={order.status} />
        </Column>
      }
    />
  );
}
