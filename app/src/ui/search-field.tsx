import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Input } from './text-field';
import { colors, TOUCH_TARGET } from './theme';

const DEBOUNCE_MS = 200;

interface SearchFieldProps {
  /** Also read by screen readers. */
  placeholder: string;
  initialText?: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchField({ placeholder, initialText = '', onSearch }: SearchFieldProps): ReactNode {
  const [text, setText] = useState(initialText);
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => reportSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={styles.container}>
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        maxLength={100}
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
