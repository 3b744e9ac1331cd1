import { formatItemDetails, formatItemName, type CollectionItem } from '@lca/contract/collection';
import type { ImportedLot } from '@lca/contract/lot-imports';
import { formatCents } from '@lca/contract/money';
import { MAX_LOT_TITLE_LENGTH } from '@lca/contract/shows';
import { LegendList } from '@legendapp/list/react-native';
import Layers from 'lucide-react-native/icons/layers';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useMemo, useState, type ReactNode } from 'react';
import { formatSaleTitle, selectItems } from '../../features/collection/item-view';
import { useCollection } from '../../features/collection/use-collection';
import type { LotSourceProps } from '../../features/shows/bulk/lot-batch';
import { Button } from '../../ui/button';
import { formatCount, joinFacts } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { LIST_PROPS } from '../../ui/list-props';
import { ListRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { EmptyState, QueryPlaceholder } from '../../ui/states';
import { colors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function toLot(item: CollectionItem): ImportedLot {
  return {
    title: formatSaleTitle(item).slice(0, MAX_LOT_TITLE_LENGTH),
    cardId: item.cardId,
    grade: item.grade,
  };
}

function SelectableItem({
  item,
  isSelected,
  onPress,
}: {
  item: CollectionItem;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { estimate } = item;
  const details = [
    formatItemDetails(item),
    estimate && `Guide ${formatCents(estimate.valueCents)}`,
    estimate?.isSample && 'Sample data',
  ];
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        leading={isSelected ? <SquareCheck color={colors.green} /> : <Square color={colors.muted} />}
        title={formatItemName(item)}
        subtitle={joinFacts(details)}
      />
    </Touchable>
  );
}

export function CollectionSource({ onPreview }: LotSourceProps): ReactNode {
  const { items, query } = useCollection();
  const [searchText, setSearchText] = useState('');
  // A map keeps the order of selection, which becomes the order of the lots.
  const [selection, setSelection] = useState(new Map<string, CollectionItem>());
  const matches = useMemo(
    () => selectItems(items ?? [], { searchText, filter: 'all', sort: 'value' }),
    [items, searchText],
  );
  const areAllSelected = matches.length > 0 && matches.every((item) => selection.has(item.id));

  function setSelected(changedItems: CollectionItem[], isSelected: boolean): void {
    const nextSelection = new Map(selection);
    for (const item of changedItems) {
      if (isSelected) nextSelection.set(item.id, item);
      else nextSelection.delete(item.id);
    }
    setSelection(nextSelection);
  }

  return (
    <Column grow>
      <Column padding={16}>
        <SearchField placeholder="Search your cards" value={searchText} onSearch={setSearchText} />
      </Column>
      <LegendList
        {...LIST_PROPS}
        data={matches}
        extraData={selection}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <SelectableItem
            item={item}
            isSelected={selection.has(item.id)}
            onPress={() => setSelected([item], !selection.has(item.id))}
          />
        )}
        recycleItems={false}
        estimatedItemSize={60}

        ListEmptyComponent={
          items ? (
            <EmptyState
              icon={Layers}
              title="No cards found"
              message="Cards that you add on the Collection tab appear here."
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
      <Row gap={8} padding={16}>
        <Button
          variant="secondary"
          label={areAllSelected ? 'Select none' : 'Select all'}
          disabled={matches.length === 0}
          onPress={() => setSelected(matches, !areAllSelected)}
        />
        <Button
          grow
          label={`Preview ${formatCount(selection.size, 'lot')}`}
          disabled={selection.size === 0}
          onPress={() => onPreview({ lots: [...selection.values()].map(toLot) })}
        />
      </Row>
    </Column>
  );
}
