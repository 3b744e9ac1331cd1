import { describedItemSchema, type DescribedItem } from '@lca/contract/collection';
import { sharingEndpoints, type SharedItem } from '@lca/contract/sharing';
import { MAX_ITEMS_PER_SIDE, tradeEndpoints } from '@lca/contract/trades';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ItemSummary } from './item-summary';

interface ItemPickerSheetProps {
  title: string;
  /** The shared collection to choose from, or null for the user's own. */
  slug: string | null;
  selectedIds: string[];
  onToggleItem: (item: DescribedItem) => void;
  onClose: () => void;
}

function useItemSearch(slug: string | null, searchText: string): UseInfiniteQueryResult<SharedItem[]> {
  const query = { q: searchText };
  const ownItems = useApiPages(
    tradeEndpoints.listOwnItems,
    { query },
    { enabled: slug === null, keepPrevious: true },
  );
  const sharedItems = useApiPages(
    sharingEndpoints.listSharedItems,
    { params: { slug: slug ?? '' }, query },
    { enabled: slug !== null, keepPrevious: true },
  );
  return slug === null ? ownItems : sharedItems;
}

export function ItemPickerSheet({
  title,
  slug,
  selectedIds,
  onToggleItem,
  onClose,
}: ItemPickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useItemSearch(slug, searchText);
  const isFull = selectedIds.length >= MAX_ITEMS_PER_SIDE;
  const emptyTitle =
    slug === null ? 'Add items in the Collection tab to offer them.' : 'This collection is empty';

  function renderItem(item: SharedItem): ReactElement {
    const isSelected = selectedIds.includes(item.id);
    const isDisabled = !isSelected && (isFull || item.reservedQuantity === item.quantity);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onToggleItem(describedItemSchema.parse(item))}
      >
        <ItemSummary item={item}>
          {isSelected ? (
            <CircleCheck color={colors.gold} />
          ) : (
            <Circle color={isDisabled ? colors.line : colors.muted} />
          )}
        </ItemSummary>
      </Touchable>
    );
  }

  const footer = (
    <>
      <Text role="status" variant="caption" color="muted" align="center">
        {`${selectedIds.length} chosen, of up to ${MAX_ITEMS_PER_SIDE}. One copy of each is traded.`}
      </Text>
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet holdsList title={title} footer={footer} onClose={onClose}>
      <Column padding={16}>
        <SearchField placeholder="Search items" value={searchText} onSearch={setSearchText} />
      </Column>
      <PagedList
        query={query}
        renderItem={renderItem}
        estimatedItemSize={76}
        empty={<EmptyState icon={Layers} title={searchText ? 'No items match' : emptyTitle} />}
      />
    </Sheet>
  );
}
