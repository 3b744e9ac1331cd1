import { createStaticNavigation, DarkTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useRuntime } from '../api/runtime';
import { NotFoundScreen } from '../screens/not-found-screen';
import { colors } from '../ui/theme';
import { accountRoutes } from './routes/accounts';
import { orderRoutes } from './routes/orders';
import { showBuyingRoutes } from './routes/show-buying';
import { showRoutes } from './routes/shows';
import { marketplaceRoutes } from './routes/marketplace';
import { priceGuideRoutes } from './routes/price-guide';
import { collectionRoutes } from './routes/collection';
import { socialRoutes } from './routes/social';
import { vipRoutes } from './routes/vip';
import { moderationRoutes } from './routes/moderation';
import { tradeRoutes } from './routes/trades';
import { ScreenLayout } from './screen-layout';
import { Tabs } from './tabs';

/** The tabs have their own side bar, and a show needs the width for its three panes. */
const FULL_WINDOW_ROUTES = ['Tabs', 'Show'];

const RootStack = createNativeStackNavigator({
  // A screen opened from a link has the tabs beneath it, so Back stays in the app.
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  screenLayout: ({ route, options, children }) => (
    <ScreenLayout
      hasSideBar={!FULL_WINDOW_ROUTES.includes(route.name) && options.presentation !== 'transparentModal'}
    >
      {children}
    </ScreenLayout>
  ),
  screens: {
    Tabs,
    ...accountRoutes,
    ...orderRoutes,
    ...showRoutes,
    ...showBuyingRoutes,
    ...marketplaceRoutes,
    ...priceGuideRoutes,
    ...collectionRoutes,
    ...socialRoutes,
    ...vipRoutes,
    ...moderationRoutes,
    ...tradeRoutes,
    NotFound: { screen: NotFoundScreen, linking: '*', options: { title: 'Not found' } },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The library's way to type `useNavigation`.
  interface RootNavigator extends RootStackType {}
}

const StaticNavigation = createStaticNavigation(RootStack);
const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.panel, primary: colors.gold },
};

function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · Live Card Auction` : 'Live Card Auction';
}

export function Navigation(): ReactNode {
  const { serverUrl } = useRuntime().device;
  const linking = useMemo(
    () => ({
      enabled: true,
      prefixes: ['livecardauction://', serverUrl],
      config: { initialRouteName: 'Tabs' },
    }),
    [serverUrl],
  );
  return (
    <StaticNavigation theme={THEME} linking={linking} documentTitle={{ formatter: formatDocumentTitle }} />
  );
}
