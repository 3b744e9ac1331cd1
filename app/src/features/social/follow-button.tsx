import { socialEndpoints } from '@lca/contract/social';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { useRequestNotificationPermission } from '../../api/use-notification-permission';
import { Button } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { RELATION_ENDPOINTS, useBlockedUserIds, useFollowingIds } from './use-relations';

const MUTATION_OPTIONS = { invalidates: RELATION_ENDPOINTS, onError: showErrorToast };

/** Renders nothing for the signed-in user's own id, or for a blocked user. */
export function FollowButton({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const requestPermission = useRequestNotificationPermission();
  const isBlocked = useBlockedUserIds().has(userId);
  const isFollowSaved = useFollowingIds().has(userId);
  const follow = useApiMutation(socialEndpoints.followUser, MUTATION_OPTIONS);
  const unfollow = useApiMutation(socialEndpoints.unfollowUser, MUTATION_OPTIONS);
  if (user?.id === userId || isBlocked) return null;

  const isPending = follow.isPending || unfollow.isPending;
  const isFollowing = isPending ? follow.isPending : isFollowSaved;

  function toggleFollow(): void {
    if (isPending) return;
    if (!user) {
      navigation.navigate('SignIn');
    } else if (isFollowing) {
      unfollow.mutate({ params: { id: userId } });
    } else {
      follow.mutate({ params: { id: userId } });
      requestPermission();
    }
  }

  return (
    <Button
      isCompact
      variant={isFollowing ? 'secondary' : 'light'}
      label={isFollowing ? 'Following' : 'Follow'}
      disabled={!isOnline}
      onPress={toggleFollow}
    />
  );
}
