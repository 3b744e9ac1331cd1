import { listingEndpoints, type Listing } from '@lca/contract/listings';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { useSecondsLeft } from '../../api/use-seconds-left';
import { Button } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { findClosedLabel } from './labels';

export function WatchButton({ listing: { id, isWatched } }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const { mutate, isPending } = useApiMutation(listingEndpoints.setWatched, {
    invalidates: [listingEndpoints.getListing, listingEndpoints.listWatchedListings],
    onError: showErrorToast,
  });
  return (
    <Button
      icon={Heart}
      variant={isWatched ? 'light' : 'secondary'}
      label={isWatched ? 'Watching' : 'Watch'}
      isBusy={isPending}
      disabled={!useIsOnline()}
      onPress={() =>
        user ? mutate({ params: { id }, body: { isWatched: !isWatched } }) : navigation.navigate('SignIn')
      }
    />
  );
}

function getCheckoutLabel({ format, myBid }: Listing): string {
  if (format === 'fixed') return 'Buy Now';
  return myBid?.status === 'winning' ? 'Raise maximum' : 'Place Bid';
}

export function CheckoutButton({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const offlineLabel = useIsOnline() ? null : 'Offline';
  const disabledLabel = findClosedLabel(listing, useSecondsLeft(listing.endsAt)) ?? offlineLabel;
  const { orderId } = listing;
  if (orderId)
    return <Button grow label="View your order" onPress={() => navigation.navigate('Order', { orderId })} />;
  return (
    <Button
      grow
      label={disabledLabel ?? getCheckoutLabel(listing)}
      disabled={disabledLabel !== null}
      onPress={() => navigation.navigate('Checkout', { listingId: listing.id })}
    />
  );
}
