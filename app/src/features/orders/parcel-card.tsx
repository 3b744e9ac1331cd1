import { isParcelShippable } from '@lca/contract/order-transitions';
import type { Parcel } from '@lca/contract/parcels';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { formatCount, formatDate } from '../../ui/format';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PrintSlipButton } from './document-buttons';
import { BreakHoldNotice } from './order-notices';
import { ParcelContents } from './parcel-contents';

export function ParcelCard({ parcel, onShip }: { parcel: Parcel; onShip: () => void }): ReactNode {
  const navigation = useNavigation();

  const details = [
    formatCount(parcel.orders.length, 'item'),
    formatDate(parcel.createdAt),
    parcel.showTitle ?? 'Marketplace',
  ];
  return (
    <Panel style={styles.card}>
      <Row gap={4}>
        <Column grow>
          <Text variant="heading" role="heading" numberOfLines={1}>
            {parcel.buyerHandle}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        </Column>
        {isParcelShippable(parcel) && (
          <>
            <PrintSlipButton parcel={parcel} />
            <Button
              isCompact
              variant="light"
              label="Ship"
              accessibilityLabel={`Ship to ${parcel.buyerHandle}`}
              onPress={onShip}
            />
          </>
        )}
      </Row>
      <BreakHoldNotice parcel={parcel} />
      <ParcelContents parcel={parcel} onOpenOrder={(orderId) => navigation.navigate('Order', { orderId })} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: 12, paddingBottom: 4 } });
