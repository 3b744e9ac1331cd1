import type { CollectionItem } from '@lca/contract/collection';
import { LegendList } from '@legendapp/list/react-native';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import * as z from 'zod';
import { useUser } from '../../api/runtime';
import { IconButton } from '../../ui/button';
import { ChipGroup, type Option } from '../../ui/chips';
import { Column, Row } from '../../ui/layout';
import { LIST_PROPS } from '../../ui/list-props';
import { SearchField, searchParamSchema } from '../../ui/search-field';
import { OptionSheet } from '../../ui/select-field';
import { EmptyState } from '../../ui/states';
import { useRouteParams } from '../../ui/use-route-params';
import { ItemRow } from './item-row';
import { selectItems, type ItemView } from './item-view';

const FILTER_OPTIONS: Option<ItemView['filter']>[] = [
  { value: 'all', label: 'All items' },
  { value: 'graded', label: 'Graded' },
  { value: 'ungraded', label: 'Ungraded' },
  { value: 'sports', label: 'Sports' },
  { value: 'tcg', label: 'TCG' },
  { value: 'noEstimate', label: 'No estimate' },
];

const SORT_OPTIONS: Option<ItemView['sort']>[] = [
  { value: 'value', label: 'Highest value' },
  { value: 'newest', label: 'Recently added' },
  { value: 'name', label: 'Name' },
  { value: 'change', label: '30-day change' },
  { value: 'gain', label: 'Gain and loss' },
];

const paramsSchema = z.object({
  q: searchParamSchema,
  filter: z.enum(FILTER_OPTIONS.map(({ value }) => value)).catch('all'),
  sort: z.enum(SORT_OPTIONS.map(({ value }) => value)).catch('value'),
});

function SortButton({
  value,
  onChange,
}: {
  value: ItemView['sort'];
  onChange: (sort: ItemView['sort']) => void;
}): ReactNode {
  const navigation = useNavigation();
  const isVip = useUser()?.vip ?? false;
  const [isOpen, setIsOpen] = useState(false);
  const isLocked = (sort: ItemView['sort']): boolean => sort === 'gain' && !isVip;
  const options = SORT_OPTIONS.map((option) =>
    isLocked(option.value) ? { ...option, label: `${option.label} · VIP` } : option,
  );
  return (
    <>
      <IconButton icon={ArrowUpDown} label="Sort" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          label="Sort by"
          options={options}
          value={value}
          onChange={(sort) => (isLocked(sort) ? navigation.navigate('Paywall') : onChange(sort))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ItemListProps {
  items: CollectionItem[] | undefined;
  header: ReactNode;
  /** Shown when there are no items at all. */
  empty: ReactElement;
  onOpenItem: (item: CollectionItem) => void;
}

/** The items with search, sort and filter, all computed on the device. */
export function ItemList({ items, header, empty, onOpenItem }: ItemListProps): ReactNode {
  const [{ q: searchText, filter, sort }, setParams] = useRouteParams(paramsSchema);
  const visibleItems = useMemo(
    () => selectItems(items ?? [], { searchText, filter, sort }),
    [items, searchText, filter, sort],
  );
  const hasItems = Boolean(items?.length);

  const controls = (
    <>
      <Row gap={4}>
        <Column grow>
          <SearchField
            placeholder="Search your cards"
            value={searchText}
            onSearch={(q) => setParams({ q })}
          />
        </Column>
        <SortButton value={sort} onChange={(value) => setParams({ sort: value })} />
      </Row>
      <ChipGroup
        label="Filter"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={(value) => setParams({ filter: value })}
      />
    </>
  );
  const noMatches = (
    <EmptyState icon={SearchX} title="Nothing matches" message="Try fewer words, or another filter." />
  );

  return (
    <LegendList
      {...LIST_PROPS}
      data={visibleItems}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ItemRow item={item} showsGain={sort === 'gain'} onPress={onOpenItem} />}
      extraData={sort}
      recycleItems
      estimatedItemSize={77}

      ListHeaderComponent={
        <Column gap={4}>
          {header}
          {hasItems && controls}
        </Column>
      }
      ListEmptyComponent={hasItems ? noMatches : empty}
    />
  );
}
