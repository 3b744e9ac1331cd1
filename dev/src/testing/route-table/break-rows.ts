import { randomUUID } from 'node:crypto';
import { breakEndpoints } from '@lca/contract/breaks';
import { signUp, signUpBuyer, startShow, type Account } from '../../api-actions';
import { buySpot, createBreak, logHit } from '../../break-actions';
import { defineRow, defineRows, getFirst, toIdParams, type RouteRow } from './row';

const LOT_TERMS = { startCents: 100, durationSec: 120 };

interface BreakIds {
  showId: string;
  breakId: string;
  spotId: string;
}

const toParams = (id: string): { params: { id: string } } => toIdParams({ id });

async function createUnsoldBreak(host: Account): Promise<BreakIds & { spotIds: string[] }> {
  const show = await startShow(host);
  const { id, spots } = await createBreak(host, show.id, { format: 'random', priceCents: 100 });
  return { showId: show.id, breakId: id, spotId: getFirst(spots).id, spotIds: spots.map((spot) => spot.id) };
}

async function createFilledBreak(host: Account, buyer?: Account): Promise<BreakIds> {
  const ids = await createUnsoldBreak(host);
  buyer ??= await signUpBuyer(host.serverUrl);
  for (const spotId of ids.spotIds) await buySpot(buyer, spotId);
  return ids;
}

async function createDealtBreak(host: Account, buyer?: Account): Promise<BreakIds> {
  const ids = await createFilledBreak(host, buyer);
  await host.call(breakEndpoints.dealTeams, toParams(ids.breakId));
  return ids;
}

async function createOpenedBreak(host: Account, buyer?: Account): Promise<BreakIds> {
  const ids = await createDealtBreak(host, buyer);
  await host.call(breakEndpoints.openBreak, toParams(ids.breakId));
  return ids;
}

export const BREAK_ROWS: RouteRow[] = [
  ...defineRows('anyone', [breakEndpoints.listBreaks], async (host) =>
    toParams((await createUnsoldBreak(host)).showId),
  ),
  defineRow('anyone', breakEndpoints.getBoard, async (host) =>
    toParams((await createUnsoldBreak(host)).breakId),
  ),
  defineRow('anyone', breakEndpoints.getDrawRecord, async (host) =>
    toParams((await createDealtBreak(host)).breakId),
  ),
  defineRow('owner', breakEndpoints.createBreak, async (host) => ({
    ...toIdParams(await startShow(host)),
    body: {
      id: randomUUID(),
      title: 'Hobby box',
      format: 'pick' as const,
      spots: [{ name: 'Cubs' }, { name: 'Mets' }],
    },
  })),
  defineRow('owner', breakEndpoints.dealTeams, async (host) =>
    toParams((await createFilledBreak(host)).breakId),
  ),
  defineRow('owner', breakEndpoints.callOffBreak, async (host) =>
    toParams((await createFilledBreak(host)).breakId),
  ),
  defineRow('owner', breakEndpoints.openBreak, async (host) =>
    toParams((await createDealtBreak(host)).breakId),
  ),
  defineRow('owner', breakEndpoints.carryBreak, async (host) => ({
    ...toParams((await createUnsoldBreak(host)).breakId),
    body: { showId: (await startShow(host)).id },
  })),

  defineRow('owner', breakEndpoints.queueSpotLots, async (host) => {
    const { breakId, spotIds } = await createUnsoldBreak(host);
    return { ...toParams(breakId), body: { ...LOT_TERMS, spotIds } };
  }),
  defineRow('owner', breakEndpoints.withdrawSpotLot, async (host) => {
    const { breakId, spotId, spotIds } = await createUnsoldBreak(host);
    await host.call(breakEndpoints.queueSpotLots, { ...toParams(breakId), body: { ...LOT_TERMS, spotIds } });
    return toParams(spotId);
  }),
  defineRow('owner', breakEndpoints.setSpotPrice, async (host) => ({
    ...toParams((await createUnsoldBreak(host)).spotId),
    body: { priceCents: 500 },
  })),
  defineRow('user', breakEndpoints.getSpotQuote, async ({ serverUrl }) =>
    toParams((await createUnsoldBreak(await signUp(serverUrl))).spotId),
  ),
  defineRow('user', breakEndpoints.purchaseSpot, async ({ serverUrl }) => ({
    ...toParams((await createUnsoldBreak(await signUp(serverUrl))).spotId),
    body: { id: randomUUID(), totalCents: 100, randomValue: randomUUID() },
  })),
  defineRow('owner', breakEndpoints.getOrderBreak, async (buyer) =>
    toIdParams(await buySpot(buyer, (await createUnsoldBreak(await signUp(buyer.serverUrl))).spotId)),
  ),

  defineRow('owner', breakEndpoints.saveHit, async (host) => ({
    ...toParams(randomUUID()),
    body: { spotId: (await createOpenedBreak(host)).spotId },
  })),
  defineRow('owner', breakEndpoints.removeHit, async (host) =>
    toIdParams(await logHit(host, (await createOpenedBreak(host)).spotId)),
  ),
  defineRow('owner', breakEndpoints.addHitToCollection, async (buyer) => {
    const host = await signUp(buyer.serverUrl);
    return toIdParams(await logHit(host, (await createOpenedBreak(host, buyer)).spotId));
  }),
];
