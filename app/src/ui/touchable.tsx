import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { recordTapPosition } from './double-tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped: it has a role, and dims while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    recordTapPosition(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
    />
  );
}
