import type { VipSubscription } from '@lca/contract/vip';
import type { ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { describeSubscription, PLAN_LABELS } from './plans';

export function SubscriptionPanel({ subscription }: { subscription: VipSubscription }): ReactNode {
  const { store } = useRuntime().device.apple;
  return (
    <Panel>
      <Heading>{PLAN_LABELS[subscription.productId].name} plan</Heading>
      <Text color={subscription.status === 'grace_period' ? 'red' : 'muted'}>
        {describeSubscription(subscription)}
      </Text>
      {store ? (
        <Button
          variant="secondary"
          label="Manage subscription"
          onPress={() => void store.openSubscriptionSettings()}
        />
      ) : (
        <Text color="muted">Change or cancel it in the App Store on your iPhone.</Text>
      )}
    </Panel>
  );
}
