import { chatEndpoints } from '@lca/contract/chat';
import { showRoleEndpoints } from '@lca/contract/show-roles';
import { bidOnLot, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { drawGiveaway, enterGiveaway, openGiveaway } from '@lca/dev/giveaway-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { assignShowRole, sendChatMessage } from '@lca/dev/testing/moderation';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, describe, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { url, server } = environment;

/** A live show with an open lot, and a buyer who has `role` in it. */
async function joinShow(role) {
  const liveLot = await openLiveLot(environment);
  const viewer = await signUpBuyer(url);
  await assignShowRole(liveLot.host, liveLot.show.id, viewer, role);
  return { ...liveLot, viewer };
}

const hideMessage = (account, { id }) => account.call(chatEndpoints.hideMessage, { params: { id } });
const watchShow = ({ token }, show) => connectSocket(url, { token, channel: `show:${show.id}` });
const REMOVED = { body: { code: 'removed_from_show' } };

describe('hiding', () => {
  test("a show moderator's hide reaches the room and the history", async () => {
    const { show, room, viewer: moderator } = await joinShow('moderator');
    const message = await sendChatMessage(await signUp(url), show.id, 'buy followers here');
    await hideMessage(moderator, message);
    expect(await room.waitForEvent('chat_hidden')).toMatchObject({ messageId: message.id });
    expect(await moderator.call(chatEndpoints.listMessages, { params: { id: show.id } })).toMatchObject({
      items: [],
    });
  });

  test('a hide whose event was lost still reaches the room', async () => {
    const { show, room, viewer } = await joinShow('viewer');
    const { id } = await sendChatMessage(viewer, show.id, 'buy followers here');
    await server.db.updateTable('chatMessages').set({ hidden: true }).where('id', '=', id).execute();
    await server.scheduler.runSweep('send-hidden-messages');
    expect(await room.waitForEvent('chat_hidden')).toMatchObject({ messageId: id });
  });

  test("a moderator of one show cannot hide another show's message", async () => {
    const { viewer: moderator } = await joinShow('moderator');
    const { show, viewer } = await joinShow('viewer');
    await expect(hideMessage(moderator, await sendChatMessage(viewer, show.id, 'hi'))).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('permissions', () => {
  test.each([
    ['viewer', 'viewer', 'muted'],
    ['moderator', 'viewer', 'moderator'],
    ['moderator', 'moderator', 'removed'],
  ])('a %s cannot make a %s %s', async (actorRole, subjectRole, newRole) => {
    const { host, show, viewer: actor } = await joinShow(actorRole);
    const subject = await signUp(url);
    await assignShowRole(host, show.id, subject, subjectRole);
    await expect(assignShowRole(actor, show.id, subject, newRole)).rejects.toMatchObject({ status: 403 });
  });

  test('a moderator cannot remove the host', async () => {
    const { host, show, viewer: moderator } = await joinShow('moderator');
    await expect(assignShowRole(moderator, show.id, host, 'removed')).rejects.toMatchObject({ status: 403 });
  });

  test('a muted viewer cannot unmute themselves', async () => {
    const { show, viewer } = await joinShow('muted');
    await expect(assignShowRole(viewer, show.id, viewer, 'viewer')).rejects.toMatchObject({ status: 403 });
  });

  test('only the host and moderators see who is muted', async () => {
    const { host, show, viewer } = await joinShow('muted');
    const listMembers = (account) => account.call(showRoleEndpoints.listMembers, { params: { id: show.id } });
    expect((await listMembers(host)).items).toEqual([
      { id: viewer.id, handle: viewer.handle, role: 'muted' },
    ]);
    await expect(listMembers(viewer)).rejects.toMatchObject({ status: 403 });
  });
});

test('a muted viewer can bid but not chat', async () => {
  const { show, lot, viewer } = await joinShow('muted');
  await expect(sendChatMessage(viewer, show.id, 'hi')).rejects.toMatchObject({ body: { code: 'muted' } });
  expect(await bidOnLot(viewer, lot.id, 100)).toMatchObject({ isLeading: true });
});

describe('a removed viewer', () => {
  test('cannot chat', async () => {
    const { show, viewer } = await joinShow('removed');
    await expect(sendChatMessage(viewer, show.id, 'hi')).rejects.toMatchObject(REMOVED);
  });

  test('cannot bid until let back in', async () => {
    const { host, show, lot, viewer } = await joinShow('removed');
    await expect(bidOnLot(viewer, lot.id, 100)).rejects.toMatchObject(REMOVED);
    await assignShowRole(host, show.id, viewer, 'viewer');
    expect(await bidOnLot(viewer, lot.id, 100)).toMatchObject({ isLeading: true });
  });

  test('cannot enter a giveaway', async () => {
    const { host, show, viewer } = await joinShow('removed');
    const giveaway = await openGiveaway(host, show.id);
    await expect(enterGiveaway(viewer, giveaway.id)).rejects.toMatchObject(REMOVED);
  });

  test('loses an earlier giveaway entry', async () => {
    const { host, show, viewer } = await joinShow('viewer');
    const giveaway = await openGiveaway(host, show.id);
    await enterGiveaway(viewer, giveaway.id);
    await assignShowRole(host, show.id, viewer, 'removed');
    expect(await drawGiveaway(host, giveaway.id)).toMatchObject({ status: 'closed' });
  });

  test('is the only one refused when several viewers subscribe at once', async () => {
    const { host, show, viewer } = await joinShow('removed');
    const otherViewer = await signUp(url);
    const sockets = await Promise.all(
      [host, otherViewer, viewer, otherViewer].map((account) => watchShow(account, show)),
    );
    expect(sockets.map(({ events }) => events[0].type)).toEqual([
      'subscribed',
      'subscribed',
      'refused',
      'subscribed',
    ]);
  });

  test('can bid in another show', async () => {
    const { viewer } = await joinShow('removed');
    const { lot } = await openLiveLot(environment);
    expect(await bidOnLot(viewer, lot.id, 100)).toMatchObject({ isLeading: true });
  });

  test('keeps a leading bid, so a host cannot back out of a sale', async () => {
    const { host, show, lot, viewer } = await joinShow('viewer');
    await bidOnLot(viewer, lot.id, 100);
    await assignShowRole(host, show.id, viewer, 'removed');
    expect(await closeLot(environment, lot)).toMatchObject({ winnerHandle: viewer.handle });
  });

  test("loses the show's channel at once", async () => {
    const { host, show, viewer } = await joinShow('viewer');
    const socket = await watchShow(viewer, show);
    await assignShowRole(host, show.id, viewer, 'removed');
    expect(server.sockets.listSubscribers(`show:${show.id}`).map(({ session }) => session)).toEqual([null]);
    expect(await socket.waitForEvent('refused')).toMatchObject(REMOVED.body);
  });

  test('loses the channel also when the event was lost', async () => {
    const { show, viewer } = await joinShow('viewer');
    const socket = await watchShow(viewer, show);
    await server.db
      .insertInto('showRoles')
      .values({ showId: show.id, userId: viewer.id, role: 'removed' })
      .execute();
    await server.scheduler.runSweep('evict-removed-viewers');
    expect(await socket.waitForEvent('refused')).toMatchObject(REMOVED.body);
  });
});
