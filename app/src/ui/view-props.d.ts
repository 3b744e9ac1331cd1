import type { NativeSyntheticEvent } from 'react-native';

// React Native's View has this prop, but its default type definitions omit it.
declare module 'react-native' {
  interface ViewProps {
    onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
