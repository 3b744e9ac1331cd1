import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { IconButton } from './button';
import { Input } from './text-field';
import { colors, TOUCH_TARGET } from './theme';

const DEBOUNCE_MS = 200;
const MAX_SEARCH_LENGTH = 100;

export const searchParamSchema = z.string().trim().max(MAX_SEARCH_LENGTH).catch('');

interface SearchFieldProps {
  /** Also read by screen readers. */
  placeholder: string;
  /** The text being searched for. A value that the user did not type, as after Back, replaces the typed text. */
  value: string;
  autoFocus?: boolean;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchField({ placeholder, value, autoFocus, onSearch }: SearchFieldProps): ReactNode {
  const [text, setText] = useState(value);
  const reportedValue = useRef(value);
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (value === reportedValue.current) return;
    reportedValue.current = value;
    setText(value);
  }, [value]);

  const typedValue = text.trim();
  useEffect(() => {
    if (typedValue === reportedValue.current) return;
    const timer = setTimeout(() => {
      reportedValue.current = typedValue;
      reportSearch(typedValue);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedValue]);

  return (
    <View style={styles.container}>
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Search size={18} color={colors.muted} />
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <IconButton icon={X} label="Clear search" color="muted" onPress={() => setText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.panel,
  },
  icon: { position: 'absolute', left: 16, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
