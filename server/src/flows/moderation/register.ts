import { moderationEndpoints } from '@lca/contract/moderation';
import { showRoleEndpoints } from '@lca/contract/show-roles';
import { getActiveUserId } from '../../features/accounts';
import {
  assignShowRole,
  createReport,
  listLogEntries,
  listOpenReports,
  listPaymentProblems,
  registerShowRoles,
  searchTargets,
} from '../../features/moderation';
import type { OrderHooks } from '../../features/orders';
import type { Platform } from '../../platform/platform';
import { applyModeratorAction } from './actions';
import { enforceSuspension, enforceSuspensionJob, type SuspensionDependencies } from './suspension';

type ModerationDependencies = SuspensionDependencies &
  OrderHooks &
  Pick<Platform, 'router' | 'jobs' | 'bus' | 'sockets' | 'scheduler'>;

export function registerModeration(dependencies: ModerationDependencies): void {
  const { db, router, jobs } = dependencies;

  router.handle(moderationEndpoints.createReport, async ({ body, session }) => {
    await createReport(db, session.userId, body);
    return {};
  });
  router.handle(moderationEndpoints.listReports, ({ query }) => listOpenReports(db, query));
  router.handle(moderationEndpoints.searchTargets, ({ query }) => searchTargets(db, query));
  router.handle(moderationEndpoints.listPaymentProblems, ({ query }) => listPaymentProblems(db, query));
  router.handle(moderationEndpoints.listLogEntries, ({ query }) => listLogEntries(db, query));
  router.handle(moderationEndpoints.applyAction, async ({ body, session }) => {
    await db.transact((tx) => applyModeratorAction(tx, dependencies, session.userId, body));
    if (body.action === 'suspend_user') await enforceSuspension(dependencies, body.targetId);
    return {};
  });
  jobs.handle(enforceSuspensionJob, ({ userId }) => enforceSuspension(dependencies, userId));

  registerShowRoles(dependencies);
  router.handle(showRoleEndpoints.assignRole, async ({ params, body, session }) => {
    const showUser = { showId: params.id, userId: await getActiveUserId(db, body.handle) };
    await db.transact((tx) => assignShowRole(tx, session.userId, showUser, body.role));
    return {};
  });
}
