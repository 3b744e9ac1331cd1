import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Option } from './chips';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { Field, inputStyles, type FieldProps } from './text-field';
import { colors, EDGE } from './theme';
import { Touchable } from './touchable';

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** More options than this do not fit a small phone. */
const MAX_SHORT_LIST_LENGTH = 10;

function OptionRow({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <Text grow>{label}</Text>
      {isSelected && <Check size={20} color={colors.gold} />}
    </Touchable>
  );
}

function OptionList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

/** Opens at the selected option, with a few of those before it in view. */
function LongOptionList<Value>(props: ChoiceProps<Value>): ReactNode {
  const { options, value } = props;
  const scrollView = useRef<ScrollView>(null);
  const firstVisibleIndex = Math.max(0, options.findIndex((option) => option.value === value) - 3);

  function scrollToSelection(_width: number, contentHeight: number): void {
    scrollView.current?.scrollTo({
      y: (contentHeight * firstVisibleIndex) / options.length,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={scrollToSelection}
      contentContainerStyle={styles.longList}
    >
      <OptionList {...props} />
    </ScrollView>
  );
}

export function OptionSheet<Value>({
  onChange,
  onClose,
  ...props
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const isLong = props.options.length > MAX_SHORT_LIST_LENGTH;
  const List = isLong ? LongOptionList : OptionList;

  function selectValue(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet holdsList={isLong} title={props.label} onClose={onClose}>
      <List {...props} onChange={selectValue} />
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
        style={[inputStyles.box, styles.row, fieldProps.error ? inputStyles.invalid : null]}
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
  longList: { paddingHorizontal: EDGE },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
