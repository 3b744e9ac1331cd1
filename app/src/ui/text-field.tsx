import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { ErrorText, Text } from './text';
import { colors, fonts, RADIUS } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
}

/** A label above a control, with its hint or error below. */
export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={4} grow={grow}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Amounts are typed with a period, which iOS's decimal keypad lacks in a region that writes a decimal comma. */
const DECIMAL_KEYPAD_PROPS: TextInputProps =
  Platform.OS === 'ios' && !(0.5).toLocaleString().includes('.')
    ? { inputMode: undefined, keyboardType: 'numbers-and-punctuation' }
    : {};

/** The bare input. Give it an `aria-label`. */
export function Input({ style, onBlur, ...props }: TextInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance="dark"
      {...props}
      {...(props.inputMode === 'decimal' && DECIMAL_KEYPAD_PROPS)}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[inputStyles.box, inputStyles.text, style, isFocused && inputStyles.focused]}
    />
  );
}

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, grow, style, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Input aria-label={label} {...inputProps} style={[style, error ? inputStyles.invalid : null]} />
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  text: { color: colors.text, fontFamily: fonts.regular, fontSize: 16, minWidth: 0 },
  focused: { borderColor: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  invalid: { borderColor: colors.red },
});
