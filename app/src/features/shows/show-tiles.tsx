import type { ShowSummary } from '@lca/contract/shows';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { LiveBadge } from '../../ui/badge';
import { formatDayAndTime } from '../../ui/format';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Avatar, Photo } from '../../ui/photo';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { hashToHue, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TILE_ASPECT_RATIO = 0.79;

function ShowCover({
  show,
  size,
  style,
}: {
  show: ShowSummary;
  size: 'thumbnail' | 'grid';
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const hue = hashToHue(show.host.handle);
  return (
    <LinearGradient colors={[`hsl(${hue}, 32%, 22%)`, `hsl(${hue}, 30%, 11%)`]} style={style}>
      <Photo url={show.thumbnailUrl} name={show.title} size={size} style={styles.photo} />
    </LinearGradient>
  );
}

export function LiveShowTile({ show }: { show: ShowSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Show', { showId: show.id })} style={styles.tile}>
      <ShowCover show={show} size="grid" style={styles.cover} />
      <View style={styles.badge}>
        <LiveBadge viewerCount={show.viewerCount} />
      </View>
      <Text variant="label" numberOfLines={2}>
        {show.title}
      </Text>
      <Row gap={8}>
        <Avatar handle={show.host.handle} url={show.host.avatarUrl} size={20} />
        <Text grow variant="caption" color="muted" numberOfLines={1}>
          {show.host.handle}
        </Text>
      </Row>
    </Touchable>
  );
}

export function LiveShowSkeleton(): ReactNode {
  return (
    <Row gap={12} style={styles.skeleton}>
      <Skeleton flex={1} aspectRatio={TILE_ASPECT_RATIO} />
      <Skeleton flex={1} aspectRatio={TILE_ASPECT_RATIO} />
    </Row>
  );
}

export function ShowRow({ show, trailing }: { show: ShowSummary; trailing?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<ShowCover show={show} size="thumbnail" style={styles.smallCover} />}
      overline={show.status === 'live' ? 'Live now' : formatDayAndTime(show.scheduledAt)}
      title={show.title}
      subtitle={show.host.handle}
      trailing={trailing}
      onPress={() => navigation.navigate('Show', { showId: show.id })}
    />
  );
}

const styles = StyleSheet.create({
  tile: { gap: 4 },
  cover: {
    aspectRatio: TILE_ASPECT_RATIO,
    marginBottom: 4,
    paddingHorizontal: 16,
    paddingTop: 40,
    paddingBottom: 24,
    borderRadius: RADIUS,
  },
  smallCover: { width: 64, height: 72, padding: 8, borderRadius: RADIUS },
  photo: { flex: 1 },
  badge: { position: 'absolute', top: 8, left: 8 },
  skeleton: { maxWidth: 480 },
});
