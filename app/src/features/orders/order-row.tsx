import { formatCents } from '@lca/contract/money';
import type { Order, OrderSide } from '@lca/contract/orders';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { formatDate } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Text } from '../../ui/text';

const STATUS_BADGES = {
  paid: { label: 'Paid', color: 'green' },
  shipped: { label: 'Shipped', color: 'gold' },
  delivered: { label: 'Delivered', color: 'text' },
  cancelled: { label: 'Cancelled', color: 'muted' },
  refunded: { label: 'Refunded', color: 'muted' },
} as const;

export function OrderRow({ order, side }: { order: Order; side: OrderSide }): ReactNode {
  const otherParty = side === 'purchases' ? `From ${order.sellerHandle}` : `To ${order.buyerHandle}`;
  return (
    <ListRow
      leading={<Thumbnail url={order.photoUrl} name={order.title} />}
      title={order.title}
      subtitle={`${otherParty} · ${formatDate(order.createdAt)}`}
      trailing={
        <Column gap={4} align="flex-end">
          <Text variant="label" isNumeric>
            {formatCents(order.totalCents)}
          </Text>
          <Badge {...STATUS_BADGES[order.status]} />
        </Column>
      }
    />
  );
}
