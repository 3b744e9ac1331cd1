import { orderEndpoints } from '@lca/contract/orders';
import type { Platform } from '../../platform/platform';
import { listOrders, type OnOrderStatusChanged } from './orders';

export function registerOrders({
  db,
  router,
}: Pick<Platform, 'db' | 'router'> & { onOrderStatusChanged: OnOrderStatusChanged }): void {
  router.handle(orderEndpoints.listOrders, ({ session, query }) => listOrders(db, session.userId, query));
}
