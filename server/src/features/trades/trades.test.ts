import { randomUUID } from 'node:crypto';
import { alertEndpoints } from '@lca/contract/alerts';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { collectionEndpoints } from '@lca/contract/collection';
import { collectionImportEndpoints } from '@lca/contract/collection-imports';
import { socialEndpoints } from '@lca/contract/social';
import { tradeEndpoints } from '@lca/contract/trades';
import { signUp } from '@lca/dev/api-actions';
import { importCollectionCsv, listCollectionItems, saveCollectionItem } from '@lca/dev/testing/collection';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { proposeTrade, signUpTrader } from '@lca/dev/testing/trades';
import { expireVip } from '@lca/dev/testing/vip';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { suspendAccount } from '../accounts';
import { hasAcceptedTrade, removeTradeRecords } from './user-records';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { db, jobs, scheduler } = environment.server;
const card = await addCatalogCard(environment, {}, [{ priceCents: 4000, grade: 'PSA 9' }]);

let sender;
let recipient;
let trade;
beforeEach(async () => {
  sender = await signUpTrader(environment, { cardId: card.id, grade: 'PSA 9', quantity: 2, costCents: 900 });
  recipient = await signUpTrader(environment, { customTitle: 'Ticket stub', costCents: 500, notes: 'Attic' });
});

const callTrade = (account, name, { id } = trade) => account.call(tradeEndpoints[name], { params: { id } });
const listTrades = async (account, stage) =>
  (await account.call(tradeEndpoints.listTrades, { query: { stage } })).items;
const editItem = (owner, changes) =>
  saveCollectionItem(owner, { ...owner.item, ...changes }, { id: owner.item.id });
const deleteItem = (owner) =>
  owner.call(collectionEndpoints.deleteItem, { params: { id: owner.item.id }, query: {} });
const blockSender = () => recipient.call(socialEndpoints.blockUser, { params: { id: sender.id } });
async function sweepAfterDays(dayCount) {
  await db
    .updateTable('tradeOffers')
    .set({ completesAt: sql`completes_at - make_interval(days => ${dayCount})` })
    .where('id', '=', trade.id)
    .execute();
  await scheduler.runSweep('complete-overdue-trades');
}
const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ body: { code } });

async function listAlertTitles(account) {
  await jobs.drain();
  return (await account.call(alertEndpoints.listAlerts, { query: {} })).items.map((alert) => alert.title);
}

describe('proposing', () => {
  test('the recipient sees both sides with their guide values', async () => {
    await proposeTrade(sender, recipient, { message: 'Deal?' });
    expect(await listTrades(recipient, 'open')).toMatchObject([
      {
        status: 'pending',
        message: 'Deal?',
        offeredItems: [{ card: { id: card.id }, estimate: { valueCents: 4000 } }],
        requestedItems: [{ customTitle: 'Ticket stub', estimate: null }],
      },
    ]);
  });

  test('a repeated offer counts once', async () => {
    const id = randomUUID();
    await Promise.all([proposeTrade(sender, recipient, { id }), proposeTrade(sender, recipient, { id })]);
    expect(await listTrades(recipient)).toHaveLength(1);
  });

  test.each([
    ['vip_required', () => expireVip(environment, sender)],
    ['not_available', () => expireVip(environment, recipient)],
    ['blocked', blockSender],
    ['address_required', () => sender.call(checkoutSetupEndpoints.removeAddress)],
  ])('is refused with %s', async (code, arrange) => {
    await arrange();
    await expectRefusal(proposeTrade(sender, recipient), code);
  });

  test('an offer to oneself is refused', async () => {
    await expectRefusal(proposeTrade(sender, sender), 'own_account');
  });

  test.each([
    ['no item', () => []],
    ['an item twice', () => [sender.item.id, sender.item.id]],
    ['an unknown item', () => [randomUUID()]],
    ["another user's item", () => [recipient.item.id]],
  ])('offering %s is refused', async (_name, listIds) => {
    await expectRefusal(proposeTrade(sender, recipient, { offeredItemIds: listIds() }), 'invalid_input');
  });
});

