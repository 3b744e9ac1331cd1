import { CATEGORY_LABELS } from '@lca/contract/categories';
import type { Listing } from '@lca/contract/listings';
import { formatCents } from '@lca/contract/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSecondsLeft } from '../../api/use-seconds-left';
import { Badge } from '../../ui/badge';
import { formatCount, formatDayAndTime, formatRating, joinFacts } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Avatar } from '../../ui/photo';
import { Heading, Text } from '../../ui/text';
import { CONDITION_LABELS, formatListingStatus } from './labels';
import { MyBidBadge } from './listing-tiles';

const URGENT_SEC = 60;

function PriceLine({ listing }: { listing: Listing }): ReactNode {
  const secondsLeft = useSecondsLeft(listing.endsAt);
  const isUrgent = listing.status === 'active' && secondsLeft > 0 && secondsLeft < URGENT_SEC;
  return (
    <Row wrap justify="space-between" align="baseline">
      <Text variant="display" isNumeric>
        {formatCents(listing.price)}
      </Text>
      <Text variant="label" color={isUrgent ? 'red' : 'muted'} isNumeric>
        {formatListingStatus(listing, secondsLeft)}
      </Text>
    </Row>
  );
}

export function ListingHeadline({ listing }: { listing: Listing }): ReactNode {
  const { title, grade, condition, category, exclusive, shippingCents, endsAt, status, watcherCount, myBid } =
    listing;
  const terms = [
    shippingCents === 0 ? 'Free shipping' : `+ ${formatCents(shippingCents)} shipping`,
    endsAt && status === 'active' && `Ends ${formatDayAndTime(endsAt)}`,
    watcherCount > 0 && formatCount(watcherCount, 'watcher'),
  ];
  return (
    <Column gap={8}>
      <Heading>{title}</Heading>
      <Row gap={8} wrap>
        {exclusive && <Badge label="Only sold here" color="gold" />}
        {grade ? <Badge label={grade} /> : null}
        <Badge label={`Condition: ${CONDITION_LABELS[condition]}`} />
        <Badge label={CATEGORY_LABELS[category]} />
      </Row>
      <Column>
        <PriceLine listing={listing} />
        <Text variant="caption" color="muted">
          {joinFacts(terms)}
        </Text>
      </Column>
      {myBid && (
        <Row gap={8} role="status" aria-live="polite">
          <MyBidBadge myBid={myBid} />
          <Text variant="caption" color="muted">{`Your maximum is ${formatCents(myBid.maxCents)}`}</Text>
        </Row>
      )}
    </Column>
  );
}

export function SellerRow({ seller }: Pick<Listing, 'seller'>): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar handle={seller.handle} url={seller.avatarUrl} />}
      title={seller.handle}
      subtitle={formatRating(seller)}
      onPress={() => navigation.navigate('User', { handle: seller.handle })}
    />
  );
}
