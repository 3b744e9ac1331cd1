import { formatCents } from '@lca/contract/money';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { RoomShortcut } from './room-shortcut';
import { useBuyerState } from './use-buyer-state';

/** Shows the night's total once there is one. */
export function MyWinsShortcut({ showId }: { showId: string }): ReactNode {
  const navigation = useNavigation();
  const totalCents = useBuyerState(showId)?.totalCents;
  const total = totalCents ? formatCents(totalCents) : undefined;
  return (
    <RoomShortcut
      icon={Trophy}
      label={total ?? 'My wins'}
      accessibilityLabel={total && `My wins, ${total}`}
      onPress={() => navigation.navigate('MyWins', { showId })}
    />
  );
}