describe('a pending offer', () => {
  beforeEach(async () => {
    trade = await proposeTrade(sender, recipient);
  });

  test("reaches the recipient's inbox only", async () => {
    expect(await listAlertTitles(recipient)).toEqual([`${sender.handle} sent you a trade offer`]);
    expect(await listAlertTitles(sender)).toEqual([]);
  });

  test('shows no address', async () => {
    expect((await callTrade(recipient, 'getTrade')).partnerAddress).toBeNull();
  });

  test.each(['getTrade', 'accept'])('%s by a third user is refused', async (name) => {
    await expectRefusal(callTrade(await signUp(environment.url), name), 'not_found');
  });

  test('cannot be accepted by its sender', async () => {
    await expectRefusal(callTrade(sender, 'accept'), 'trade_action_refused');
  });

  test('cannot be accepted without an address', async () => {
    await recipient.call(checkoutSetupEndpoints.removeAddress);
    await expectRefusal(callTrade(recipient, 'accept'), 'address_required');
  });

  test('can be declined', async () => {
    await callTrade(recipient, 'decline');
    expect(await listTrades(sender, 'closed')).toMatchObject([{ status: 'declined' }]);
  });

  test.each([
    ['its sender withdraws it', null, () => callTrade(sender, 'withdraw')],
    ['an offered item is deleted', 'item_unavailable', () => deleteItem(sender)],
    ['a requested item is deleted', 'item_unavailable', () => deleteItem(recipient)],
    ["an item's grade changes", 'item_unavailable', () => editItem(sender, { grade: 'PSA 3' })],
    ["the sender's VIP expires", 'vip_ended', () => expireVip(environment, sender)],
    ["the recipient's VIP expires", 'vip_ended', () => expireVip(environment, recipient)],
    ['its sender is blocked', 'user_unavailable', blockSender],
    ['its sender is suspended', 'user_unavailable', () => db.transact((tx) => suspendAccount(tx, sender.id))],
  ])('is withdrawn when %s', async (_name, withdrawalReason, arrange) => {
    await arrange();
    await expectRefusal(callTrade(recipient, 'accept'), 'trade_action_refused');
    expect(await callTrade(recipient, 'getTrade')).toMatchObject({ status: 'withdrawn', withdrawalReason });
  });

  test("survives an edit of an item's cost, notes and quantity", async () => {
    await editItem(sender, { costCents: 1, notes: 'Top shelf', quantity: 1 });
    expect((await callTrade(sender, 'getTrade')).status).toBe('pending');
  });

  test('is withdrawn by the sweep when nobody opens it', async () => {
    await deleteItem(recipient);
    await scheduler.runSweep('withdraw-unavailable-offers');
    expect(await listAlertTitles(sender)).toEqual(['A trade offer was withdrawn']);
  });

  test("is deleted with either side's records", async () => {
    await db.transact((tx) => removeTradeRecords(tx, recipient.id));
    expect(await listTrades(sender)).toEqual([]);
  });

  test('of two simultaneous acceptances for one copy, exactly one succeeds', async () => {
    const otherTrade = await proposeTrade(sender, recipient);
    await Promise.allSettled([callTrade(recipient, 'accept'), callTrade(recipient, 'accept', otherTrade)]);
    const statuses = (await listTrades(recipient)).map(({ status }) => status);
    expect(statuses.sort()).toEqual(['accepted', 'withdrawn']);
  });
});

