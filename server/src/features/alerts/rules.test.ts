import { randomUUID } from 'node:crypto';
import { alertEndpoints } from '@lca/contract/alerts';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { signUp } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { alertCardLots, alertListingPublished } from '.';
import { addSecondsToNow } from '../../platform/database/database';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { db, jobs } = environment.server;
const seller = await signUp(environment.url);
const cardId = 'base-4';
await db
  .insertInto('cards')
  .values({
    id: cardId,
    category: 'tcg',
    name: 'Charizard',
    set: 'Base Set',
    year: 1999,
    number: '4',
    searchVector: '',
  })
  .execute();

let collector;
beforeEach(async () => {
  collector = await signUp(environment.url);
});

const createRule = (body) => collector.call(alertEndpoints.createRule, { body });
const listRules = async () => (await collector.call(alertEndpoints.getAlertSettings)).rules;

async function listAlertData() {
  await jobs.drain();
  return (await collector.call(alertEndpoints.listAlerts, { query: {} })).items.map((alert) => alert.data);
}

async function countAlertsForListing(fields) {
  const listing = {
    id: randomUUID(),
    sellerId: seller.id,
    title: 'Charizard holo',
    category: 'tcg',
    cardId: null,
    ...fields,
  };
  await db.transact((tx) => alertListingPublished(tx, listing));
  return (await listAlertData()).filter((data) => data.listingId === listing.id).length;
}

async function setVipTimeLeft(timeLeftSec) {
  await db.deleteFrom('vipMemberships').where('userId', '=', collector.id).execute();
  await db
    .insertInto('vipMemberships')
    .values({ userId: collector.id, expiresAt: addSecondsToNow(timeLeftSec) })
    .execute();
}

test.each([
  ['acuna', 'Ronald ACUÑA Jr. rookie', 1],
  ['psa 10 charizard', 'Charizard PSA10', 1],
  ['cj stroud', 'C.J. Stroud Prizm', 1],
  ['#4', 'Charizard 004/102', 1],
  ['mew', 'Mewtwo holo', 0],
  ['psa 9', 'Charizard PSA 9.5', 0],
  ['charizard psa', 'Charizard raw', 0],
])('the keyword "%s" and the title "%s" give %i alerts', async (keyword, title, expectedCount) => {
  await createRule({ keyword });
  expect(await countAlertsForListing({ title })).toBe(expectedCount);
});

test.each([{ category: 'tcg' }, { keyword: 'charizard', category: 'tcg' }])(
  'the rule %o fires only in its category',
  async (rule) => {
    await createRule(rule);
    expect(await countAlertsForListing({ category: 'tcg' })).toBe(1);
    expect(await countAlertsForListing({ category: 'figures' })).toBe(0);
  },
);

test('a card rule fires only for listings linked to its card', async () => {
  await createRule({ cardId });
  expect(await countAlertsForListing({ cardId })).toBe(1);
  expect(await countAlertsForListing({ cardId: null })).toBe(0);
});

test("a card rule is listed with the card's title", async () => {
  await createRule({ cardId });
  expect(await listRules()).toMatchObject([{ cardTitle: '1999 Base Set Charizard #4' }]);
});

test('a card rule fires once per scheduled show', async () => {
  await createRule({ cardId });
  const show = await seller.call(showEndpoints.createShow, { body: { title: 'Singles', category: 'tcg' } });
  for (const cardIds of [[cardId], ['another-card', cardId]])
    await db.transact((tx) => alertCardLots(tx, { showId: show.id, hostId: seller.id, cardIds }));
  expect(await listAlertData()).toEqual([{ type: 'key_lot', showId: show.id }]);
});

test('several matching rules give one alert', async () => {
  for (const rule of [{ keyword: 'charizard' }, { category: 'tcg' }, { cardId }]) await createRule(rule);
  expect(await countAlertsForListing({ cardId })).toBe(1);
});

test('sellers get no alert for their own listings', async () => {
  await createRule({ category: 'tcg' });
  expect(await countAlertsForListing({ sellerId: collector.id })).toBe(0);
});

test("a blocked seller's listing sends no alert", async () => {
  await createRule({ category: 'tcg' });
  await collector.call(socialEndpoints.blockUser, { params: { id: seller.id } });
  expect(await countAlertsForListing()).toBe(0);
});

test('a disabled rule does not fire', async () => {
  const params = await createRule({ category: 'tcg' });
  await collector.call(alertEndpoints.setRuleEnabled, { params, body: { enabled: false } });
  expect(await countAlertsForListing()).toBe(0);
});

test("a user cannot change another user's rule", async () => {
  const params = await createRule({ category: 'tcg' });
  await Promise.allSettled([
    seller.call(alertEndpoints.setRuleEnabled, { params, body: { enabled: false } }),
    seller.call(alertEndpoints.deleteRule, { params }),
  ]);
  expect(await listRules()).toMatchObject([{ enabled: true }]);
});

test('an equivalent keyword adds no second rule', async () => {
  expect(await createRule({ keyword: 'Charizard PSA' })).toEqual(
    await createRule({ keyword: 'psa charizard' }),
  );
});

test.each([{}, { keyword: ' ' }, { keyword: '!!!' }, { keyword: 'holo', cardId }])(
  'the rule %o is refused',
  async (rule) => {
    await expect(createRule(rule)).rejects.toMatchObject({ status: 400 });
  },
);

test('concurrent requests cannot exceed 5 rules without VIP', async () => {
  await Promise.allSettled(Array.from({ length: 8 }, (_, index) => createRule({ keyword: `card ${index}` })));
  expect(await listRules()).toHaveLength(5);
});

test('a VIP has at most 100 rules', async () => {
  await setVipTimeLeft(3600);
  const rules = Array.from({ length: 99 }, (_, index) => ({
    userId: collector.id,
    keywordTokens: [`${index}`],
  }));
  await db.insertInto('alertRules').values(rules).execute();
  await createRule({ keyword: 'card 100' });
  await expect(createRule({ keyword: 'card 101' })).rejects.toMatchObject({ status: 409 });
});

test('after VIP ends, only the 5 oldest rules fire', async () => {
  await setVipTimeLeft(3600);
  for (let number = 1; number <= 6; number++) await createRule({ keyword: `card ${number}` });
  expect(await countAlertsForListing({ title: 'Card 6' })).toBe(1);
  await setVipTimeLeft(-1);
  expect(await countAlertsForListing({ title: 'Card 5' })).toBe(1);
  expect(await countAlertsForListing({ title: 'Card 6' })).toBe(0);
});
