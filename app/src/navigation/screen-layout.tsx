import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ScreenErrorBoundary } from '../ui/error-boundary';
import { Column } from '../ui/layout';

/** Wraps every route. A screen stays visible beneath a sheet, where a browser's Tab key must not reach it. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const browserProps = Platform.select({ web: { inert: !isFocused } });
  return (
    <Column grow {...browserProps}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </Column>
  );
}
