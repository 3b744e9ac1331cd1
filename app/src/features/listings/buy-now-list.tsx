import { listingEndpoints, type ListingSummary } from '@lca/contract/listings';
import { formatCents } from '@lca/contract/money';
import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Thumbnail } from '../../ui/photo';
import { PhotoViewerButton } from '../../ui/photo-viewer';
import { EmptyState } from '../../ui/states';

function BuyNowRow({ listing }: { listing: ListingSummary }): ReactNode {
  const { id, title, photos, price, shippingCents, grade } = listing;
  const navigation = useNavigation();
  const shipping = shippingCents === 0 ? 'Free shipping' : `${formatCents(shippingCents)} shipping`;
  const label = `Buy ${formatCents(price)}`;
  return (
    <ListRow
      leading={
        <PhotoViewerButton urls={photos} name={title}>
          <Thumbnail url={photos[0] ?? null} name={title} />
        </PhotoViewerButton>
      }
      title={title}
      subtitle={grade ? `${grade} · ${shipping}` : shipping}
      trailing={
        <Button
          isCompact
          variant="light"
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          onPress={() => navigation.navigate('Checkout', { listingId: id })}
        />
      }
    />
  );
}

function renderRow(listing: ListingSummary): ReactElement {
  return <BuyNowRow listing={listing} />;
}

/** A seller's fixed-price listings. Each leads straight to Checkout. */
export function BuyNowList({ sellerId }: { sellerId: string }): ReactNode {
  const query = useApiPages(listingEndpoints.listListings, { query: { sellerId, format: 'fixed' } });
  useRefetchOnFocus(query.refetch);
  return (
    <PagedList
      query={query}
      renderItem={renderRow}
      estimatedItemSize={81}
      empty={
        <EmptyState
          icon={Store}
          title="Nothing to buy right now"
          message="The host's Buy Now listings appear here."
        />
      }
    />
  );
}
