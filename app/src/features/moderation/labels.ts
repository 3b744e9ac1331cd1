import type { ModerationAction, ReportReason, TargetType } from '@lca/contract/moderation';

export const TARGET_NAMES: Record<TargetType, string> = {
  user: 'User',
  listing: 'Listing',
  message: 'Message',
  show: 'Show',
  order: 'Order',
  payment: 'Payment',
};

export const REASON_LABELS: Record<ReportReason, string> = {
  scam: 'Scam or fraud',
  counterfeit: 'Fake or altered item',
  harassment: 'Harassment',
  offensive: 'Hateful or explicit',
  spam: 'Spam',
  other: 'Something else',
};

export const ACTION_LABELS: Record<ModerationAction, { button: string; result: string; effect: string }> = {
  remove_listing: {
    button: 'Remove listing',
    result: 'Listing removed',
    effect: "The listing disappears, its open bids are void, and nobody is charged. This can't be undone.",
  },
  hide_message: {
    button: 'Hide message',
    result: 'Message hidden',
    effect: "The message disappears for everyone. This can't be undone.",
  },
  suspend_user: {
    button: 'Suspend account',
    result: 'Account suspended',
    effect:
      "They're signed out everywhere, their shows end and their listings are hidden. Open bids by them and to them are void.",
  },
  restore_user: {
    button: 'Restore account',
    result: 'Account restored',
    effect: "They can sign in again and their listings return. Ended shows and void bids don't.",
  },
  refund_order: {
    button: 'Refund order',
    result: 'Order refunded',
    effect: "The buyer gets the whole charge back, and the seller is told. This can't be undone.",
  },
  resolve_refund: {
    button: 'Mark as repaid',
    result: 'Declined refund repaid',
    effect: 'This moves no money. Repay the buyer through the payment processor first.',
  },
  dismiss_report: {
    button: 'Dismiss report',
    result: 'Report dismissed',
    effect: 'The report is closed and nothing else changes.',
  },
};
