import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsWide } from '../ui/theme';
import { CollectionScreen } from '../screens/collection/collection-screen';
import { HomeScreen } from '../screens/home-screen';
import { MarketplaceScreen } from '../screens/marketplace/marketplace-screen';
import { ProfileScreen } from '../screens/profile-screen';
import { SellScreen } from '../screens/sell-screen';
import { AppEffects } from './app-effects';
import { TabBar } from './tab-bar';

export const Tabs = createBottomTabNavigator({
  backBehavior: 'fullHistory',
  tabBar: ({ state, navigation }) => (
    <TabBar
      selectedName={state.routes[state.index]?.name}
      // Without `merge`, the tab would lose its search and filters.
      onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
    />
  ),
  screens: {
    Home: { screen: HomeScreen, linking: '', options: { title: 'Live now' } },
    Marketplace: { screen: MarketplaceScreen, linking: 'marketplace', options: { title: 'Marketplace' } },
    Sell: { screen: SellScreen, linking: 'sell', options: { title: 'Sell' } },
    Collection: { screen: CollectionScreen, linking: 'collection', options: { title: 'Collection' } },
    Profile: { screen: ProfileScreen, linking: 'profile', options: { title: 'Profile' } },
  },
}).with(function ResponsiveTabs({ Navigator }) {
  return (
    <>
      <AppEffects />
      <Navigator screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }} />
    </>
  );
});
