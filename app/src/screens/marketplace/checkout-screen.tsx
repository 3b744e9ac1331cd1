import { listingEndpoints, type Listing } from '@lca/contract/listings';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { BidForm } from '../../features/listings/bid-form';
import { BuyNowForm } from '../../features/listings/buy-now-form';
import { useLiveListing } from '../../features/listings/use-listings';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';
import { EmptyState, QueryView, SignInPrompt, SkeletonRows } from '../../ui/states';
import { CheckoutSetupGate } from '../checkout-setup-gate';

const SKELETON = <SkeletonRows count={2} />;

/** The quote does not follow live edits: the total must not change under the buyer's finger. */
function QuotedForm({ listing }: { listing: Listing }): ReactNode {
  const goBack = useGoBack();
  const { api } = useRuntime();
  const params = { id: listing.id };
  const query = useApiQuery(listingEndpoints.getQuote, { params });
  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(quote) =>
        listing.format === 'fixed' ? (
          <BuyNowForm
            quote={quote}
            isQuoteLoading={query.isFetching}
            sendPurchase={(body) => api.call(listingEndpoints.purchaseListing, { params, body })}
            invalidates={[listingEndpoints.getListing, listingEndpoints.getQuote]}
          />
        ) : (
          <BidForm listing={listing} taxRate={quote.taxRate} onPlaced={goBack} />
        )
      }
    </QueryView>
  );
}

function OpenCheckout({ listing }: { listing: Listing }): ReactNode {
  const itemRow = (
    <ListRow
      leading={<Thumbnail url={listing.photos[0] ?? null} name={listing.title} />}
      title={listing.title}
      subtitle={`Sold by ${listing.seller.handle}`}
    />
  );
  return (
    <CheckoutSetupGate itemRow={itemRow}>
      <QuotedForm listing={listing} />
    </CheckoutSetupGate>
  );
}

function Checkout({ listing, userId }: { listing: Listing; userId: string }): ReactNode {
  const navigation = useNavigation();
  const backAction = { label: 'Go back', onPress: useGoBack() };
  if (listing.sellerId === userId)
    return <EmptyState icon={Store} title="This is your own listing." action={backAction} />;
  if (listing.orderId) {
    const onPress = (): void =>
      navigation.dispatch(StackActions.replace('Order', { orderId: listing.orderId }));
    return (
      <EmptyState
        icon={Check}
        title="It's yours"
        message={`You bought ${listing.title}. We'll tell you when it ships.`}
        action={{ label: 'View your order', onPress }}
      />
    );
  }
  if (listing.status === 'active') return <OpenCheckout listing={listing} />;
  return (
    <EmptyState
      icon={Store}
      title={listing.status === 'sold' ? 'Sorry, this item is sold.' : 'This listing has ended.'}
      message="You were not charged."
      action={backAction}
    />
  );
}

export function CheckoutScreen({ route }: StaticScreenProps<{ listingId: string }>): ReactNode {
  const user = useUser();
  const query = useLiveListing(route.params.listingId);
  return (
    <SheetScreen title="Checkout" onClose={useGoBack()}>
      {user ? (
        <QueryView query={query} skeleton={SKELETON}>
          {(listing) => <Checkout listing={listing} userId={user.id} />}
        </QueryView>
      ) : (
        <SignInPrompt title="Sign in to buy or bid." />
      )}
    </SheetScreen>
  );
}
