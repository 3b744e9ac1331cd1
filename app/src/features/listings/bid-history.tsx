import { listingEndpoints, type ListingSummary } from '@lca/contract/listings';
import { useEffect, type ReactNode } from 'react';
import { invalidateEndpoints, useApiPages } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { BidHistoryList } from '../../ui/bid-history';

export function BidHistory({ listing: { id, version } }: { listing: ListingSummary }): ReactNode {
  const { queryClient } = useRuntime();
  const query = useApiPages(listingEndpoints.listBids, { params: { id }, query: { limit: 10 } });
  useEffect(() => void invalidateEndpoints(queryClient, [listingEndpoints.listBids]), [queryClient, version]);
  return <BidHistoryList query={query} />;
}
