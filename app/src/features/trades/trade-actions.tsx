import {
  AUTOMATIC_COMPLETION_DAYS,
  canApplyTradeAction,
  tradeEndpoints,
  type Trade,
  type TradeAction,
} from '@lca/contract/trades';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { showErrorToast } from '../../ui/toast';
import { describeTradeTerms } from './trade-view';

interface ActionButton {
  action: TradeAction;
  label: string;
  variant: 'primary' | 'danger';
  question: string;
  confirmLabel: string;
  describeOutcome: (partnerHandle: string) => string;
}

const ACTION_BUTTONS: ActionButton[] = [
  {
    action: 'decline',
    label: 'Decline',
    variant: 'danger',
    question: 'Decline this offer?',
    confirmLabel: 'Decline offer',
    describeOutcome: (handle) => `${handle} will be told, and can send you another.`,
  },
  {
    action: 'accept',
    label: 'Accept',
    variant: 'primary',
    question: 'Accept this offer?',
    confirmLabel: 'Accept offer',
    describeOutcome: describeTradeTerms,
  },
  {
    action: 'withdraw',
    label: 'Withdraw offer',
    variant: 'danger',
    question: 'Withdraw this offer?',
    confirmLabel: 'Withdraw',
    describeOutcome: (handle) => `${handle} will no longer be able to accept it.`,
  },
  {
    action: 'cancel',
    label: 'Cancel trade',
    variant: 'danger',
    question: 'Cancel this trade?',
    confirmLabel: 'Cancel it',
    describeOutcome: (handle) =>
      `${handle} will be told. If their items are already on the way, send them back.`,
  },
  {
    action: 'confirmReceipt',
    label: 'Confirm receipt',
    variant: 'primary',
    question: 'Has everything arrived?',
    confirmLabel: 'It arrived',
    describeOutcome: () =>
      `The trade can't be cancelled after this. Both collections update once you have both confirmed, or after ${AUTOMATIC_COMPLETION_DAYS} days.`,
  },
];

function TradeActionButton({ trade, button }: { trade: Trade; button: ActionButton }): ReactNode {
  const { action, label, variant, question, confirmLabel, describeOutcome } = button;
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const mutation = useApiMutation(tradeEndpoints[action], {
    invalidates: [tradeEndpoints.getTrade, tradeEndpoints.listTrades],
    onError: showErrorToast,
  });

  function confirmAction(): void {
    confirm({
      title: question,
      message: describeOutcome(trade.partner.handle),
      confirmLabel,
      cancelLabel: 'Not now',
      isDestructive: variant === 'danger',
      onConfirm: () => mutation.mutate({ params: { id: trade.id } }),
    });
  }
  return (
    <Button
      grow
      label={label}
      variant={variant}
      isBusy={mutation.isPending}
      disabled={!isOnline}
      onPress={confirmAction}
    />
  );
}

/** A button for each action that the viewer may take now. Each asks first. */
export function TradeActions({ trade }: { trade: Trade }): ReactNode {
  return (
    <Row gap={8} align="stretch">
      {ACTION_BUTTONS.filter(({ action }) => canApplyTradeAction(trade, action)).map((button) => (
        <TradeActionButton key={button.action} trade={trade} button={button} />
      ))}
    </Row>
  );
}
