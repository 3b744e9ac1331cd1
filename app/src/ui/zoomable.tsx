import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const MAX_SCALE = 6;
const TAP_SCALE = 2.5;
const TAP_SLOP = 6;

interface Transform {
  scale: number;
  x: number;
  y: number;
}

/** The midpoint of the touches, relative to the view's centre, and the distance between two of them. */
interface TouchSample {
  x: number;
  y: number;
  distance: number;
}

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };
const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Fills the window. Tap or pinch to zoom, and drag to pan. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [transform, setTransform] = useState(IDENTITY);
  const gesture = useRef({ lastSample: { x: 0, y: 0, distance: 0 }, travel: 0 });

  function readSample({ nativeEvent }: GestureResponderEvent): TouchSample {
    const [first = nativeEvent, second = first] = nativeEvent.touches;
    return {
      x: (first.pageX + second.pageX - width) / 2,
      y: (first.pageY + second.pageY - height) / 2,
      distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    };
  }

  /** Scales by `factor`, keeping the point that was under `from` under `to`. */
  function applyGesture(from: TouchSample, to: TouchSample, factor: number): void {
    setTransform((current) => {
      const scale = clamp(current.scale * factor, 1, MAX_SCALE);
      const [maxX, maxY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
      const ratio = scale / current.scale;
      return {
        scale,
        x: clamp(to.x - (from.x - current.x) * ratio, -maxX, maxX),
        y: clamp(to.y - (from.y - current.y) * ratio, -maxY, maxY),
      };
    });
  }

  function handleMove(event: GestureResponderEvent): void {
    const { lastSample, travel } = gesture.current;
    const sample = readSample(event);
    gesture.current = {
      lastSample: sample,
      travel: travel + sample.distance + Math.hypot(sample.x - lastSample.x, sample.y - lastSample.y),
    };
    const isPinch = sample.distance > 0;
    // The midpoint jumps when a finger is added or lifted, so that sample is skipped.
    if (isPinch === lastSample.distance > 0)
      applyGesture(lastSample, sample, isPinch ? sample.distance / lastSample.distance : 1);
  }

  function handleRelease(): void {
    const { lastSample, travel } = gesture.current;
    if (travel < TAP_SLOP) applyGesture(lastSample, lastSample, transform.scale > 1 ? 0 : TAP_SCALE);
  }

  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        gesture.current = { lastSample: readSample(event), travel: 0 };
      }}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
    >
      <View
        style={[
          styles.content,
          {
            transform: [{ translateX: transform.x }, { translateY: transform.y }, { scale: transform.scale }],
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
