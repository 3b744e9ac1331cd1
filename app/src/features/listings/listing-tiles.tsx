import type { MyBid } from '@lca/contract/bid-history';
import type { ListingSummary } from '@lca/contract/listings';
import { formatCents } from '@lca/contract/money';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSecondsLeft } from '../../api/use-seconds-left';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Photo, Thumbnail } from '../../ui/photo';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { colors, RADIUS, textVariants, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatListingStatus, MY_BID_BADGES } from './labels';

const TILE_ASPECT_RATIO = 0.92;

/** Its own component, so that a countdown redraws only this line. */
function StatusText({ listing }: { listing: ListingSummary }): ReactNode {
  return (
    <Text variant="caption" color="muted" isNumeric>
      {formatListingStatus(listing, useSecondsLeft(listing.endsAt))}
    </Text>
  );
}

export function ListingTile({ listing }: { listing: ListingSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push('Listing', { listingId: listing.id }))}
      style={styles.tile}
    >
      <View style={styles.cover}>
        <Photo url={listing.photos[0] ?? null} name={listing.title} style={styles.photo} />
        {listing.grade ? (
          <View style={styles.gradeBadge}>
            <Badge label={listing.grade} background="page" />
          </View>
        ) : null}
      </View>
      <Text numberOfLines={2} style={styles.title}>
        {listing.title}
      </Text>
      <Row wrap justify="space-between" align="baseline" style={styles.priceLine}>
        <Text variant="heading" isNumeric>
          {formatCents(listing.price)}
        </Text>
        <StatusText listing={listing} />
      </Row>
      {listing.exclusive && (
        <View style={styles.exclusiveBadge}>
          <Badge label="Only sold here" color="gold" background="page" />
        </View>
      )}
    </Touchable>
  );
}

export function ListingGridSkeleton(): ReactNode {
  return (
    <Row gap={12} role="progressbar" aria-label="Loading">
      {Array.from({ length: useIsWide() ? 5 : 2 }, (_, index) => (
        <Column key={index} grow gap={8}>
          <Skeleton aspectRatio={TILE_ASPECT_RATIO} />
          <Skeleton height={14} />
          <Skeleton width="40%" height={18} />
        </Column>
      ))}
    </Row>
  );
}

export function MyBidBadge({ myBid }: { myBid: MyBid }): ReactNode {
  return <Badge {...MY_BID_BADGES[myBid.status]} />;
}

export function ListingRow({
  listing,
  ...rowProps
}: {
  listing: ListingSummary;
  value?: ReactNode;
  trailing?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const status = formatListingStatus(listing, useSecondsLeft(listing.endsAt));
  return (
    <ListRow
      leading={<Thumbnail url={listing.photos[0] ?? null} name={listing.title} />}
      title={listing.title}
      subtitle={`${formatCents(listing.price)} · ${status}`}
      {...rowProps}
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
    />
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2 },
  cover: {
    aspectRatio: TILE_ASPECT_RATIO,
    marginBottom: 6,
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.raised,
  },
  photo: { flex: 1 },
  title: { minHeight: 2 * textVariants.body.lineHeight },
  priceLine: { columnGap: 8 },
  exclusiveBadge: { position: 'absolute', top: 8, left: 8 },
  gradeBadge: { position: 'absolute', bottom: 8, left: 8 },
});
