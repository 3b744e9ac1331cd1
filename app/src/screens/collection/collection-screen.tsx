import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function CollectionScreen(): ReactNode {
  return (
    <Screen isTab title="Collection">
      {null}
    </Screen>
  );
}
