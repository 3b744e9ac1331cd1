import { breakEndpoints, type OrderHit } from '@lca/contract/breaks';
import { isAwaitingBreak } from '@lca/contract/order-transitions';
import type { OrderDetail, OrderEvent } from '@lca/contract/orders';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useUserChannel } from '../../api/use-channel';
import { Button } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { Thumbnail } from '../../ui/photo';
import { QueryView, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';
import { useOpenTab } from '../../ui/use-open-tab';

function AddHitButton({ hit }: { hit: OrderHit }): ReactNode {
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const addHit = useApiMutation(breakEndpoints.addHitToCollection, {
    invalidates: [breakEndpoints.getOrderBreak],
    onError: showErrorToast,
  });
  if (hit.isInCollection) {
    const openCollection = (): void => openTab('Collection');
    return (
      <Button
        isCompact
        variant="secondary"
        icon={Check}
        label="In your collection"
        onPress={openCollection}
      />
    );
  }
  return (
    <Button
      isCompact
      variant="light"
      icon={Layers}
      label="Add to collection"
      disabled={!isOnline}
      isBusy={addHit.isPending}
      onPress={() => addHit.mutate({ params: { id: hit.id } })}
    />
  );
}

function HitsPanel({ order }: { order: OrderDetail }): ReactNode {
  const navigation = useNavigation();
  const query = useApiQuery(breakEndpoints.getOrderBreak, { params: { id: order.id } });
  useUserChannel<OrderEvent>({
    subscribed: () => void query.refetch(),
    order_changed({ orderId }) {
      if (orderId === order.id) void query.refetch();
    },
  });
  return (
    <QueryView query={query} skeleton={<Skeleton height={100} />}>
      {({ breakId, hits }) => (
        <Panel>
          <Row>
            <Text grow variant="label" role="heading">
              Hits
            </Text>
            <Button
              isCompact
              variant="secondary"
              label="See the break"
              onPress={() => navigation.navigate('Break', { breakId })}
            />
          </Row>
          {hits.length === 0 && (
            <Text color="muted">
              {isAwaitingBreak(order)
                ? "The break hasn't been opened yet. This spot ships afterwards."
                : 'No hits have been logged for this spot.'}
            </Text>
          )}
          {hits.map((hit) => (
            <Row key={hit.id} gap={12}>
              <Thumbnail url={hit.photoUrl} name={hit.title} />
              <Column grow gap={4} align="flex-start">
                <Text variant="label">{hit.title}</Text>
                {order.viewer === 'buyer' && <AddHitButton hit={hit} />}
              </Column>
            </Row>
          ))}
        </Panel>
      )}
    </QueryView>
  );
}

/** For a spot's order. Renders nothing once the spot is refunded. */
export function OrderHits({ order }: { order: OrderDetail }): ReactNode {
  return order.status === 'refunded' || order.status === 'cancelled' ? null : <HitsPanel order={order} />;
}
