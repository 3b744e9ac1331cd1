import { sharingEndpoints } from '@lca/contract/sharing';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { IconButton } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { ShareSheet } from './share-sheet';

/** Creates the collection's public link and shows it, or opens the paywall. */
export function ShareButton(): ReactNode {
  const navigation = useNavigation();
  const isVip = useUser()?.vip ?? false;
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const share = useApiQuery(sharingEndpoints.getShare, {}, { enabled: isVip }).data?.share;
  const activeShare = isVip && share?.active ? share : null;
  const startSharing = useApiMutation(sharingEndpoints.startSharing, {
    invalidates: [sharingEndpoints.getShare],
    onSuccess: () => setIsSheetOpen(true),
    onError: showErrorToast,
  });

  function shareCollection(): void {
    if (isVip) startSharing.mutate({ body: {} });
    else navigation.navigate('Paywall');
  }

  return (
    <>
      <IconButton
        icon={Share}
        label="Share"
        color={activeShare ? 'green' : 'text'}
        disabled={!isOnline || startSharing.isPending}
        onPress={shareCollection}
      />
      {isSheetOpen && activeShare && <ShareSheet share={activeShare} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
