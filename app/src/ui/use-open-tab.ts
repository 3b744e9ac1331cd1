import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every screen above the tabs, and selects one. */
export function useOpenTab(): (name: 'Home' | 'Marketplace' | 'Sell' | 'Collection') => void {
  const navigation = useNavigation();
  return (name) => navigation.navigate('Tabs', { screen: name }, { pop: true });
}
