import { formatAddressLines } from '@lca/contract/checkout-setup';
import type { OrderDetail } from '@lca/contract/orders';
import { getTrackingUrl } from '@lca/contract/tracking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { CopyableText } from '../../ui/copyable-text';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';

export function ShipmentPanel({ order }: { order: OrderDetail }): ReactNode {
  const { address, carrier, tracking, parcel } = order;
  const isInParcel = parcel.orders.some(({ id }) => id === order.id);
  if (!isInParcel || !(address ?? tracking)) return null;
  const trackingUrl = tracking && getTrackingUrl(carrier, tracking);
  return (
    <Panel>
      {tracking ? <CopyableText label="Tracking number" text={tracking} /> : null}
      {carrier && trackingUrl ? (
        <Button
          isCompact
          variant="secondary"
          icon={ExternalLink}
          label={`Track with ${carrier}`}
          onPress={() => void Linking.openURL(trackingUrl)}
        />
      ) : null}
      {address && <CopyableText label="Shipping address" text={formatAddressLines(address).join('\n')} />}
      {parcel.orders.length > 1 && (
        <Text variant="caption" color="muted">
          {`In one parcel with ${formatCount(parcel.orders.length - 1, 'other item')} from this show.`}
        </Text>
      )}
    </Panel>
  );
}
