import { ApiError, isTransientError } from '@lca/contract/errors';
import type { VipProductId } from '@lca/contract/vip';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useUser } from '../../api/runtime';
import type { Store, StorePlan } from '../../device/apple/types';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { QueryPlaceholder, Skeleton } from '../../ui/states';
import { ErrorText, Text } from '../../ui/text';
import { PlanPicker } from './plan-picker';
import { PLAN_LABELS } from './plans';
import { usePurchase, useRestore } from './use-purchases';

export function PurchaseFormSkeleton(): ReactNode {
  return (
    <Column gap={8} role="progressbar" aria-label="Loading">
      <Skeleton height={56} />
      <Skeleton height={56} />
      <Skeleton height={52} />
    </Column>
  );
}

async function loadPlans(store: Store): Promise<StorePlan[]> {
  const plans = await store.listPlans().catch(() => []);
  if (plans.length === 0) throw new Error("We couldn't load the prices from the App Store.");
  return plans;
}

function describeError(error: Error): string {
  if (isTransientError(error))
    return "Your purchase is safe, but we couldn't switch on VIP yet. Tap Restore to try again.";
  return error instanceof ApiError
    ? error.message
    : "The App Store couldn't complete that. Please try again.";
}

export function PurchaseForm({ store, onActivated }: { store: Store; onActivated: () => void }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const [selectedId, setSelectedId] = useState<VipProductId>('vip_yearly');
  const plansQuery = useQuery({ queryKey: ['store-plans'], queryFn: () => loadPlans(store) });
  const purchase = usePurchase(store, onActivated);
  const restore = useRestore(store, onActivated);

  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ productId }) => productId === selectedId) ?? plans[0];
  if (!plan) return <QueryPlaceholder query={plansQuery} skeleton={<PurchaseFormSkeleton />} />;
  const { productId, displayPrice } = plan;
  const error = purchase.error ?? restore.error;

  function startPurchase(): void {
    restore.reset();
    if (user) purchase.mutate({ productId, userId: user.id });
    else navigation.navigate('SignIn');
  }

  function startRestore(): void {
    purchase.reset();
    if (user) restore.mutate();
    else navigation.navigate('SignIn');
  }

  return (
    <Column gap={12}>
      <PlanPicker plans={plans} value={productId} onChange={setSelectedId} />
      <ErrorText message={error && describeError(error)} />
      <Button
        label={user ? 'Subscribe' : 'Sign in to subscribe'}
        isBusy={purchase.isPending}
        disabled={!isOnline || restore.isPending}
        onPress={startPurchase}
      />
      <Text variant="caption" color="muted" align="center">
        {displayPrice} is charged to your Apple ID now and every {PLAN_LABELS[productId].period}. It renews
        automatically unless you cancel in your App Store settings at least 24 hours before the period ends.
      </Text>
      <Button
        variant="secondary"
        label="Restore"
        isBusy={restore.isPending}
        disabled={!isOnline || purchase.isPending}
        onPress={startRestore}
      />
    </Column>
  );
}
