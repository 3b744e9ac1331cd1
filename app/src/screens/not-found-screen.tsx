import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Screen, useGoBack } from '../ui/screen';
import { EmptyState } from '../ui/states';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={CircleAlert}
        title="There's nothing at this address."
        action={{ label: 'Go back', onPress: useGoBack() }}
      />
    </Screen>
  );
}
