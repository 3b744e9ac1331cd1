import { CATEGORY_OPTIONS, type Category } from '@lca/contract/categories';
import { listingEndpoints, type ListingQuery, type ListingSummary } from '@lca/contract/listings';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import {
  countFilters,
  FilterButton,
  SortButton,
  type ListingFilters,
} from '../../features/listings/browse-controls';
import { ListingGridSkeleton, ListingTile } from '../../features/listings/listing-tiles';
import { useRefetchOnFocus } from '../../features/listings/use-listings';
import { IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';

const CATEGORY_FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...CATEGORY_OPTIONS];

function renderTile(listing: ListingSummary): ReactElement {
  return <ListingTile listing={listing} />;
}

function Marketplace({ onReset }: { onReset: () => void }): ReactNode {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category>();
  const [filters, setFilters] = useState<ListingFilters>({});
  const [sort, setSort] = useState<ListingQuery['sort']>('newest');
  const query = useApiPages(listingEndpoints.listListings, {
    query: { ...filters, q: searchText, category, sort },
  });
  useRefetchOnFocus(query.refetch);
  const isNarrowed = searchText !== '' || category !== undefined || countFilters(filters) > 0;

  return (
    <Screen
      isTab
      holdsList
      isFullWidth
      title="Marketplace"
      actions={
        <>
          <SortButton value={sort} onChange={setSort} />
          <IconButton
            icon={Heart}
            label="Watch list and bids"
            onPress={() => navigation.navigate('WatchList')}
          />
        </>
      }
      toolbar={
        <>
          <Row gap={4}>
            <Column grow>
              <SearchField placeholder="Player, set or item" onSearch={setSearchText} />
            </Column>
            <FilterButton value={filters} onChange={setFilters} />
            <IconButton
              icon={BookOpen}
              label="Price guide"
              onPress={() => navigation.navigate('PriceGuide')}
            />
          </Row>
          <ChipGroup
            label="Category"
            options={CATEGORY_FILTER_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={renderTile}
        estimatedItemSize={280}
        minColumnWidth={200}
        skeleton={<ListingGridSkeleton />}
        empty={
          isNarrowed ? (
            <EmptyState
              icon={Search}
              title="No listings match"
              message="Try fewer words or filters."
              action={{ label: 'Show all listings', onPress: onReset }}
            />
          ) : (
            <EmptyState
              icon={Store}
              title="Nothing is for sale yet"
              action={{ label: 'List an item', onPress: () => navigation.navigate('CreateListing') }}
            />
          )
        }
      />
    </Screen>
  );
}

export function MarketplaceScreen(): ReactNode {
  // A new key resets the search text, the filters and the sort together.
  const [resetCount, setResetCount] = useState(0);
  return <Marketplace key={resetCount} onReset={() => setResetCount(resetCount + 1)} />;
}
