import {
  listingDetailsSchema,
  listingEndpoints,
  priceBoundSchema,
  type ListingSummary,
} from '@lca/contract/listings';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import * as z from 'zod';
import { useApiPages } from '../../api/queries';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import {
  countFilters,
  FilterButton,
  NO_FILTERS,
  SORT_OPTIONS,
  SortButton,
} from '../../features/listings/browse-controls';
import { ListingGridSkeleton, ListingTile } from '../../features/listings/listing-tiles';
import { IconButton } from '../../ui/button';
import { CategoryFilter } from '../../ui/category-filter';
import { Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField, searchParamSchema } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { categoryParamSchema, useRouteParams } from '../../ui/use-route-params';

const paramsSchema = z.object({
  q: searchParamSchema,
  category: categoryParamSchema,
  sort: z.enum(SORT_OPTIONS.map(({ value }) => value)).catch('newest'),
  format: listingDetailsSchema.shape.format.optional().catch(undefined),
  minPrice: priceBoundSchema.optional().catch(undefined),
  maxPrice: priceBoundSchema.optional().catch(undefined),
  exclusive: z.union([z.boolean(), z.stringbool()]).optional().catch(undefined),
});

function renderTile(listing: ListingSummary): ReactElement {
  return <ListingTile listing={listing} />;
}

export function MarketplaceScreen(): ReactNode {
  const navigation = useNavigation();
  const [params, setParams] = useRouteParams(paramsSchema);
  const query = useApiPages(listingEndpoints.listListings, { query: params });
  useRefetchOnFocus(query.refetch);
  const isNarrowed = params.q !== '' || params.category !== undefined || countFilters(params) > 0;
  const showAllListings = (): void => setParams({ ...NO_FILTERS, q: '', category: undefined });

  return (
    <Screen
      isTab
      holdsList
      isFullWidth
      title="Marketplace"
      actions={
        <>
          <SortButton value={params.sort} onChange={(sort) => setParams({ sort })} />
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
              <SearchField
                placeholder="Player, set or item"
                value={params.q}
                onSearch={(q) => setParams({ q })}
              />
            </Column>
            <FilterButton value={params} onChange={setParams} />
            <IconButton
              icon={BookOpen}
              label="Price guide"
              onPress={() => navigation.navigate('PriceGuide')}
            />
          </Row>
          <CategoryFilter value={params.category} onChange={(category) => setParams({ category })} />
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
              action={{ label: 'Show all listings', onPress: showAllListings }}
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
