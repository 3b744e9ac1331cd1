import type { OrderSide } from '@lca/contract/orders';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { OrderRow } from '../../features/orders/order-row';
import { useOrders } from '../../features/orders/use-orders';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState, SignInPrompt } from '../../ui/states';
import { useOpenTab } from '../../ui/use-open-tab';

const SIDE_OPTIONS = [
  { value: 'purchases', label: 'Purchases' },
  { value: 'sales', label: 'Sales' },
] as const;

function SellerLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap={8}>
      <Button
        grow
        isCompact
        variant="secondary"
        icon={Truck}
        label="To ship"
        onPress={() => navigation.navigate('ToShip')}
      />
      <Button
        grow
        isCompact
        variant="secondary"
        icon={Receipt}
        label="Statement"
        onPress={() => navigation.navigate('Statement')}
      />
    </Row>
  );
}

export function OrdersScreen({ route }: StaticScreenProps<{ side: OrderSide }>): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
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
  const emptyAction = {
    label: side === 'sales' ? 'Start selling' : 'Browse live shows',
    onPress: () => openTab(side === 'sales' ? 'Sell' : 'Home'),
  };

  return (
    <Screen holdsList title="Orders" toolbar={tabs}>
      {useUser() ? (
        <PagedList
          query={query}
          renderItem={(order) => <OrderRow order={order} side={side} />}
          estimatedItemSize={81}
          header={side === 'sales' ? <SellerLinks /> : undefined}
          empty={<EmptyState icon={Package} title={`No ${side} yet`} action={emptyAction} />}
        />
      ) : (
        <SignInPrompt title="Sign in to see your orders." />
      )}
    </Screen>
  );
}
