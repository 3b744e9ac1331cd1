import { socialEndpoints, type FollowSide } from '@lca/contract/social';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { FollowButton } from '../../features/social/follow-button';
import { USER_ROW_HEIGHT, UserRow } from '../../features/social/user-row';
import { ChipGroup } from '../../ui/chips';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useOpenTab } from '../../ui/use-open-tab';

const SIDE_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;
const EMPTY_TITLES = { followers: 'No followers yet', following: 'Not following anyone yet' };

export function FollowsScreen({ route }: StaticScreenProps<{ handle: string; side: FollowSide }>): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { handle, side } = route.params;
  const query = useApiPages(socialEndpoints.listFollows, { params: { handle }, query: { side } });
  const tabs = (
    <ChipGroup
      label="People"
      options={SIDE_OPTIONS}
      value={side}
      onChange={(value) => navigation.navigate('Follows', { handle, side: value })}
    />
  );
  const browseAction = {
    label: 'Browse live shows',
    onPress: () => openTab('Home'),
  };

  return (
    <Screen holdsList title={handle} toolbar={tabs}>
      <PagedList
        query={query}
        renderItem={(user) => <UserRow user={user} trailing={<FollowButton userId={user.id} />} />}
        estimatedItemSize={USER_ROW_HEIGHT}
        empty={<EmptyState icon={Users} title={EMPTY_TITLES[side]} action={browseAction} />}
      />
    </Screen>
  );
}
