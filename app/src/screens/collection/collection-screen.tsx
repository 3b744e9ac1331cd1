import type { CollectionItem } from '@lca/contract/collection';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useRuntime, useUser } from '../../api/runtime';
import { CollectionValue } from '../../features/collection/collection-value';
import { ItemActions } from '../../features/collection/item-actions';
import { ItemList } from '../../features/collection/item-list';
import { createBlankItem, ItemSheet } from '../../features/collection/item-sheet';
import { OutboxStatus } from '../../features/collection/outbox-status';
import { useCollection } from '../../features/collection/use-collection';
import { CardPickerSheet } from '../../features/price-guide/card-picker-sheet';
import { ShareButton } from '../../features/trades/share-button';
import { Button, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryPlaceholder, SignInPrompt } from '../../ui/states';

function PriceGuideButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon={BookOpen} label="Price guide" onPress={() => navigation.navigate('PriceGuide')} />;
}

function OwnCollection(): ReactNode {
  const navigation = useNavigation();
  const { device } = useRuntime();
  const { items, isComplete, query } = useCollection();
  const [newItem, setNewItem] = useState<CollectionItem | null>(null);
  const [openItem, setOpenItem] = useState<CollectionItem | null>(null);
  const addItem = (): void => setNewItem(createBlankItem(device.createId()));
  const closeItem = (): void => setOpenItem(null);
  const openImport = (): void => navigation.navigate('CollectionImport');

  const actions = (
    <>
      <PriceGuideButton />
      <IconButton icon={FileSpreadsheet} label="Import and export" onPress={openImport} />
      <ShareButton />
      <IconButton icon={Plus} label="Add item" onPress={addItem} />
    </>
  );
  const header = (
    <>
      <CollectionValue items={isComplete ? items : undefined} />
      <OutboxStatus onOpenItem={setOpenItem} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={Layers}
      title="Your collection is empty"
      message="Add your cards to see what they're worth, and how that changes."
      action={{ label: 'Add your first card', onPress: addItem }}
    >
      <Button isCompact variant="secondary" label="Import a CSV" onPress={openImport} />
    </EmptyState>
  );

  return (
    <Screen isTab holdsList title="Collection" actions={actions}>
      <ItemList
        items={items}
        header={header}
        empty={isComplete ? emptyState : <QueryPlaceholder query={query} />}
        onOpenItem={setOpenItem}
      />
      {newItem && (
        <ItemSheet
          title="Add to collection"
          item={newItem}
          CardPicker={CardPickerSheet}
          onClose={() => setNewItem(null)}
        />
      )}
      {openItem && (
        <ItemSheet title="Edit item" item={openItem} CardPicker={CardPickerSheet} onClose={closeItem}>
          <ItemActions item={openItem} onDone={closeItem} />
        </ItemSheet>
      )}
    </Screen>
  );
}

export function CollectionScreen(): ReactNode {
  const user = useUser();
  if (user) return <OwnCollection key={user.id} />;
  return (
    <Screen isTab title="Collection" actions={<PriceGuideButton />}>
      <SignInPrompt title="Sign in to track what your cards are worth." />
    </Screen>
  );
}
