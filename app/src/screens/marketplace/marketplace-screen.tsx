import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function MarketplaceScreen(): ReactNode {
  return (
    <Screen isTab title="Marketplace">
      {null}
    </Screen>
  );
}
