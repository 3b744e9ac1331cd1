import type { PublicUser } from '@lca/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatRating } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Avatar } from '../../ui/photo';

export const USER_ROW_HEIGHT = 61;

export function UserRow({ user, trailing }: { user: PublicUser; trailing: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar handle={user.handle} url={user.avatarUrl} size={40} />}
      title={user.handle}
      subtitle={user.ratingCount > 0 ? formatRating(user) : undefined}
      trailing={trailing}
      onPress={() => navigation.navigate('User', { handle: user.handle })}
    />
  );
}
