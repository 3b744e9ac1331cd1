import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { colors, TOUCH_TARGET, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface RoomShortcutProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** One of `RoomLayout`'s shortcuts: a captioned icon on a phone, and a pill on a wide screen. */
export function RoomShortcut(props: RoomShortcutProps): ReactNode {
  const { icon: Icon, label, accessibilityLabel, onPress } = props;
  if (useIsWide()) return <Button isCompact variant="secondary" {...props} />;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.shortcut}>
      <Icon size={20} color={colors.text} />
      <Text variant="badge" isNumeric maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
