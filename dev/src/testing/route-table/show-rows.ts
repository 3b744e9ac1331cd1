import { randomUUID } from 'node:crypto';
import { auctionEndpoints } from '@lca/contract/auctions';
import { chatEndpoints } from '@lca/contract/chat';
import { encoderEndpoints } from '@lca/contract/encoder-settings';
import { giveawayEndpoints } from '@lca/contract/giveaways';
import { lotImportEndpoints } from '@lca/contract/lot-imports';
import { roomEndpoints } from '@lca/contract/room';
import { showBuyingEndpoints } from '@lca/contract/show-buying';
import { showResultEndpoints } from '@lca/contract/show-results';
import { showRoleEndpoints } from '@lca/contract/show-roles';
import { showEndpoints } from '@lca/contract/shows';
import { createFileForm, signUp, startShow, type Account } from '../../api-actions';
import { drawGiveaway, enterGiveaway, openGiveaway } from '../../giveaway-actions';
import { sendChatMessage } from '../moderation';
import { defineRow, defineRows, getFirst, toIdParams, type BuildInput, type RouteRow } from './row';

const LOT_INPUT = { title: 'Card', startCents: 100, durationSec: 120 };
const SHOW_INPUT = { title: 'Show', category: 'tcg' as const, lots: [LOT_INPUT] };
const LOTS_CSV = 'Title,Price\nCard,5';

type BuildIdInput<Body> = BuildInput<{ params: { id: string }; body: Body }>;

function targetOwnShow<const Body>(body: Body): BuildIdInput<Body> {
  return async (owner) => ({ ...toIdParams(await startShow(owner)), body });
}

function targetOtherShow<const Body>(body: Body): BuildIdInput<Body> {
  return async ({ serverUrl }) => ({ ...toIdParams(await startShow(await signUp(serverUrl))), body });
}

function targetQueuedLot<const Body>(body: Body): BuildIdInput<Body> {
  return async (owner) => ({ ...toIdParams(getFirst((await startShow(owner)).lots)), body });
}

async function targetOpenLot(host: Account): Promise<{ params: { id: string } }> {
  return toIdParams(await host.call(showEndpoints.openNextLot, toIdParams(await startShow(host))));
}

async function targetGiveaway(host: Account): Promise<{ params: { id: string } }> {
  const giveaway = await openGiveaway(host, (await startShow(host)).id);
  await enterGiveaway(await signUp(host.serverUrl), giveaway.id);
  return toIdParams(giveaway);
}

const { getTotals, listSales, listUnsoldLots, listShowsWithUnsoldLots } = showResultEndpoints;

export const SHOW_ROWS: RouteRow[] = [
  ...defineRows('anyone', [showEndpoints.listShows]),
  ...defineRows('user', [listShowsWithUnsoldLots]),
  ...defineRows(
    'anyone',
    [
      showEndpoints.getShow,
      roomEndpoints.getRoom,
      chatEndpoints.listMessages,
      giveawayEndpoints.listGiveaways,
    ],
    targetOwnShow(undefined),
  ),
  ...defineRows(
    'owner',
    [showEndpoints.startShow, showEndpoints.endShow, showEndpoints.openNextLot, showEndpoints.clearQueue],
    targetOwnShow(undefined),
  ),
  ...defineRows(
    'owner',
    [
      getTotals,
      listSales,
      listUnsoldLots,
      showRoleEndpoints.listMembers,
      encoderEndpoints.getEncoderSettings,
    ],
    targetOwnShow(undefined),
  ),
  defineRow('user', showEndpoints.createShow, () => ({ body: SHOW_INPUT })),
  defineRow('owner', showEndpoints.editShow, async (owner) => ({
    ...toIdParams(await owner.call(showEndpoints.createShow, { body: SHOW_INPUT })),
    body: { title: 'Edited' },
  })),
  defineRow('owner', showEndpoints.pinMessage, targetOwnShow({ text: 'Pinned' })),

  defineRow('owner', showEndpoints.addLots, targetOwnShow({ lots: Array.of(LOT_INPUT) })),
  defineRow('owner', showEndpoints.addQuickLot, targetOwnShow(LOT_INPUT)),
  defineRow('owner', showEndpoints.moveLot, targetQueuedLot({ queueIndex: 1 })),
  defineRow('owner', showEndpoints.updateLot, targetQueuedLot(LOT_INPUT)),
  defineRow('owner', showEndpoints.removeLot, targetQueuedLot(undefined)),
  defineRow('owner', showEndpoints.runLotAgain, targetOpenLot),
  defineRow('user', lotImportEndpoints.readFile, () => ({ formData: createFileForm(Buffer.from(LOTS_CSV)) })),
  defineRow('user', lotImportEndpoints.readText, () => ({ body: { text: LOTS_CSV } })),

  ...defineRows('anyone', [showBuyingEndpoints.listLotBids], targetOpenLot),
  defineRow('user', auctionEndpoints.bidOnLot, async ({ serverUrl }) => ({
    ...(await targetOpenLot(await signUp(serverUrl))),
    body: { id: randomUUID(), amountCents: 100 },
  })),
  ...defineRows(
    'user',
    [showBuyingEndpoints.getBuyerState, showBuyingEndpoints.removeSpendingLimit],
    targetOtherShow(undefined),
  ),
  defineRow('user', showBuyingEndpoints.setSpendingLimit, targetOtherShow({ limitCents: 5000 })),

  defineRow('user', chatEndpoints.sendMessage, targetOtherShow({ text: 'Hello' })),
  defineRow('owner', chatEndpoints.hideMessage, async (owner) =>
    toIdParams(await sendChatMessage(await signUp(owner.serverUrl), (await startShow(owner)).id, 'Hello')),
  ),
  defineRow('owner', showRoleEndpoints.getRole, async (owner) => ({
    params: { id: (await startShow(owner)).id, userId: owner.id },
  })),
  defineRow('owner', showRoleEndpoints.assignRole, async (owner, environment) =>
    targetOwnShow({ handle: (await signUp(owner.serverUrl)).handle, role: 'muted' })(owner, environment),
  ),

  defineRow('owner', giveawayEndpoints.openGiveaway, targetOwnShow({ prize: 'Pack' })),
  defineRow('anyone', giveawayEndpoints.getGiveaway, targetGiveaway),
  defineRow('owner', giveawayEndpoints.drawGiveaway, targetGiveaway),
  defineRow('user', giveawayEndpoints.enterGiveaway, async ({ serverUrl }) => ({
    ...(await targetGiveaway(await signUp(serverUrl))),
    body: { id: randomUUID(), randomValue: randomUUID() },
  })),
  defineRow('anyone', giveawayEndpoints.getDrawRecord, async (owner) =>
    toIdParams(await drawGiveaway(owner, (await targetGiveaway(owner)).params.id)),
  ),
];
