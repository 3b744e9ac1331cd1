import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { formatDate } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { colors } from '../../ui/theme';

export function VipStatusRow(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const expiresAt = user?.vip ? user.vipExpiresAt : null;
  return (
    <ListRow
      leading={<Crown size={22} color={colors.gold} />}
      title={expiresAt ? 'VIP member' : 'Get VIP'}
      subtitle={
        expiresAt
          ? `Active until ${formatDate(expiresAt)}`
          : 'Sharing, trades, longer charts and more alerts.'
      }
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
