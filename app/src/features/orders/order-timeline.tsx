import { AUTOMATIC_DELIVERY_DAYS, type OrderAction, type OrderActor } from '@lca/contract/order-transitions';
import type { OrderDetail, TimelineEntry } from '@lca/contract/orders';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../../ui/format';
import { Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';

const ENTRY_LABELS: Record<OrderAction, { default: string } & Partial<Record<OrderActor, string>>> = {
  ship: { default: 'Sent by the seller' },
  correct_tracking: { default: 'Tracking corrected' },
  deliver: { default: 'Receipt confirmed', system: `Marked delivered after ${AUTOMATIC_DELIVERY_DAYS} days` },
  rate: { default: 'Rated by the buyer' },
  request_cancellation: { default: 'Buyer asked to cancel' },
  accept_cancellation: { default: 'Seller agreed to cancel' },
  decline_cancellation: { default: 'Seller declined to cancel' },
  refund: {
    default: 'Refunded by the seller',
    moderator: 'Refunded by a moderator',
    system: 'Refunded automatically',
  },
};

function getEntryLabel({ action, actor }: TimelineEntry): string {
  return ENTRY_LABELS[action][actor] ?? ENTRY_LABELS[action].default;
}

export function OrderTimeline({ order }: { order: OrderDetail }): ReactNode {
  const steps = [
    { label: order.sourceType === 'prize' ? 'Won in a giveaway' : 'Payment received', time: order.createdAt },
    ...order.timeline.map((entry) => ({ label: getEntryLabel(entry), time: entry.createdAt })),
  ];
  return (
    <Panel role="list" aria-label="Timeline">
      {steps.map(({ label, time }, index) => {
        const isLatest = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" gap={12}>
            <View style={[styles.dot, isLatest && styles.latestDot]} />
            <Text grow variant={isLatest ? 'label' : 'body'}>
              {label}
            </Text>
            <Text variant="caption" color="muted" isNumeric>
              {formatDayAndTime(time)}
            </Text>
          </Row>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.muted },
  latestDot: { backgroundColor: colors.green },
});
