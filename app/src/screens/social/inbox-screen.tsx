import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { AlertList } from '../../features/alerts/alert-list';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SignInPrompt } from '../../ui/states';

export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen
      holdsList
      title="Alerts"
      actions={
        user && (
          <IconButton
            icon={Settings}
            label="Alert settings"
            onPress={() => navigation.navigate('AlertSettings')}
          />
        )
      }
    >
      {user ? <AlertList /> : <SignInPrompt title="Sign in to hear when your breakers go live." />}
    </Screen>
  );
}
