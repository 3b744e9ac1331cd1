import type { PublicUser } from '@lca/contract/accounts';
import type { FollowSide, Profile } from '@lca/contract/social';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { formatCompactCount, formatDate, formatRating } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function ProfileHeader({ user, avatar }: { user: PublicUser; avatar: ReactNode }): ReactNode {
  return (
    <Row gap={16}>
      {avatar}
      <Column grow gap={2}>
        <Row wrap style={styles.name}>
          <Text variant="heading" role="heading" numberOfLines={1} style={styles.handle}>
            {user.handle}
          </Text>
          {user.vip && <Badge label="VIP" color="gold" />}
        </Row>
        <Text variant="caption" color="muted">
          {formatRating(user)} · Joined {formatDate(user.createdAt)}
        </Text>
      </Column>
    </Row>
  );
}

function FollowCount({
  handle,
  side,
  count,
}: {
  handle: string;
  side: FollowSide;
  count: number;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable style={styles.count} onPress={() => navigation.navigate('Follows', { handle, side })}>
      <Text color="muted">
        <Text variant="label">{formatCompactCount(count)}</Text>{' '}
        {side === 'followers' && count === 1 ? 'follower' : side}
      </Text>
    </Touchable>
  );
}

export function FollowCounts({ profile }: { profile: Profile }): ReactNode {
  return (
    <Row gap={16}>
      <FollowCount handle={profile.handle} side="followers" count={profile.followerCount} />
      <FollowCount handle={profile.handle} side="following" count={profile.followingCount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { columnGap: 8 },
  handle: { flexShrink: 1 },
  count: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
