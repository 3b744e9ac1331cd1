import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { useIsPresented } from './modal-layer';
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

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare input. Give it an `aria-label`. */
export function Input({ ref, style, autoFocus, onBlur, ...props }: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current);

  // TextInput's own `autoFocus` acts at mount, when a sheet is still opening.
  const shouldFocus = useIsPresented() && autoFocus;
  useEffect(() => {
    if (shouldFocus) input.current?.focus();
  }, [shouldFocus]);

  return (
    <TextInput
      ref={input}
      placeholderTextColor={colors.muted}
      keyboardAppearance="dark"
      {...props}
      {...(props.inputMode === 'decimal' && DECIMAL_KEYPAD_PROPS)}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[inputStyles.box, inputStyles.text, isFocused && inputStyles.focused, style]}
    />
  );
}

export type TextFieldProps = FieldProps & InputProps;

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
