import { OrderScreen } from '../../screens/orders/order-screen';
import { OrdersScreen } from '../../screens/orders/orders-screen';
import { StatementScreen } from '../../screens/orders/statement-screen';
import { ToShipScreen } from '../../screens/orders/to-ship-screen';

export const orderRoutes = {
  Orders: { screen: OrdersScreen, linking: 'orders/:side(purchases|sales)', options: { title: 'Orders' } },
  Order: { screen: OrderScreen, linking: 'order/:orderId', options: { title: 'Order' } },
  ToShip: { screen: ToShipScreen, linking: 'to-ship', options: { title: 'To ship' } },
  Statement: { screen: StatementScreen, linking: 'statement', options: { title: 'Statement' } },
};
