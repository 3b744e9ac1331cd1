import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { colors, textVariants, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Tabular figures, for prices and clocks. */
  isNumeric?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      {...props}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && { textAlign: align },
        isNumeric && styles.numeric,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Heading({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="heading" role="heading">
      {children}
    </Text>
  );
}

/** Renders nothing without a message. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  return message ? (
    <Text variant="caption" color="red" role="alert">
      {message}
    </Text>
  ) : null;
}

// A browser compiles these to classes once, whereas it converts an inline style on every render.
const variantStyles = StyleSheet.create(textVariants);
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  // Without minWidth, a browser does not shrink the text below its longest word.
  grow: { flex: 1, minWidth: 0 },
});
