import { alertEndpoints } from '@lca/contract/alerts';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';

const MAX_BADGE_COUNT = 99;

export function InboxButton(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useApiQuery(alertEndpoints.getUnreadCount, {}).data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="white" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.live,
    pointerEvents: 'none',
  },
});
