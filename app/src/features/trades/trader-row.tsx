import type { PublicUser } from '@lca/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDate, formatRating } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Avatar } from '../../ui/photo';

export function TraderRow({ user }: { user: PublicUser }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar handle={user.handle} url={user.avatarUrl} size={44} />}
      title={user.handle}
      subtitle={`${formatRating(user)} · Joined ${formatDate(user.createdAt)}`}
      onPress={() => navigation.navigate('User', { handle: user.handle })}
    />
  );
}
