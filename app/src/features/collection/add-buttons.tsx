import { collectionEndpoints, type CollectionItem } from '@lca/contract/collection';
import { gradeSchema } from '@lca/contract/grades';
import type { Order } from '@lca/contract/orders';
import type { Card } from '@lca/contract/price-guide';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { Button } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { useOpenTab } from '../../ui/use-open-tab';
import { createBlankItem, ItemSheet } from './item-sheet';

function InCollectionButton(): ReactNode {
  const openTab = useOpenTab();
  const openCollection = (): void => openTab('Collection');
  return <Button variant="secondary" icon={Check} label="In your collection" onPress={openCollection} />;
}

/** `grade` may also be a grade tab of the price guide; "All" and "Ungraded" add an ungraded copy. */
export function AddToCollectionButton({ card, grade }: { card: Card; grade: string | null }): ReactNode {
  const navigation = useNavigation();
  const { device } = useRuntime();
  const user = useUser();
  const [newItem, setNewItem] = useState<CollectionItem | null>(null);
  const [addedCardId, setAddedCardId] = useState<string>();

  function openSheet(): void {
    if (user) setNewItem(createBlankItem(device.createId(), card, gradeSchema.safeParse(grade).data));
    else navigation.navigate('SignIn');
  }

  return (
    <>
      {addedCardId === card.id && <InCollectionButton />}
      <Button label="Add to collection" onPress={openSheet} />
      {newItem && (
        <ItemSheet
          title="Add to collection"
          item={newItem}
          onSaved={() => setAddedCardId(card.id)}
          onClose={() => setNewItem(null)}
        />
      )}
    </>
  );
}

/** Renders nothing for the seller, or for an order that was refunded. */
export function AddPurchaseButton({ order }: { order: Pick<Order, 'id' | 'buyerId' | 'status'> }): ReactNode {
  const isOnline = useIsOnline();
  const isOwned =
    useUser()?.id === order.buyerId && order.status !== 'cancelled' && order.status !== 'refunded';
  const { data } = useApiQuery(
    collectionEndpoints.listItems,
    { query: { orderId: order.id } },
    { enabled: isOwned },
  );
  const addPurchase = useApiMutation(collectionEndpoints.addPurchase, { onError: showErrorToast });

  if (!isOwned) return null;
  const wasJustAdded = addPurchase.isSuccess && addPurchase.variables.body.orderId === order.id;
  if (wasJustAdded || data?.items.length) return <InCollectionButton />;
  return (
    <Button
      variant="secondary"
      icon={Layers}
      label="Add to collection"
      disabled={!isOnline}
      isBusy={addPurchase.isPending}
      onPress={() => addPurchase.mutate({ body: { orderId: order.id } })}
    />
  );
}
