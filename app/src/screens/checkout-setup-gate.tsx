import { isCheckoutSetupComplete } from '@lca/contract/checkout-setup';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { Fragment, type ReactNode } from 'react';
import { useCheckoutSetup } from '../features/checkout-setup/use-checkout-setup';
import { AddressAndCardRows } from '../features/listings/checkout-summary';
import { Column } from '../ui/layout';
import { EmptyState, QueryView, SkeletonRows } from '../ui/states';

interface CheckoutSetupGateProps {
  /** What is being bought. */
  itemRow: ReactNode;
  /** The quote and its button. */
  children: ReactNode;
}

/** Shows the buyer's address and card above `children`, or asks for them first. */
export function CheckoutSetupGate({ itemRow, children }: CheckoutSetupGateProps): ReactNode {
  const navigation = useNavigation();
  const setupAction = {
    label: 'Add shipping and payment',
    onPress: () => navigation.navigate('CheckoutSetup'),
  };
  return (
    <QueryView query={useCheckoutSetup()} skeleton={<SkeletonRows count={2} />}>
      {(setup) =>
        isCheckoutSetupComplete(setup) ? (
          <>
            <Column>
              {itemRow}
              <AddressAndCardRows setup={setup} />
            </Column>
            {/* A new address needs a new quote. */}
            <Fragment key={JSON.stringify(setup.address)}>{children}</Fragment>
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
