import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, RADIUS, type Spacing } from './theme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({ gap, padding, align, justify, grow, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap, padding, alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Panel({ gap = 12, padding = 16, style, ...props }: LayoutProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      padding={padding}
      style={[{ backgroundColor: colors.panel, borderRadius: RADIUS }, style]}
    />
  );
}
