import { ApiError } from '@lca/contract/errors';
import { SHARE_NOT_AVAILABLE } from '@lca/contract/sharing';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/states';
import { useOpenTab } from '../../ui/use-open-tab';

export function isNotAvailableError(error: Error | null): boolean {
  return error instanceof ApiError && error.body.code === SHARE_NOT_AVAILABLE;
}

export function NotAvailable(): ReactNode {
  const openTab = useOpenTab();
  const openMarketplace = (): void => openTab('Marketplace');
  return (
    <EmptyState
      icon={Lock}
      title="Not available."
      message="This collection isn't being shared. Ask its owner for a new link."
      action={{ label: 'Browse the marketplace', onPress: openMarketplace }}
    />
  );
}
