import { formatItemName, type CollectionItem } from '@lca/contract/collection';
import { UNGRADED_KEY } from '@lca/contract/price-guide';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { STORAGE_FULL_MESSAGE } from './item-sheet';
import { formatSaleTitle } from './item-view';
import { useOutbox } from './outbox-provider';
import { SignedAmount } from './signed-amount';

/** Sell, look up or delete an item. `onDone` closes the sheet that holds these. */
export function ItemActions({ item, onDone }: { item: CollectionItem; onDone: () => void }): ReactNode {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { cardId, grade } = item;
  const isReserved = item.reservedQuantity > 0;

  function createListing(): void {
    onDone();
    navigation.dispatch(
      CommonActions.navigate('CreateListing', {
        cardId: cardId ?? undefined,
        grade: grade ?? undefined,
        title: formatSaleTitle(item),
      }),
    );
  }

  function openCard(id: string): void {
    onDone();
    navigation.navigate('Card', { cardId: id, grade: grade ?? UNGRADED_KEY });
  }

  function confirmDeletion(): void {
    confirm({
      title: 'Delete this item?',
      message: `${formatItemName(item)} will be removed from your collection.`,
      confirmLabel: 'Delete item',
      isDestructive: true,
      onConfirm: () =>
        void outbox
          .addEdit('delete', item)
          .then(onDone, () => showToast({ title: STORAGE_FULL_MESSAGE, color: 'red' })),
    });
  }

  return (
    <>
      {item.gainCents !== null && <SignedAmount cents={item.gainCents} suffix="against what you paid" />}
      {isReserved && (
        <Text
          variant="caption"
          color="gold"
        >{`${item.reservedQuantity} reserved for an accepted trade`}</Text>
      )}
      <Row wrap gap={8}>
        <Button
          isCompact
          variant="light"
          label="Sell this"
          disabled={!isOnline || item.reservedQuantity === item.quantity}
          onPress={createListing}
        />
        {cardId ? (
          <Button isCompact variant="secondary" label="See prices" onPress={() => openCard(cardId)} />
        ) : null}
        <Button isCompact variant="danger" label="Delete" disabled={isReserved} onPress={confirmDeletion} />
      </Row>
    </>
  );
}
