import { listingEndpoints } from '@lca/contract/listings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiPages } from '../../api/queries';
import { HorizontalScroller } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { NextPageButton } from '../../ui/next-page-button';
import { QueryView } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { ListingGridSkeleton, ListingTile } from './listing-tiles';

/** What a seller offers, newest first, or the offers of a card, cheapest first. */
export function ListingStrip(filter: { sellerId: string } | { cardId: string }): ReactNode {
  const query = useApiPages(listingEndpoints.listListings, {
    query: { ...filter, sort: 'cardId' in filter ? 'price' : 'newest', limit: 12 },
  });
  return (
    <Column gap={8}>
      <Heading>For sale now</Heading>
      <QueryView query={query} skeleton={<ListingGridSkeleton />}>
        {(listings) => (
          <HorizontalScroller>
            {listings.length === 0 && <Text color="muted">Nothing is listed right now.</Text>}
            {listings.map((listing) => (
              <View key={listing.id} style={styles.tile}>
                <ListingTile listing={listing} />
              </View>
            ))}
            <NextPageButton query={query} />
          </HorizontalScroller>
        )}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { width: 164, marginRight: 4 } });
