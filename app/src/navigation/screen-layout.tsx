import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ScreenErrorBoundary } from '../ui/error-boundary';
import { Column, Row } from '../ui/layout';
import { useIsWide } from '../ui/theme';
import { TabBar } from './tab-bar';

function SideBar(): ReactNode {
  const navigation = useNavigation();
  if (!useIsWide()) return null;
  return (
    <TabBar onSelect={(screen) => navigation.navigate('Tabs', { screen, merge: true }, { pop: true })} />
  );
}

interface ScreenLayoutProps {
  /** Repeats the tabs' side bar, which the screen covers, on a wide screen. */
  hasSideBar: boolean;
  children: ReactNode;
}

/** Wraps every route. A screen stays visible beneath a sheet, where a browser's Tab key must not reach it. */
export function ScreenLayout({ hasSideBar, children }: ScreenLayoutProps): ReactNode {
  const isFocused = useIsFocused();
  const browserProps = Platform.select({ web: { inert: !isFocused } });
  return (
    <Row grow align="stretch" {...browserProps}>
      {hasSideBar && <SideBar />}
      <Column grow>
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      </Column>
    </Row>
  );
}
