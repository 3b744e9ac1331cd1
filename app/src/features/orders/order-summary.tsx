import { formatOrderNumber, type OrderDetail } from '@lca/contract/orders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../ui/amount-row';
import { Badge } from '../../ui/badge';
import { Column, Panel, Row } from '../../ui/layout';
import { Photo } from '../../ui/photo';
import { PhotoViewerButton } from '../../ui/photo-viewer';
import { Heading, Text } from '../../ui/text';
import { OrderStatusBadge } from './order-status-badge';

const REFUND_NOTICES = {
  pending: { color: 'muted', text: 'The refund is on its way to the card that paid.' },
  succeeded: { color: 'green', text: 'Returned in full to the card that paid.' },
  failed: { color: 'red', text: "The refund didn't go through. Contact support with the order number." },
} as const;

export function OrderHeader({ order }: { order: OrderDetail }): ReactNode {
  const otherParty = order.viewer === 'buyer' ? `From ${order.sellerHandle}` : `To ${order.buyerHandle}`;
  return (
    <Row gap={16}>
      <PhotoViewerButton urls={order.photoUrl ? [order.photoUrl] : []} name={order.title}>
        <Photo url={order.photoUrl} name={order.title} size="thumbnail" style={styles.photo} />
      </PhotoViewerButton>
      <Column grow gap={8}>
        <Heading>{order.title}</Heading>
        <Text variant="caption" color="muted">{`${otherParty} · ${formatOrderNumber(order.id)}`}</Text>
        <Row gap={8} wrap>
          <OrderStatusBadge status={order.status} />
          {order.grade ? <Badge label={order.grade} /> : null}
          {order.sourceType === 'prize' && <Badge label="Giveaway prize" />}
        </Row>
      </Column>
    </Row>
  );
}

export function OrderReceipt({ order }: { order: OrderDetail }): ReactNode {
  const refundNotice = order.refundStatus && REFUND_NOTICES[order.refundStatus];
  return (
    <Panel gap={8}>
      <AmountRow label="Item" cents={order.itemCents} />
      <AmountRow label="Shipping" cents={order.shippingCents} />
      <AmountRow label="Tax" cents={order.taxCents} />
      <AmountRow isTotal label="Total" cents={order.totalCents} />
      {refundNotice && (
        <Text variant="caption" color={refundNotice.color}>
          {refundNotice.text}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ photo: { width: 80, height: 110 } });
