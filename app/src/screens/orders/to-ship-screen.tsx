import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/states';

export function ToShipScreen({ route }: StaticScreenProps<{ showId?: string } | undefined>): ReactNode {
  return (
    <Screen key={route.params?.showId} title="To ship">
      <SkeletonRows />
    </Screen>
  );
}
