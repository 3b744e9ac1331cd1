import type { PublicBid } from '@lca/contract/bid-history';
import { listingEndpoints, type ListingSummary } from '@lca/contract/listings';
import { formatCents } from '@lca/contract/money';
import { useEffect, type ReactNode } from 'react';
import { invalidateEndpoints, useApiPages } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { Button } from '../../ui/button';
import { formatDay } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryView, SkeletonRows } from '../../ui/states';
import { Heading, Text } from '../../ui/text';

function BidRow({ bid }: { bid: PublicBid }): ReactNode {
  const time = `${formatDay(bid.createdAt)} ${new Date(bid.createdAt).toLocaleTimeString('en-US')}`;
  return (
    <ListRow
      title={bid.bidderHandle}
      subtitle={[time, bid.isAutomatic && 'Automatic', bid.isVoid && 'Void'].filter(Boolean).join(' · ')}
      trailing={
        <Text variant="label" color={bid.isVoid ? 'muted' : 'text'} isNumeric>
          {formatCents(bid.amountCents)}
        </Text>
      }
    />
  );
}

export function BidHistory({ listing: { id, version } }: { listing: ListingSummary }): ReactNode {
  const { queryClient } = useRuntime();
  const query = useApiPages(listingEndpoints.listBids, { params: { id }, query: { limit: 10 } });
  useEffect(() => void invalidateEndpoints(queryClient, [listingEndpoints.listBids]), [queryClient, version]);
  return (
    <Column gap={4}>
      <Heading>Bid history</Heading>
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {(bids) =>
          bids.length === 0 ? (
            <Text color="muted">Nobody has bid.</Text>
          ) : (
            bids.map((bid) => <BidRow key={bid.id} bid={bid} />)
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button variant="plain" label="Show earlier bids" onPress={() => void query.fetchNextPage()} />
      )}
    </Column>
  );
}
