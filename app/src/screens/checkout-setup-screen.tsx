import { isCheckoutSetupComplete, type CheckoutSetup } from '@lca/contract/checkout-setup';
import { useEffect, useState, type ReactNode } from 'react';
import { useUser } from '../api/runtime';
import { CheckoutSetupSteps } from '../features/checkout-setup/checkout-setup-steps';
import { useCheckoutSetup } from '../features/checkout-setup/use-checkout-setup';
import { useGoBack } from '../ui/screen';
import { SheetScreen } from '../ui/sheet';
import { QueryView, SignInPrompt, SkeletonRows } from '../ui/states';

/** Someone who came to complete the setup returns to the lot or checkout as soon as it is complete. */
function SelfClosingSteps({ setup }: { setup: CheckoutSetup }): ReactNode {
  const goBack = useGoBack();
  const isComplete = isCheckoutSetupComplete(setup);
  const [wasComplete] = useState(isComplete);
  useEffect(() => {
    if (isComplete && !wasComplete) goBack();
  }, [isComplete, wasComplete, goBack]);
  return <CheckoutSetupSteps setup={setup} />;
}

export function CheckoutSetupScreen(): ReactNode {
  const user = useUser();
  const query = useCheckoutSetup();
  return (
    <SheetScreen title="Shipping and payment" onClose={useGoBack()}>
      {user ? (
        <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
          {(setup) => <SelfClosingSteps setup={setup} />}
        </QueryView>
      ) : (
        <SignInPrompt title="Sign in to save an address and a card." />
      )}
    </SheetScreen>
  );
}