describe('an accepted trade', () => {
  beforeEach(async () => {
    trade = await proposeTrade(sender, recipient);
    await callTrade(recipient, 'accept');
  });

  test("shows each side the other's address", async () => {
    expect((await callTrade(sender, 'getTrade')).partnerAddress.name).toBe(recipient.handle);
    expect((await callTrade(recipient, 'getTrade')).partnerAddress.name).toBe(sender.handle);
  });

  test.each([
    ['deleted', () => deleteItem(sender)],
    ['turned into another item', () => editItem(sender, { grade: 'PSA 3' })],
  ])('keeps a reserved copy from being %s', async (_name, changeItem) => {
    await expectRefusal(changeItem(), 'item_reserved');
  });

  test('lets the owner remove the unreserved copies', async () => {
    expect(await editItem(sender, { quantity: 1 })).toMatchObject({ quantity: 1, reservedQuantity: 1 });
  });

  test('keeps the quantity from going below the reserved copies', async () => {
    const otherRecipient = await signUpTrader(environment, { customTitle: 'Pennant' });
    await callTrade(otherRecipient, 'accept', await proposeTrade(sender, otherRecipient));
    await expectRefusal(editItem(sender, { quantity: 1 }), 'item_reserved');
  });

  test('keeps its last copy out of new offers', async () => {
    await expectRefusal(proposeTrade(sender, recipient), 'invalid_input');
  });

  test('moves nothing until both confirm receipt', async () => {
    await callTrade(sender, 'confirmReceipt');
    expect(await listCollectionItems(sender)).toMatchObject([{ id: sender.item.id, quantity: 2 }]);
  });

  test('moves one copy each way, without cost or notes, when both confirm receipt', async () => {
    await Promise.all([callTrade(sender, 'confirmReceipt'), callTrade(recipient, 'confirmReceipt')]);
    expect(await listCollectionItems(sender)).toMatchObject([
      { customTitle: 'Ticket stub', quantity: 1, costCents: null, notes: null },
      { id: sender.item.id, quantity: 1, reservedQuantity: 0, costCents: 900 },
    ]);
    expect(await listCollectionItems(recipient)).toMatchObject([
      { cardId: card.id, grade: 'PSA 9', quantity: 1, reservedQuantity: 0, costCents: null },
    ]);
  });

  test.each([
    [20, 'accepted'],
    [21, 'completed'],
  ])('%i days after the only confirmation of receipt, is %s', async (dayCount, expectedStatus) => {
    await callTrade(sender, 'confirmReceipt');
    await sweepAfterDays(dayCount);
    expect((await callTrade(recipient, 'getTrade')).status).toBe(expectedStatus);
  });

  test('moves its copies when it completes automatically', async () => {
    await callTrade(sender, 'confirmReceipt');
    await sweepAfterDays(21);
    expect(await listCollectionItems(recipient)).toMatchObject([{ cardId: card.id, reservedQuantity: 0 }]);
  });

  test('does not complete automatically without a confirmation of receipt', async () => {
    await sweepAfterDays(365);
    expect((await callTrade(recipient, 'getTrade')).status).toBe('accepted');
  });

  test('releases its copies when cancelled', async () => {
    await callTrade(sender, 'cancel');
    expect(await listCollectionItems(recipient)).toMatchObject([{ quantity: 1, reservedQuantity: 0 }]);
  });

  test('hides the address when cancelled', async () => {
    expect((await callTrade(recipient, 'cancel')).partnerAddress).toBeNull();
  });

  test('cannot be cancelled once either side has confirmed receipt', async () => {
    await callTrade(sender, 'confirmReceipt');
    await expectRefusal(callTrade(recipient, 'cancel'), 'trade_action_refused');
  });

  test('continues after VIP expires', async () => {
    await expireVip(environment, sender);
    await callTrade(recipient, 'confirmReceipt');
    expect((await callTrade(sender, 'confirmReceipt')).status).toBe('completed');
  });

  test('alerts a blocked user to its cancellation', async () => {
    await blockSender();
    await callTrade(recipient, 'cancel');
    expect(await listAlertTitles(sender)).toContain('Your trade was cancelled');
  });

  test('is reported by hasAcceptedTrade until it ends', async () => {
    expect(await hasAcceptedTrade(db, sender.id)).toBe(true);
    await callTrade(sender, 'cancel');
    expect(await hasAcceptedTrade(db, sender.id)).toBe(false);
  });
});

test('an import with a reserved copy cannot be undone', async () => {
  const { id } = await importCollectionCsv(sender, 'Name,Quantity\nPennant,1');
  const [importedItem] = await listCollectionItems(sender);
  await callTrade(
    recipient,
    'accept',
    await proposeTrade(sender, recipient, { offeredItemIds: [importedItem.id] }),
  );
  await expectRefusal(sender.call(collectionImportEndpoints.undoImport, { params: { id } }), 'item_reserved');
});
