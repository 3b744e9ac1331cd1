import type { PublicBid } from '@lca/contract/bid-history';
import { formatCents } from '@lca/contract/money';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { formatDay, formatPreciseTime, joinFacts } from './format';
import { Column } from './layout';
import { ListRow } from './list-row';
import { NextPageButton } from './next-page-button';
import { QueryView, SkeletonRows } from './states';
import { Heading, Text } from './text';

function BidRow({ bid }: { bid: PublicBid }): ReactNode {
  const time = `${formatDay(bid.createdAt)} ${formatPreciseTime(bid.createdAt)}`;
  return (
    <ListRow
      title={bid.bidderHandle}
      subtitle={joinFacts([time, bid.isAutomatic && 'Automatic', bid.isVoid && 'Void'])}
      value={
        <Text variant="label" color={bid.isVoid ? 'muted' : 'text'} isNumeric>
          {formatCents(bid.amountCents)}
        </Text>
      }
    />
  );
}

/** The public bids of a lot or a timed listing, with the server's times. */
export function BidHistoryList({ query }: { query: UseInfiniteQueryResult<PublicBid[]> }): ReactNode {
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
      <NextPageButton query={query} label="Show earlier bids" />
    </Column>
  );
}
