import {
  ACTION_TARGETS,
  type ActionInput,
  type ModerationTarget,
  type TargetAction,
} from '@lca/contract/moderation';
import { restoreAccount } from '../../features/accounts';
import { hideMessage } from '../../features/chat';
import { removeListing } from '../../features/listings';
import { addLogEntry, closeReport, closeReportsOnTarget, getTarget } from '../../features/moderation';
import { refundOrder, type OrderHooks } from '../../features/orders';
import type { Transaction } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { suspendUser } from './suspension';

const ACTION_HANDLERS: Record<
  TargetAction,
  (tx: Transaction, targetId: string, hooks: OrderHooks) => Promise<unknown>
> = {
  remove_listing: removeListing,
  hide_message: hideMessage,
  suspend_user: suspendUser,
  restore_user: restoreAccount,
  refund_order: (tx, orderId, hooks) => refundOrder(tx, hooks, orderId, 'moderator'),
  // The money was returned outside the app, so the log entry is the only record.
  resolve_refund: () => Promise.resolve(),
};

async function applyTargetAction(
  tx: Transaction,
  hooks: OrderHooks,
  action: TargetAction,
  targetId: string,
): Promise<ModerationTarget> {
  const { type, statuses } = ACTION_TARGETS[action];
  const target = await getTarget(tx, type, targetId);
  if (!statuses.includes(target.status))
    throw createConflictError(
      'wrong_status',
      `That can't be done: this ${type} is marked "${target.status}".`,
    );
  await ACTION_HANDLERS[action](tx, targetId, hooks);
  if (action !== 'restore_user') await closeReportsOnTarget(tx, target);
  return target;
}

/** The action and its log entry commit together. */
export async function applyModeratorAction(
  tx: Transaction,
  hooks: OrderHooks,
  moderatorId: string,
  input: ActionInput,
): Promise<void> {
  const { action, targetId } = input;
  if (action === 'suspend_user' && targetId === moderatorId)
    throw createConflictError('own_account', "You can't suspend yourself.");
  const target =
    action === 'dismiss_report'
      ? await closeReport(tx, targetId)
      : await applyTargetAction(tx, hooks, action, targetId);
  await addLogEntry(tx, moderatorId, input, target);
}
