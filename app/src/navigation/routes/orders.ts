import { OrdersScreen } from '../../screens/orders/orders-screen';

export const orderRoutes = {
  Orders: { screen: OrdersScreen, linking: 'orders/:side(purchases|sales)', options: { title: 'Orders' } },
};
