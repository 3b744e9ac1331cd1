import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/states';

export function OrderScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  return (
    <Screen key={route.params.orderId} title="Order">
      <SkeletonRows />
    </Screen>
  );
}
