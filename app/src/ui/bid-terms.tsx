import type { ReactNode } from 'react';
import { Text } from './text';

export function BidTerms(): ReactNode {
  return (
    <Text variant="caption" color="muted">
      {
        "Bids are final. If you win, we charge your card for your bid plus shipping and tax. If the winner's payment fails, a runner-up can win at their own highest bid."
      }
    </Text>
  );
}
