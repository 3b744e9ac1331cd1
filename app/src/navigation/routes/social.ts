import { BlockedUsersScreen } from '../../screens/social/blocked-users-screen';
import { FollowsScreen } from '../../screens/social/follows-screen';
import { UserScreen } from '../../screens/social/user-screen';

export const socialRoutes = {
  User: { screen: UserScreen, linking: 'users/:handle', options: { title: 'Profile' } },
  Follows: {
    screen: FollowsScreen,
    linking: 'users/:handle/:side(followers|following)',
    options: { title: 'People' },
  },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'blocked', options: { title: 'Blocked' } },
};
