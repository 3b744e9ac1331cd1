import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { colors, RADIUS, TOUCH_TARGET, type ColorName } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'gold', foreground: 'page' },
  secondary: { background: 'line', foreground: 'text' },
  light: { background: 'text', foreground: 'page' },
  danger: { background: 'raised', foreground: 'red' },
  plain: { background: 'transparent', foreground: 'muted' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Use `primary` for the one main action of a screen. */
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** A pill, for rows and toolbars. */
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isBusy,
  disabled,
  grow,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
        { backgroundColor: colors[background] },
      ]}
    >
      <Row gap={8} justify="center">
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          Icon && <Icon size={18} color={colors[foreground]} />
        )}
        <Text
          variant={isCompact ? 'captionStrong' : 'label'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.icon, disabled && styles.disabled]}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS,
    justifyContent: 'center',
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 16, borderRadius: TOUCH_TARGET / 2 },
  grow: { flex: 1, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
