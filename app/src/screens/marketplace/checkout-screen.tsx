import { isCheckoutSetupComplete } from '@lca/contract/checkout-setup';
import { listingEndpoints, type Listing } from '@lca/contract/listings';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { useCheckoutSetup } from '../../features/checkout-setup/use-checkout-setup';
import { BidForm } from '../../features/listings/bid-form';
import { BuyNowForm } from '../../features/listings/buy-now-form';
import { AddressAndCardRows } from '../../features/listings/checkout-summary';
import { useLiveListing } from '../../features/listings/use-listings';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';
import { EmptyState, QueryView, SignInPrompt, SkeletonRows } from '../../ui/states';

const SKELETON = <SkeletonRows count={2} />;

/** The quote does not follow live edits: the total must not change under the buyer's finger. */
function QuotedForm({ listing }: { listing: Listing }): ReactNode {
  const goBack = useGoBack();
  const query = useApiQuery(listingEndpoints.getQuote, { params: { id: listing.id } });
  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(quote) =>
        listing.format === 'fixed' ? (
          <BuyNowForm listingId={listing.id} quote={quote} isQuoteLoading={query.isFetching} />
        ) : (
          <BidForm listing={listing} taxRate={quote.taxRate} onPlaced={goBack} />
        )
      }
    </QueryView>
  );
}

function OpenCheckout({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const setupAction = {
    label: 'Add shipping and payment',
    onPress: () => navigation.navigate('CheckoutSetup'),
  };
  return (
    <QueryView query={useCheckoutSetup()} skeleton={SKELETON}>
      {(setup) =>
        isCheckoutSetupComplete(setup) ? (
          <>
            <Column>
              <ListRow
                leading={<Thumbnail url={listing.photos[0] ?? null} name={listing.title} />}
                title={listing.title}
                subtitle={`Sold by ${listing.seller.handle}`}
              />
              <AddressAndCardRows setup={setup} />
            </Column>
            {/* A new address needs a new quote. */}
            <QuotedForm key={JSON.stringify(setup.address)} listing={listing} />
          </>
        ) : (
          <EmptyState
            icon={CreditCard}
            title="Add an address and a card"
            message="You'll see your total before anything is charged."
            action={setupAction}
          />
        )
      }
    </QueryView>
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
