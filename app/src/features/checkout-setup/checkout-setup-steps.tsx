import { formatAddressLines, type CheckoutSetup } from '@lca/contract/checkout-setup';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ErrorText, Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';
import { AddressForm } from './address-form';
import { CardEntry } from './card-entry';
import { useCheckoutSetupMutation } from './use-checkout-setup';

type Step = 'address' | 'card';

const FIRST_SETUP_CAPTIONS: Record<Step, string> = {
  address: 'Step 1 of 2: where should we ship?',
  card: 'Step 2 of 2: add a card.',
};

function findMissingStep({ address, paymentMethod }: CheckoutSetup): Step | null {
  if (!address) return 'address';
  return paymentMethod?.declineReason === null ? null : 'card';
}

function SavedItemActions({ step, onChange }: { step: Step; onChange: (step: Step) => void }): ReactNode {
  const confirm = useConfirm();
  const { mutate } = useCheckoutSetupMutation(step === 'address' ? 'removeAddress' : 'removePaymentMethod');
  function confirmRemoval(): void {
    confirm({
      title: `Remove your ${step}?`,
      message: "You'll need to add one again before you bid or buy.",
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () => mutate({}, { onError: (error) => showErrorToast(error) }),
    });
  }
  return (
    <Row>
      <Button
        isCompact
        variant="secondary"
        label="Change"
        accessibilityLabel={`Change ${step}`}
        onPress={() => onChange(step)}
      />
      <IconButton icon={Trash} label={`Remove ${step}`} color="muted" onPress={confirmRemoval} />
    </Row>
  );
}

/** Shows what is saved, and the form for the first thing that is missing. */
export function CheckoutSetupSteps({ setup }: { setup: CheckoutSetup }): ReactNode {
  const { address, paymentMethod, cardFormUrl } = setup;
  const [editedStep, setEditedStep] = useState<Step | null>(null);
  const step = editedStep ?? findMissingStep(setup);
  const stopEditing = (): void => setEditedStep(null);

  return (
    <Column gap={12}>
      {step && !paymentMethod && <Text color="muted">{FIRST_SETUP_CAPTIONS[step]}</Text>}
      {address && step !== 'address' && (
        <ListRow
          icon={MapPin}
          title={address.name}
          subtitle={formatAddressLines(address).slice(1).join(', ')}
          trailing={<SavedItemActions step="address" onChange={setEditedStep} />}
        />
      )}
      {paymentMethod && step !== 'card' && (
        <ListRow
          icon={CreditCard}
          title={`${paymentMethod.brand} ending in ${paymentMethod.last4}`}
          trailing={<SavedItemActions step="card" onChange={setEditedStep} />}
        />
      )}
      <ErrorText
        message={
          paymentMethod?.declineReason && `${paymentMethod.declineReason} Save a card again to keep bidding.`
        }
      />
      {step === 'address' && <AddressForm address={address} onSaved={stopEditing} />}
      {step === 'card' && <CardEntry cardFormUrl={cardFormUrl} onSaved={stopEditing} />}
      {editedStep && <Button variant="plain" label="Cancel" onPress={stopEditing} />}
    </Column>
  );
}
