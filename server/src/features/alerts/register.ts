import { alertEndpoints } from '@lca/contract/alerts';
import type { Platform } from '../../platform/platform';
import { registerBroadcasts } from './broadcasts';
import { registerDelivery } from './delivery';
import { saveDeviceToken } from './device-tokens';
import { countUnreadAlerts, deleteExpiredAlerts, listAlerts, markAlertsRead } from './inbox';
import { registerOutbidAlerts } from './outbid';
import { registerPush, type PushDependencies } from './push';
import { createRule, deleteRule, getRuleLimit, listRules, setRuleEnabled } from './rules';
import { listMutedTopics, setTopicEnabled } from './topics';

function registerInboxRoutes({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  router.handle(alertEndpoints.listAlerts, ({ query, session }) => listAlerts(db, session.userId, query));
  router.handle(alertEndpoints.getUnreadCount, async ({ session }) => ({
    unreadCount: await countUnreadAlerts(db, session.userId),
  }));
  router.handle(alertEndpoints.markAlertsRead, async ({ params, session }) => {
    await db.transact((tx) => markAlertsRead(tx, session.userId, params.id));
    return {};
  });
}

function registerSettingsRoutes({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  router.handle(alertEndpoints.getAlertSettings, async ({ session }) => ({
    mutedTopics: await listMutedTopics(db, session.userId),
    rules: await listRules(db, session.userId),
    ruleLimit: await getRuleLimit(db, session.userId),
  }));
  router.handle(alertEndpoints.setTopicEnabled, async ({ params, body, session }) => {
    await setTopicEnabled(db, session.userId, params.topic, body.enabled);
    return {};
  });
  router.handle(alertEndpoints.createRule, ({ body, session }) =>
    db.transact((tx) => createRule(tx, session.userId, body)),
  );
  router.handle(alertEndpoints.setRuleEnabled, async ({ params, body, session }) => {
    await setRuleEnabled(db, session.userId, params.id, body.enabled);
    return {};
  });
  router.handle(alertEndpoints.deleteRule, async ({ params, session }) => {
    await deleteRule(db, session.userId, params.id);
    return {};
  });
  router.handle(alertEndpoints.saveDeviceToken, async ({ body, session }) => {
    await db.transact((tx) => saveDeviceToken(tx, session.id, body));
    return {};
  });
}

export function registerAlerts(
  dependencies: PushDependencies & Pick<Platform, 'router' | 'scheduler'>,
): void {
  const { db, scheduler } = dependencies;
  registerInboxRoutes(dependencies);
  registerSettingsRoutes(dependencies);
  registerBroadcasts(dependencies);
  registerOutbidAlerts(dependencies);
  registerDelivery(dependencies);
  registerPush(dependencies);
  scheduler.addSweep('delete-expired-alerts', 60_000, () => deleteExpiredAlerts(db));
}
