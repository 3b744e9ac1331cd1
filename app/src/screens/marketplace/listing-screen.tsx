import type { Listing } from '@lca/contract/listings';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { BidHistory } from '../../features/listings/bid-history';
import { CheckoutButton, WatchButton } from '../../features/listings/buyer-actions';
import { ListingHeadline, SellerRow } from '../../features/listings/listing-details';
import { ListingGallery } from '../../features/listings/listing-gallery';
import { SellerActions } from '../../features/listings/seller-actions';
import { useLiveListing } from '../../features/listings/use-listings';
import { GuideValue } from '../../features/price-guide/guide-value';
import { Button, IconButton } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { ReportButton } from '../../ui/report-button';
import { Screen } from '../../ui/screen';
import { QueryView, Skeleton, SkeletonRows } from '../../ui/states';
import { useIsWide } from '../../ui/theme';
import { useScreenTitle } from '../../ui/use-screen-title';
import { useShareLink } from '../../ui/use-share-link';

function HeaderActions({ listing }: { listing: Listing }): ReactNode {
  const shareListing = useShareLink(listing.title, `/listings/${listing.id}`);
  const isSeller = useUser()?.id === listing.sellerId;
  return (
    <>
      <IconButton icon={Share} label="Share this listing" onPress={shareListing} />
      {!isSeller && <ReportButton targetType="listing" targetId={listing.id} />}
    </>
  );
}

function ListingActions({ listing }: { listing: Listing }): ReactNode {
  if (useUser()?.id === listing.sellerId) return <SellerActions listing={listing} />;
  return (
    <Row gap={8} align="stretch">
      {(listing.status === 'active' || listing.isWatched) && <WatchButton listing={listing} />}
      <CheckoutButton listing={listing} />
    </Row>
  );
}

function GuidePanel({ cardId, grade }: { cardId: string; grade: string | null }): ReactNode {
  const navigation = useNavigation();
  return (
    <Panel padding={12}>
      <Row gap={8}>
        <Column grow>
          <GuideValue cardId={cardId} grade={grade} />
        </Column>
        <Button
          isCompact
          variant="secondary"
          label="Price guide"
          onPress={() => navigation.navigate('Card', { cardId, grade: grade ?? 'Ungraded' })}
        />
      </Row>
    </Panel>
  );
}

function ListingContent({ listing }: { listing: Listing }): ReactNode {
  const isWide = useIsWide();
  return (
    <Column gap={isWide ? 32 : 16} style={{ flexDirection: isWide ? 'row' : 'column' }}>
      <Column grow={isWide}>
        <ListingGallery listing={listing} />
      </Column>
      <Column grow={isWide} gap={16}>
        <ListingHeadline listing={listing} />
        {isWide && <ListingActions listing={listing} />}
        {listing.cardId ? <GuidePanel cardId={listing.cardId} grade={listing.grade} /> : null}
        <SellerRow seller={listing.seller} />
        {listing.format === 'auction' && <BidHistory listing={listing} />}
      </Column>
    </Column>
  );
}

export function ListingScreen({ route }: StaticScreenProps<{ listingId: string }>): ReactNode {
  const query = useLiveListing(route.params.listingId);
  useScreenTitle(query.data?.title);
  const isWide = useIsWide();
  return (
    <Screen
      isFullWidth
      title=""
      actions={query.data && <HeaderActions listing={query.data} />}
      footer={query.data && !isWide && <ListingActions listing={query.data} />}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={320} />
            <SkeletonRows count={2} />
          </>
        }
      >
        {(listing) => <ListingContent listing={listing} />}
      </QueryView>
    </Screen>
  );
}
