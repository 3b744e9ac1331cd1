import { listingEndpoints, type ListingSummary } from '@lca/contract/listings';
import { useEffect, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { BidHistoryList } from '../../ui/bid-history';

export function BidHistory({ listing: { id, version } }: { listing: ListingSummary }): ReactNode {
  const query = useApiPages(listingEndpoints.listBids, { params: { id }, query: { limit: 10 } });
  const { refetch } = query;
  useEffect(() => void refetch(), [refetch, version]);
  return <BidHistoryList query={query} />;
}
