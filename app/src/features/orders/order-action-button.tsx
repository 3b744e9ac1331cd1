import { formatCents } from '@lca/contract/money';
import { canApplyAction } from '@lca/contract/order-transitions';
import type { OrderDetail } from '@lca/contract/orders';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { useOrderMutation } from './use-orders';

function describeRefund({ totalCents, buyerHandle }: OrderDetail): string {
  const outcome =
    totalCents === 0 ? "won't get this prize" : `gets the whole ${formatCents(totalCents)} back`;
  return `${buyerHandle} ${outcome}. This can't be undone.`;
}

function describeDelivery({ parcel }: OrderDetail): string {
  const subject =
    parcel.orders.length > 1 ? `All ${parcel.orders.length} items in this parcel` : 'This order';
  return `${subject} will be marked as delivered.`;
}

const ACTION_BUTTONS = {
  deliver: {
    endpointName: 'confirmReceipt',
    label: 'Confirm receipt',
    variant: 'primary',
    question: 'Has it arrived?',
    confirmLabel: 'It arrived',
    describeOutcome: describeDelivery,
  },
  request_cancellation: {
    endpointName: 'requestCancellation',
    label: 'Ask to cancel',
    variant: 'danger',
    question: 'Ask the seller to cancel?',
    confirmLabel: 'Send request',
    describeOutcome: () => 'You can ask once. If the seller agrees, you get back everything you paid.',
  },
  accept_cancellation: {
    endpointName: 'acceptCancellation',
    label: 'Agree and refund',
    variant: 'danger',
    question: 'Cancel this order?',
    confirmLabel: 'Cancel order',
    describeOutcome: describeRefund,
  },
  decline_cancellation: {
    endpointName: 'declineCancellation',
    label: 'Decline',
    variant: 'secondary',
    question: 'Keep this order?',
    confirmLabel: 'Keep order',
    describeOutcome: () => 'The order stays paid, and you ship it as usual.',
  },
  refund: {
    endpointName: 'refundOrder',
    label: 'Refund order',
    variant: 'danger',
    question: 'Refund this order?',
    confirmLabel: 'Refund',
    describeOutcome: describeRefund,
  },
} as const;

/** Asks first, then applies `action`. Renders nothing unless the viewer may apply it now. */
export function OrderActionButton({
  order,
  action,
}: {
  order: OrderDetail;
  action: keyof typeof ACTION_BUTTONS;
}): ReactNode {
  const { endpointName, label, variant, question, confirmLabel, describeOutcome } = ACTION_BUTTONS[action];
  const mutation = useOrderMutation(endpointName);
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  if (!canApplyAction(order, action, order.viewer)) return null;

  function confirmAction(): void {
    confirm({
      title: question,
      message: describeOutcome(order),
      confirmLabel,
      cancelLabel: 'Not now',
      isDestructive: variant === 'danger',
      onConfirm: () => mutation.mutate({ params: { id: order.id } }),
    });
  }
  return (
    <Button
      label={label}
      variant={variant}
      isBusy={mutation.isPending}
      disabled={!isOnline}
      onPress={confirmAction}
    />
  );
}
