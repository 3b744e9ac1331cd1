import { getGridPhotoUrl } from '@lca/contract/photos';
import { memo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useRuntime } from '../api/runtime';
import { CardArt } from './card-art';
import { Text } from './text';
import { hashToHue } from './theme';

type PhotoSize = 'thumbnail' | 'grid' | 'full';

/** Uploaded photos are stored as paths on the server; catalogue images are absolute URLs. */
function usePhotoUri(url: string | null | undefined, size: PhotoSize): string | null {
  const { serverUrl } = useRuntime().device;
  if (!url?.startsWith('/')) return url ?? null;
  return serverUrl + (size === 'full' ? url : getGridPhotoUrl(url));
}

interface PhotoProps {
  url: string | null;
  /** Used for generated art when there is no photo, or when it fails to load. */
  name: string;
  size?: PhotoSize;
  style: StyleProp<ViewStyle>;
}

/** Fits the whole photo inside `style`'s box: a card's corners are never cropped. */
export function Photo({ url, name, size = 'grid', style }: PhotoProps): ReactNode {
  const uri = usePhotoUri(url, size);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={style} aria-hidden>
      {uri && uri !== failedUri ? (
        <Image source={{ uri }} resizeMode="contain" onError={() => setFailedUri(uri)} style={styles.image} />
      ) : (
        <CardArt name={name} isSmall={size === 'thumbnail'} />
      )}
    </View>
  );
}

/** The photo at the start of a list row. Memoized, because a lot's row re-renders with every bid. */
export const Thumbnail = memo(function Thumbnail({ url, name }: Pick<PhotoProps, 'url' | 'name'>): ReactNode {
  return <Photo url={url} name={name} size="thumbnail" style={styles.thumbnail} />;
});

export function Avatar({
  handle,
  url,
  size = 36,
}: {
  handle: string;
  url?: string | null;
  size?: number;
}): ReactNode {
  const uri = usePhotoUri(url, 'thumbnail');
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: `hsl(${hashToHue(handle)}, 45%, 30%)`,
  };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text
        variant="badge"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size }}
      >
        {handle.charAt(0).toUpperCase()}
      </Text>
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  thumbnail: { width: 44, height: 60 },
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
