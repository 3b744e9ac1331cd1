import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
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
        textVariants[variant],
        { color: colors[color], textAlign: align },
        isNumeric && { fontVariant: ['tabular-nums'] },
        grow && { flex: 1 },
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
