import { alertEndpoints } from '@lca/contract/alerts';
import { moderationEndpoints } from '@lca/contract/moderation';
import { socialEndpoints } from '@lca/contract/social';
import { signUp, startShow, type Account } from '../../api-actions';
import { signUpModerator } from '../moderation';
import { defineRow, defineRows, getFirst, toIdParams, type RouteRow } from './row';

const RULE_INPUT = { body: { keyword: 'griffey' } };

async function targetRule(owner: Account): Promise<{ params: { id: string } }> {
  return toIdParams(await owner.call(alertEndpoints.createRule, RULE_INPUT));
}

const { blockUser, followUser, unblockUser, unfollowUser } = socialEndpoints;
const { listLogEntries, listPaymentProblems, listReports } = moderationEndpoints;

export const COMMUNITY_ROWS: RouteRow[] = [
  ...defineRows('anyone', [socialEndpoints.getProfile, socialEndpoints.listFollows], ({ handle }) => ({
    params: { handle },
  })),
  ...defineRows('user', [socialEndpoints.getRelations, socialEndpoints.listBlockedUsers]),
  ...defineRows('user', [followUser, unfollowUser, blockUser, unblockUser], async ({ serverUrl }) =>
    toIdParams(await signUp(serverUrl)),
  ),
  defineRow('user', socialEndpoints.setAvatar, () => ({ body: { avatarUrl: null } })),

  ...defineRows('user', [
    alertEndpoints.listAlerts,
    alertEndpoints.getUnreadCount,
    alertEndpoints.getAlertSettings,
  ]),
  defineRow('user', alertEndpoints.markAlertsRead, async (owner, { url, server }) => {
    const host = await signUp(url);
    await owner.call(followUser, toIdParams(host));
    await startShow(host);
    await server.jobs.drain();
    return toIdParams(getFirst((await owner.call(alertEndpoints.listAlerts, { query: {} })).items));
  }),
  defineRow('user', alertEndpoints.setTopicEnabled, () => ({
    params: { topic: 'outbid' as const },
    body: { enabled: false },
  })),
  defineRow('user', alertEndpoints.saveDeviceToken, ({ id }) => ({
    body: { token: id, platform: 'ios' as const },
  })),
  defineRow('user', alertEndpoints.createRule, () => RULE_INPUT),
  defineRow('owner', alertEndpoints.setRuleEnabled, async (owner) => ({
    ...(await targetRule(owner)),
    body: { enabled: false },
  })),
  // For anyone else, the deletion succeeds and matches nothing.
  defineRow('user', alertEndpoints.deleteRule, targetRule),

  defineRow('user', moderationEndpoints.createReport, async ({ serverUrl }) => ({
    body: { targetType: 'user', targetId: (await signUp(serverUrl)).id, reason: 'spam' } as const,
  })),
  ...defineRows('owner', [listReports, listPaymentProblems, listLogEntries], async (_owner, environment) => ({
    owner: await signUpModerator(environment),
  })),
  defineRow('owner', moderationEndpoints.searchTargets, async (_owner, environment) => ({
    owner: await signUpModerator(environment),
    query: { type: 'message' as const, q: 'counterfeit' },
  })),
  defineRow('owner', moderationEndpoints.applyAction, async ({ id }, environment) => ({
    owner: await signUpModerator(environment),
    body: { action: 'suspend_user' as const, targetId: id, reason: 'Counterfeit cards' },
  })),
];
