import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from './chips';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { Field, inputStyles, type FieldProps } from './text-field';
import { colors } from './theme';
import { Touchable } from './touchable';

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <Column role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={styles.row}
          >
            <Text grow>{option.label}</Text>
            {option.value === value && <Check size={20} color={colors.gold} />}
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}

/** A single choice from a list that is too long for chips. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? 'Choose';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, styles.row]}
      >
        <Text grow numberOfLines={1}>
          {selectedLabel}
        </Text>
        <ChevronDown size={18} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
