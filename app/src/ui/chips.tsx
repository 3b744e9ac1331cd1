import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { colors, EDGE, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

/** A longer title would push the other chips off a phone's screen. */
export const MAX_CHIP_TITLE_LENGTH = 20;

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text variant="captionStrong" color={isSelected ? 'page' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps onto more lines. By default the chips scroll sideways, out to the screen's edges. */
  wrap?: boolean;
}

/** A single choice. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return wrap ? chips : <HorizontalScroller>{chips}</HorizontalScroller>;
}

/** Scrolls sideways, out to the edges of a parent that has the standard padding. */
export function HorizontalScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 20,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.text },
  group: { columnGap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -EDGE },
  scrollerContent: { paddingHorizontal: EDGE, gap: 8 },
});
