import { FREE_RULE_LIMIT, VIP_RULE_LIMIT, type AlertRule, type AlertRuleInput } from '@lca/contract/alerts';
import type { Category } from '@lca/contract/categories';
import { formatCardTitle } from '@lca/contract/price-guide';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { takeAdvisoryLock } from '../../platform/database/advisory-lock';
import { NOW, type Queryable, type Transaction } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema.generated';
import { createConflictError, createFieldError, createNotFoundError } from '../../platform/http/errors';
import { listIndexWords } from '../../platform/search/words';
import { getPublicUser } from '../accounts';
import { getCard } from '../price-guide';
import { fetchUserIds } from './id-batch';

/** Without VIP, only a user's oldest enabled rules fire. Evaluated on read, so it holds from the instant VIP ends. */
const IS_OVER_LIMIT = sql<boolean>`(
  alert_rules.enabled
  and (
    select count(*) from alert_rules older
    where older.user_id = alert_rules.user_id and older.sequence < alert_rules.sequence and older.enabled
  ) >= ${FREE_RULE_LIMIT}
  and not exists (select from vip_memberships where user_id = alert_rules.user_id and expires_at > ${NOW})
)`;

export async function getRuleLimit(db: Queryable, userId: string): Promise<number> {
  const { vip } = await getPublicUser(db, userId);
  return vip ? VIP_RULE_LIMIT : FREE_RULE_LIMIT;
}

export async function listRules(db: Queryable, userId: string): Promise<AlertRule[]> {
  const userRules = db.selectFrom('alertRules').where('userId', '=', userId);
  const rules = await userRules
    .select(['id', 'keyword', 'category', 'cardId', 'enabled', IS_OVER_LIMIT.as('isOverLimit')])
    .orderBy('sequence')
    .execute();
  const cards = await db
    .selectFrom('cards')
    .selectAll()
    .where('id', 'in', userRules.select('cardId'))
    .execute();
  return rules.map((rule) => {
    const card = cards.find(({ id }) => id === rule.cardId);
    return { ...rule, cardTitle: card ? formatCardTitle(card) : null };
  });
}

async function assertBelowRuleLimit(db: Queryable, userId: string): Promise<void> {
  const ruleLimit = await getRuleLimit(db, userId);
  const rules = await listRules(db, userId);
  if (rules.length < ruleLimit) return;
  const remedy =
    ruleLimit < VIP_RULE_LIMIT ? `Delete one, or get VIP for ${VIP_RULE_LIMIT}.` : 'Delete one first.';
  throw createConflictError('too_many_alert_rules', `You can have ${ruleLimit} alerts. ${remedy}`);
}

/** Enables an identical rule instead of adding a second one, so a repeated request is harmless. */
export async function createRule(
  tx: Transaction,
  userId: string,
  { keyword, category = null, cardId = null }: AlertRuleInput,
): Promise<{ id: string }> {
  const keywordTokens = listIndexWords(keyword ?? '').sort();
  if (keyword && keywordTokens.length === 0)
    throw createFieldError('keyword', 'Use at least one letter or number.');
  if (cardId) await getCard(tx, cardId);

  // Serializes one user's requests, so that concurrent ones cannot exceed the limit.
  await takeAdvisoryLock(tx, `alert-rules:${userId}`);
  const identicalRule = await tx
    .updateTable('alertRules')
    .set({ enabled: true })
    .where('userId', '=', userId)
    .where('keywordTokens', '=', sql.val(keywordTokens))
    .where('category', 'is not distinct from', category)
    .where('cardId', 'is not distinct from', cardId)
    .returning('id')
    .executeTakeFirst();
  if (identicalRule) return identicalRule;

  await assertBelowRuleLimit(tx, userId);
  return tx
    .insertInto('alertRules')
    .values({ userId, keyword: keyword === '' ? null : keyword, keywordTokens, category, cardId })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function setRuleEnabled(
  db: Queryable,
  userId: string,
  ruleId: string,
  enabled: boolean,
): Promise<void> {
  await db
    .updateTable('alertRules')
    .set({ enabled })
    .where((eb) => eb.and({ id: ruleId, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('alert'));
}

export async function deleteRule(db: Queryable, userId: string, ruleId: string): Promise<void> {
  await db
    .deleteFrom('alertRules')
    .where((eb) => eb.and({ id: ruleId, userId }))
    .execute();
}

function listRuleOwnerIds(
  db: Queryable,
  isMatch: ExpressionOrFactory<DB, 'alertRules', SqlBool>,
): Promise<string[]> {
  const owners = db
    .selectFrom('alertRules')
    .select('userId')
    .distinct()
    .where(isMatch)
    .where('enabled', '=', true)
    .where(IS_OVER_LIMIT, '=', false);
  return fetchUserIds(db, owners);
}

export function listUserIdsWatchingCards(db: Queryable, cardIds: string[]): Promise<string[]> {
  return listRuleOwnerIds(db, (eb) => eb('cardId', '=', sql<string>`any(${cardIds})`));
}

export function listUserIdsWatchingListing(
  db: Queryable,
  listing: { title: string; category: Category; cardId: string | null },
): Promise<string[]> {
  return listRuleOwnerIds(db, (eb) =>
    eb.or([
      eb('cardId', '=', listing.cardId),
      eb.and([
        eb('cardId', 'is', null),
        eb('keywordTokens', '<@', sql.val(listIndexWords(listing.title))),
        eb('category', 'is', null).or('category', '=', listing.category),
      ]),
    ]),
  );
}
