import type { ListingSummary } from '@lca/contract/listings';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Photo, Thumbnail } from '../../ui/photo';
import { PhotoViewerButton } from '../../ui/photo-viewer';
import { colors, RADIUS, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Swipe between the photos, and tap one to zoom. */
export function ListingGallery({ listing: { photos, title } }: { listing: ListingSummary }): ReactNode {
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState(0);
  // Leaves room for the title and the price on a short phone.
  const phoneHeight = Math.min(320, useWindowDimensions().height * 0.38);
  const height = useIsWide() ? 560 : phoneHeight;
  return (
    <Column gap={8}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.pager}
      >
        {photos.map((url, index) => (
          <PhotoViewerButton key={index} urls={photos} name={title} initialIndex={index}>
            <Photo url={url} name={title} size="full" style={[styles.page, { width, height }]} />
          </PhotoViewerButton>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Row gap={8} wrap>
          {photos.map((url, index) => (
            <Touchable
              key={index}
              aria-label={`Show photo ${index + 1}`}
              onPress={() => pager.current?.scrollTo({ x: index * width })}
              style={[styles.thumbnail, index === visibleIndex && styles.visibleThumbnail]}
            >
              <Thumbnail url={url} name={title} />
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, borderRadius: RADIUS, backgroundColor: colors.raised },
  page: { padding: 12 },
  thumbnail: {
    padding: 2,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  visibleThumbnail: { borderColor: colors.text },
});
