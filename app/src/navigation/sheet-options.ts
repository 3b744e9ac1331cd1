import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For a route whose screen is a `SheetScreen`: the screen beneath stays visible, and its video keeps playing. */
export function createSheetOptions(title: string): NativeStackNavigationOptions {
  return {
    title,
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  };
}
