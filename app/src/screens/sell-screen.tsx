import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Radio from 'lucide-react-native/icons/radio';
import Receipt from 'lucide-react-native/icons/receipt';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useUser } from '../api/runtime';
import { HostedShows } from '../features/shows/hosted-shows';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { SignInPrompt } from '../ui/states';

export function SellScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  if (!user)
    return (
      <Screen isTab title="Sell">
        <SignInPrompt title="Sign in to go live and list cards." />
      </Screen>
    );
  return (
    <Screen isTab title="Sell">
      <Button icon={Radio} label="Go live" onPress={() => navigation.navigate('GoLive')} />
      <Button
        variant="secondary"
        icon={Tag}
        label="List an item"
        onPress={() => navigation.navigate('CreateListing')}
      />
      <HostedShows title="Your shows" hostId={user.id} />
      <Column>
        <ListRow icon={Clapperboard} title="Past shows" onPress={() => navigation.navigate('PastShows')} />
        <ListRow icon={LayoutList} title="My listings" onPress={() => navigation.navigate('MyListings')} />
        <ListRow
          icon={Receipt}
          title="Sales"
          onPress={() => navigation.navigate('Orders', { side: 'sales' })}
        />
        <ListRow icon={Truck} title="To ship" onPress={() => navigation.navigate('ToShip')} />
        <ListRow icon={FileText} title="Statement" onPress={() => navigation.navigate('Statement')} />
      </Column>
    </Screen>
  );
}
