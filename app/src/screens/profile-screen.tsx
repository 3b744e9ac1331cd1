import { socialEndpoints } from '@lca/contract/social';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gavel from 'lucide-react-native/icons/gavel';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useApiQuery } from '../api/queries';
import { useUser } from '../api/runtime';
import { useRefetchOnFocus } from '../api/use-refetch-on-focus';
import { useSignOut } from '../features/accounts/use-authentication';
import { AvatarButton } from '../features/social/avatar-button';
import { FollowCounts, ProfileHeader } from '../features/social/profile-header';
import { VipStatusRow } from '../features/vip/vip-status-row';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { SignInPrompt, Skeleton } from '../ui/states';
import { Text } from '../ui/text';
import { TOUCH_TARGET } from '../ui/theme';

function OwnFollowCounts({ handle }: { handle: string }): ReactNode {
  const {
    data: profile,
    isLoading,
    refetch,
  } = useApiQuery(socialEndpoints.getProfile, { params: { handle } });
  useRefetchOnFocus(refetch);
  if (profile) return <FollowCounts profile={profile} />;
  return isLoading && <Skeleton width={180} height={TOUCH_TARGET} />;
}

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const signOut = useSignOut();
  if (!user) {
    return (
      <Screen isTab title="Profile">
        <SignInPrompt title="Sign in to bid, sell and track your collection." leadsHome />
      </Screen>
    );
  }

  return (
    <Screen isTab title="Profile">
      <ProfileHeader user={user} avatar={<AvatarButton user={user} />} />
      <Column>
        <OwnFollowCounts handle={user.handle} />
        {user.email !== null && !user.emailConfirmed && (
          <ListRow
            icon={Mail}
            title="Confirm your email"
            subtitle="Keeps your account and saved card safe."
            onPress={() => navigation.navigate('ConfirmEmail')}
          />
        )}
        {user.role === 'moderator' && (
          <ListRow icon={Shield} title="Moderation" onPress={() => navigation.navigate('Moderation')} />
        )}
        <ListRow
          icon={Package}
          title="Purchases"
          onPress={() => navigation.navigate('Orders', { side: 'purchases' })}
        />
        <ListRow icon={Gavel} title="My bids" onPress={() => navigation.navigate('MyBids')} />
        <ListRow icon={Heart} title="Watch list" onPress={() => navigation.navigate('WatchList')} />
        <ListRow icon={ArrowLeftRight} title="Trades" onPress={() => navigation.navigate('Trades')} />
        <VipStatusRow />
        <ListRow
          icon={CreditCard}
          title="Shipping and payment"
          onPress={() => navigation.navigate('CheckoutSetup')}
        />
        <ListRow icon={Bell} title="Alert settings" onPress={() => navigation.navigate('AlertSettings')} />
        <ListRow
          icon={Store}
          title="Your public profile"
          onPress={() => navigation.navigate('User', { handle: user.handle })}
        />
        <ListRow icon={Ban} title="Blocked" onPress={() => navigation.navigate('BlockedUsers')} />
      </Column>
      <Button variant="secondary" label="Sign out" onPress={signOut} />
      <Button variant="plain" label="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
      <Text variant="caption" color="muted" align="center">
        {user.email}
      </Text>
    </Screen>
  );
}
