import type { Order } from '@lca/contract/orders';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';

const STATUS_BADGES = {
  paid: { label: 'Paid', color: 'green' },
  shipped: { label: 'Shipped', color: 'gold' },
  delivered: { label: 'Delivered', color: 'text' },
  cancelled: { label: 'Cancelled', color: 'muted' },
  refunded: { label: 'Refunded', color: 'muted' },
} as const;

export function OrderStatusBadge({ status }: Pick<Order, 'status'>): ReactNode {
  return <Badge {...STATUS_BADGES[status]} />;
}
