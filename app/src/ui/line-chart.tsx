import { formatCents } from '@lca/contract/money';
import type { ValuePoint } from '@lca/contract/price-guide';
import { area, curveMonotoneX, line } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { createChartScale, findNearestPoint, type ChartScale } from './chart-scale';
import { formatDate } from './format';
import { Column, Row } from './layout';
import { Text } from './text';
import { colors, useIsWide } from './theme';

/** Dash patterns tell compared lines apart without relying on colour. */
const LINE_STYLES = [
  { color: colors.green },
  { color: colors.gold, dashes: '8 4' },
  { color: '#6CB6FF', dashes: '2 4' },
  { color: '#D2A8FF', dashes: '10 3 2 3' },
  { color: colors.text, dashes: '4 4' },
];
const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

interface Series {
  /** Shown in the legend. Leave it out for a chart of one line. */
  label?: string;
  /** Oldest first, ending today. */
  points: ValuePoint[];
}

interface StyledSeries extends Series {
  color: string;
  dashes?: string;
}

interface LineChartProps {
  /** Read by screen readers. */
  label: string;
  series: Series[];
  /** Individual sales, drawn as dots. */
  dots?: ValuePoint[];
}

/** Noon local time keeps the calendar day in every time zone. */
export function formatChartDate(date: string): string {
  return formatDate(`${date}T12:00:00`);
}

function styleSeries(series: Series, index: number): StyledSeries {
  const isLoss = (series.points.at(-1)?.valueCents ?? 0) < (series.points[0]?.valueCents ?? 0);
  const trendStyle = { color: isLoss ? colors.red : colors.green };
  return { ...series, ...((series.label ? LINE_STYLES[index] : undefined) ?? trendStyle) };
}

function findPointOn({ points }: Series, date: string): ValuePoint | undefined {
  return points.filter((point) => point.date <= date).at(-1);
}

function SeriesLine({
  series,
  scale,
  date,
}: {
  series: StyledSeries;
  scale: ChartScale;
  date: string;
}): ReactNode {
  const { points, color, dashes, label } = series;
  const baselineY = scale.getY({ date, valueCents: scale.minCents });
  const areaPath = area<ValuePoint>(scale.getX, baselineY, scale.getY).curve(curveMonotoneX)(points);
  const linePath = line<ValuePoint>(scale.getX, scale.getY).curve(curveMonotoneX)(points);
  const marker = findPointOn(series, date);
  return (
    <G>
      {!label && <Path d={areaPath ?? ''} fill={color} opacity={0.1} />}
      <Path d={linePath ?? ''} fill="none" stroke={color} strokeWidth={2} strokeDasharray={dashes} />
      {marker && <Circle cx={scale.getX(marker)} cy={scale.getY(marker)} r={4} fill={color} />}
    </G>
  );
}

function LegendItem({ series, date }: { series: StyledSeries; date: string }): ReactNode {
  const point = findPointOn(series, date);
  return (
    <Row gap={4}>
      <Svg width={20} height={4}>
        <Line x2={20} y1={2} y2={2} stroke={series.color} strokeWidth={2} strokeDasharray={series.dashes} />
      </Svg>
      <Text
        variant="caption"
        isNumeric
      >{`${series.label} ${point ? formatCents(point.valueCents) : '—'}`}</Text>
    </Row>
  );
}

/** Value over time. Dragging, hovering, the arrow keys or a screen reader's swipe reads out a day. */
export function LineChart({ label, series, dots = [] }: LineChartProps): ReactNode {
  const height = useIsWide() ? 220 : 140;
  const [width, setWidth] = useState(0);
  const [scrubbedPoint, setScrubbedPoint] = useState<ValuePoint>();
  const timeline = series.reduce<ValuePoint[]>(
    (longest, { points }) => (points.length > longest.length ? points : longest),
    [],
  );
  const shownPoint = scrubbedPoint ?? timeline.at(-1);
  if (!shownPoint) return null;

  const styledSeries = series.map(styleSeries);
  const labelledSeries = styledSeries.filter((item) => item.label);
  const scale = createChartScale([...series.flatMap(({ points }) => points), ...dots], width, height);
  const shownIndex = timeline.findIndex(({ date }) => date === shownPoint.date);
  const shownDate = formatChartDate(shownPoint.date);
  const readout =
    labelledSeries.length > 0 ? shownDate : `${shownDate} · ${formatCents(shownPoint.valueCents)}`;

  const scrubTo = (x: number): void => setScrubbedPoint(findNearestPoint(timeline, scale, x));
  const scrubToTouch = ({ nativeEvent }: GestureResponderEvent): void => scrubTo(nativeEvent.locationX);
  const stopScrubbing = (): void => setScrubbedPoint(undefined);
  function applyStep(actionOrKey: string): void {
    const step = STEPS[actionOrKey];
    if (step) setScrubbedPoint(timeline[shownIndex + step] ?? shownPoint);
  }

  return (
    <Column gap={4}>
      <Row justify="space-between">
        <Text variant="caption" color="muted" isNumeric>
          {formatCents(scale.maxCents)}
        </Text>
        {scrubbedPoint && (
          <Text variant="captionStrong" isNumeric>
            {readout}
          </Text>
        )}
      </Row>
      <View
        accessible
        focusable
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={timeline.length - 1}
        aria-valuenow={shownIndex}
        aria-valuetext={readout}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => applyStep(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => applyStep(nativeEvent.key)}
        onBlur={stopScrubbing}
        onStartShouldSetResponder={() => true}
        onResponderGrant={scrubToTouch}
        onResponderMove={scrubToTouch}
        onResponderRelease={stopScrubbing}
        onResponderTerminate={stopScrubbing}
        onPointerMove={({ nativeEvent }) => scrubTo(nativeEvent.offsetX)}
        onPointerLeave={stopScrubbing}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {dots.map((dot, index) => (
              <Circle
                key={index}
                cx={scale.getX(dot)}
                cy={scale.getY(dot)}
                r={2}
                fill={colors.muted}
                opacity={0.7}
              />
            ))}
            {scrubbedPoint && (
              <Line
                x1={scale.getX(shownPoint)}
                x2={scale.getX(shownPoint)}
                y2={height}
                stroke={colors.muted}
              />
            )}
            {styledSeries.map((item) => (
              <SeriesLine key={item.color} series={item} scale={scale} date={shownPoint.date} />
            ))}
          </Svg>
          <Text variant="caption" color="muted" isNumeric style={styles.minimum}>
            {formatCents(scale.minCents)}
          </Text>
        </View>
      </View>
      <Row justify="space-between">
        <Text variant="caption" color="muted">
          {formatChartDate(scale.firstDate)}
        </Text>
        <Text variant="caption" color="muted">
          Today
        </Text>
      </Row>
      <Row gap={12} wrap>
        {labelledSeries.map((item) => (
          <LegendItem key={item.label} series={item} date={shownPoint.date} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  // A touch's position is relative to its target, so the drawing must never be the target.
  drawing: { pointerEvents: 'none' },
  minimum: { position: 'absolute', right: 8, bottom: 4 },
});
