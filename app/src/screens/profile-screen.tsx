import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useUser } from '../api/runtime';
import { useSignOut } from '../features/accounts/use-authentication';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { Avatar } from '../ui/photo';
import { Screen } from '../ui/screen';
import { SignInPrompt } from '../ui/states';
import { Heading, Text } from '../ui/text';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const signOut = useSignOut();
  if (!user) {
    return (
      <Screen isTab title="Profile">
        <SignInPrompt title="Sign in to bid, sell and track your collection." leadsHome />
      </Screen>
    );
  }

  return (
    <Screen isTab title="Profile">
      <Row gap={16}>
        <Avatar handle={user.handle} url={user.avatarUrl} size={64} />
        <Column grow>
          <Heading>{user.handle}</Heading>
          <Text color="muted">{user.email}</Text>
        </Column>
      </Row>
      <Column>
        {user.email !== null && !user.emailConfirmed && (
          <ListRow
            icon={Mail}
            title="Confirm your email"
            subtitle="Keeps your account and saved card safe."
            onPress={() => navigation.navigate('ConfirmEmail')}
          />
        )}
        <ListRow
          icon={Package}
          title="Purchases"
          onPress={() => navigation.navigate('Orders', { side: 'purchases' })}
        />
        <ListRow
          icon={CreditCard}
          title="Shipping and payment"
          onPress={() => navigation.navigate('CheckoutSetup')}
        />
      </Column>
      <Button variant="secondary" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
