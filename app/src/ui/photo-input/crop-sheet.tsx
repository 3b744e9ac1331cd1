import { useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CropArea } from '../../device/photos/types';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { QueryView, Skeleton } from '../states';
import { Text } from '../text';
import { colors, EDGE, TOUCH_TARGET } from '../theme';
import { FULL_AREA, moveCorner, type Corner } from './crop-area';

const MAX_STAGE_WIDTH = 440;
const CORNERS: Corner[] = [
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
];
const KEY_STEP_FRACTION = 0.02;
const DELTAS_BY_KEY: Partial<Record<string, [deltaX: number, deltaY: number]>> = {
  ArrowLeft: [-KEY_STEP_FRACTION, 0],
  ArrowRight: [KEY_STEP_FRACTION, 0],
  ArrowUp: [0, -KEY_STEP_FRACTION],
  ArrowDown: [0, KEY_STEP_FRACTION],
};

interface CropStageProps {
  uri: string;
  aspectRatio: number;
  area: CropArea;
  onChange: (area: CropArea) => void;
}

function CropStage({ uri, aspectRatio, area, onChange }: CropStageProps): ReactNode {
  const window = useWindowDimensions();
  const width = Math.min(
    MAX_STAGE_WIDTH,
    window.width - 2 * EDGE - TOUCH_TARGET,
    (window.height / 2) * aspectRatio,
  );
  const height = width / aspectRatio;
  const dragStart = useRef({ area, pageX: 0, pageY: 0 });
  const maskWidths = {
    borderLeftWidth: area.left * width,
    borderTopWidth: area.top * height,
    borderRightWidth: (1 - area.right) * width,
    borderBottomWidth: (1 - area.bottom) * height,
  };

  return (
    <View style={[styles.stage, { width, height }]}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.mask, maskWidths]} />
      {CORNERS.map((corner) => (
        <View
          key={corner.yEdge + corner.xEdge}
          role="img"
          aria-label={`Crop handle, ${corner.yEdge} ${corner.xEdge}`}
          style={[styles.handle, { left: area[corner.xEdge] * width, top: area[corner.yEdge] * height }]}
          tabIndex={0}
          onKeyDown={(event) => {
            const deltas = DELTAS_BY_KEY[event.nativeEvent.key];
            if (!deltas) return;
            // Otherwise the key also scrolls the sheet.
            event.preventDefault();
            onChange(moveCorner(area, corner, ...deltas));
          }}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
            dragStart.current = { area, pageX, pageY };
          }}
          onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
            const start = dragStart.current;
            onChange(
              moveCorner(start.area, corner, (pageX - start.pageX) / width, (pageY - start.pageY) / height),
            );
          }}
        >
          <View style={styles.dot} />
        </View>
      ))}
    </View>
  );
}

interface CropSheetProps {
  uri: string;
  onCrop: (area: CropArea) => void;
  onClose: () => void;
}

/** Asks for the area to keep, on a platform that has no crop screen of its own. */
export function CropSheet({ uri, onCrop, onClose }: CropSheetProps): ReactNode {
  const [area, setArea] = useState(FULL_AREA);
  const sizeQuery = useQuery({
    queryKey: ['image-aspect-ratio', uri],
    queryFn: () =>
      new Promise<number>((resolve, reject) =>
        Image.getSize(
          uri,
          (width, height) => resolve(width / height),
          () => reject(new Error("We couldn't open that photo.")),
        ),
      ),
  });
  return (
    <Sheet
      title="Crop photo"
      onClose={onClose}
      footer={<Button label="Use this crop" onPress={() => onCrop(area)} />}
    >
      <QueryView query={sizeQuery} skeleton={<Skeleton height={320} />}>
        {(aspectRatio) => <CropStage uri={uri} aspectRatio={aspectRatio} area={area} onChange={setArea} />}
      </QueryView>
      <Text variant="caption" color="muted" align="center">
        Drag the handles, or move them with the arrow keys. Keep all four corners of the card in view.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', marginVertical: 12, userSelect: 'none' },
  mask: { borderColor: colors.scrim },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
});
