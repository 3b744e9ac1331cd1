import { Platform } from 'react-native';
import { EDGE } from './theme';

/** The props of a `LegendList` that fills a screen or sheet. In a browser, the list passes unknown props and styles to the DOM. */
export const LIST_PROPS = {
  ...Platform.select({ native: { keyboardShouldPersistTaps: 'handled' as const } }),
  style: { flex: 1 },
  contentContainerStyle: { paddingLeft: EDGE, paddingRight: EDGE, paddingBottom: EDGE },
};
