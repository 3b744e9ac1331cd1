import { orderEndpoints } from '@lca/contract/orders';
import type { Platform } from '../../platform/platform';
import { listOrders } from './orders';

export function registerOrders({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  router.handle(orderEndpoints.listOrders, ({ session, query }) => listOrders(db, session.userId, query));
}
