import { formatAddressLines } from '@lca/contract/checkout-setup';
import type { Parcel, ParcelOrder } from '@lca/contract/parcels';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CopyableText } from '../../ui/copyable-text';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function OrderLabel({ order }: { order: ParcelOrder }): ReactNode {
  return (
    <Column grow>
      <Text numberOfLines={2}>{order.title}</Text>
      {order.hitTitles.map((hitTitle, index) => (
        <Text key={index} variant="captionStrong">
          Hit: {hitTitle}
        </Text>
      ))}
      {order.cancellation === 'requested' && (
        <Text variant="caption" color="gold">
          Cancellation requested
        </Text>
      )}
    </Column>
  );
}

/** The address and the items. With `onOpenOrder`, each item can be tapped. */
export function ParcelContents({
  parcel,
  onOpenOrder,
}: {
  parcel: Parcel;
  onOpenOrder?: (orderId: string) => void;
}): ReactNode {
  return (
    <Column gap={8}>
      {parcel.address ? (
        <CopyableText label="Shipping address" text={formatAddressLines(parcel.address).join(', ')} />
      ) : (
        <Text color="gold">Waiting for the winner to add an address.</Text>
      )}
      <Column>
        {parcel.orders.map((order) =>
          onOpenOrder ? (
            <Touchable key={order.id} onPress={() => onOpenOrder(order.id)} style={styles.item}>
              <OrderLabel order={order} />
              <ChevronRight size={20} color={colors.muted} />
            </Touchable>
          ) : (
            <Row key={order.id} style={styles.item}>
              <OrderLabel order={order} />
            </Row>
          ),
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
