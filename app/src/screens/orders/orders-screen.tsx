import type { OrderSide } from '@lca/contract/orders';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { OrderRow } from '../../features/orders/order-row';
import { useOrders } from '../../features/orders/use-orders';
import { ChipGroup } from '../../ui/chips';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState, SignInPrompt } from '../../ui/states';

const SIDE_OPTIONS = [
  { value: 'purchases', label: 'Purchases' },
  { value: 'sales', label: 'Sales' },
] as const;

export function OrdersScreen({ route }: StaticScreenProps<{ side: OrderSide }>): ReactNode {
  const navigation = useNavigation();
  const { side } = route.params;
  const query = useOrders(side);
  const tabs = (
    <ChipGroup
      label="Orders"
      options={SIDE_OPTIONS}
      value={side}
      onChange={(value) => navigation.navigate('Orders', { side: value })}
    />
  );
  const browseAction = {
    label: 'Browse live shows',
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
  };

  return (
    <Screen holdsList title="Orders" toolbar={tabs}>
      {useUser() ? (
        <PagedList
          query={query}
          renderItem={(order) => <OrderRow order={order} side={side} />}
          estimatedItemSize={81}
          empty={<EmptyState icon={Package} title={`No ${side} yet`} action={browseAction} />}
        />
      ) : (
        <SignInPrompt title="Sign in to see your orders." />
      )}
    </Screen>
  );
}
