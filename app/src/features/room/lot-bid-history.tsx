import { showBuyingEndpoints } from '@lca/contract/show-buying';
import type { Lot } from '@lca/contract/shows';
import { useEffect, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { BidHistoryList } from '../../ui/bid-history';
import { useLiveLot } from './room-store';

export function LotBidHistory({ lot }: { lot: Lot }): ReactNode {
  const { id, version } = useLiveLot(lot);
  const query = useApiPages(showBuyingEndpoints.listLotBids, { params: { id }, query: {} });
  const { refetch } = query;
  // The history changes even after the close: a declined winner's bids become void.
  useEffect(() => void refetch(), [refetch, version]);
  return <BidHistoryList query={query} />;
}
