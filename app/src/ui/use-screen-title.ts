import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Replaces the route's title once `title` has loaded. A browser shows it in tabs, history and bookmarks. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
