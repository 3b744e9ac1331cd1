import { AlertSettingsScreen } from '../../screens/social/alert-settings-screen';
import { BlockedUsersScreen } from '../../screens/social/blocked-users-screen';
import { FollowsScreen } from '../../screens/social/follows-screen';
import { InboxScreen } from '../../screens/social/inbox-screen';
import { UserScreen } from '../../screens/social/user-screen';

export const socialRoutes = {
  User: { screen: UserScreen, linking: 'users/:handle', options: { title: 'Profile' } },
  Follows: {
    screen: FollowsScreen,
    linking: 'users/:handle/:side(followers|following)',
    options: { title: 'People' },
  },
  Inbox: { screen: InboxScreen, linking: 'alerts', options: { title: 'Alerts' } },
  AlertSettings: {
    screen: AlertSettingsScreen,
    linking: 'alerts/settings',
    options: { title: 'Alert settings' },
  },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'blocked', options: { title: 'Blocked' } },
};
