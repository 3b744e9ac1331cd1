import { listingEndpoints, type ListingSummary } from '@lca/contract/listings';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { showErrorToast, showToast } from '../../ui/toast';
import { LISTING_QUERIES } from './use-listings';

interface ActionProps {
  listing: ListingSummary;
  isCompact?: boolean;
}

export function isEditable({ status, bidCount, isPaymentPending }: ListingSummary): boolean {
  return status === 'active' && bidCount === 0 && !isPaymentPending;
}

function EndButton({ listing, isCompact }: ActionProps): ReactNode {
  const confirm = useConfirm();
  const { mutate, isPending } = useApiMutation(listingEndpoints.endListing, {
    invalidates: LISTING_QUERIES,
    onError: showErrorToast,
  });
  function confirmEnd(): void {
    confirm({
      title: 'End this listing?',
      message: `${listing.title} leaves the Marketplace. You can relist it later.`,
      confirmLabel: 'End listing',
      isDestructive: true,
      onConfirm: () => mutate({ params: { id: listing.id } }),
    });
  }
  return (
    <Button
      isCompact={isCompact}
      variant="danger"
      label="End"
      isBusy={isPending}
      disabled={!useIsOnline()}
      onPress={confirmEnd}
    />
  );
}

function RelistButton({ listing, isCompact }: ActionProps): ReactNode {
  const navigation = useNavigation();
  const { mutate, isPending } = useApiMutation(listingEndpoints.relistListing, {
    invalidates: LISTING_QUERIES,
    onError: showErrorToast,
    onSuccess({ id }) {
      const onPress = (): void => navigation.dispatch(StackActions.push('Listing', { listingId: id }));
      showToast({ title: 'Your item is for sale again', color: 'green', action: { label: 'View', onPress } });
    },
  });
  return (
    <Button
      isCompact={isCompact}
      variant="secondary"
      label="Relist"
      isBusy={isPending}
      disabled={!useIsOnline()}
      onPress={() => mutate({ params: { id: listing.id } })}
    />
  );
}

/** Renders nothing when the listing can be neither ended nor relisted. */
export function EndOrRelistButton(props: ActionProps): ReactNode {
  const { listing } = props;
  if (isEditable(listing)) return <EndButton {...props} />;
  return listing.status === 'ended_unsold' && !listing.isRelisted && <RelistButton {...props} />;
}

export function SellerActions({ listing }: { listing: ListingSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap={8} align="stretch">
      {isEditable(listing) && (
        <Button
          variant="secondary"
          label="Edit"
          onPress={() => navigation.navigate('EditListing', { listingId: listing.id })}
        />
      )}
      <EndOrRelistButton listing={listing} />
      <Button
        grow
        label="List another like this"
        onPress={() =>
          navigation.dispatch(StackActions.replace('CreateListing', { likeListingId: listing.id }))
        }
      />
    </Row>
  );
}
