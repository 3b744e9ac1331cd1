import { accountEndpoints } from '@lca/contract/accounts';
import { ApiError } from '@lca/contract/errors';
import { SUBSCRIPTION_ENDED_CODE, vipEndpoints, type VipProductId } from '@lca/contract/vip';
import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime, useUser, type Runtime } from '../../api/runtime';
import type { Store, StoreTransaction } from '../../device/apple/types';
import { showToast } from '../../ui/toast';

/** Finishes `transaction` only once the server has stored it, so that a failure here never loses a purchase. */
async function submitTransaction(
  { api, queryClient }: Runtime,
  transaction: StoreTransaction,
): Promise<void> {
  const { signedTransaction } = transaction;
  try {
    await api.call(vipEndpoints.submitTransaction, { body: { signedTransaction } });
  } catch (error) {
    if (error instanceof ApiError && error.body.code === SUBSCRIPTION_ENDED_CODE)
      await finishTransaction(transaction);
    throw error;
  }
  await finishTransaction(transaction);
  await invalidateEndpoints(queryClient, [accountEndpoints.getMe, vipEndpoints.getVipStatus]);
}

/** A failure is ignored: either `useTransactionSync` finished it first, or the store delivers it again. */
function finishTransaction(transaction: StoreTransaction): Promise<void> {
  return transaction.finish().catch(() => undefined);
}

export function usePurchase(
  store: Store,
  onActivated: () => void,
): UseMutationResult<void, Error, { productId: VipProductId; userId: string }> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn({ productId, userId }) {
      const result = await store.purchasePlan(productId, userId);
      if (result === 'cancelled') return;
      if (result === 'pending') {
        showToast({
          title: 'Waiting for approval',
          detail: 'VIP starts as soon as the purchase is approved.',
        });
        return;
      }
      await submitTransaction(runtime, result);
      runtime.device.playHaptic('success');
      showToast({ title: 'Welcome to VIP', color: 'green' });
      onActivated();
    },
  });
}

export function useRestore(store: Store, onActivated: () => void): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      // Both plans are in one subscription group, so an Apple ID has at most one active transaction.
      const [transaction] = await store.restoreTransactions();
      if (!transaction) {
        showToast({ title: 'Nothing to restore', detail: 'This Apple ID has no active VIP subscription.' });
        return;
      }
      await submitTransaction(runtime, transaction);
      showToast({ title: 'VIP restored', color: 'green' });
      onActivated();
    },
  });
}

/** Submits renewals, approved purchases and any purchase that an earlier run or a lost connection left unfinished. */
export function useTransactionSync(): void {
  const runtime = useRuntime();
  const userId = useUser()?.id;

  useEffect(() => {
    const { store } = runtime.device.apple;
    if (!store || !userId) return;

    // After a failure the transaction stays unfinished, and the next start, foreground or reconnect retries it.
    const submitInBackground = (transaction: StoreTransaction): void =>
      void submitTransaction(runtime, transaction).catch(() => undefined);
    const submitUnfinished = (isActive: boolean): void => {
      if (!isActive) return;
      store.listUnfinishedTransactions().then(
        (transactions) => transactions.forEach(submitInBackground),
        () => undefined,
      );
    };

    const unsubscribers = [
      store.subscribeToTransactions(submitInBackground),
      runtime.device.subscribeToForeground(submitUnfinished),
      onlineManager.subscribe(submitUnfinished),
    ];
    submitUnfinished(true);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [runtime, userId]);
}
