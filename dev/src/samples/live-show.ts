import { setTimeout as sleep } from 'node:timers/promises';
import { showEndpoints, type Show } from '@lca/contract/shows';
import { startShow, uploadPhoto, type Account } from '../api-actions';
import type { Environment } from '../environment';
import { drawGiveaway, openGiveaway } from '../giveaway-actions';
import { connectSocket } from '../socket-client';
import { playAudience } from './audience';
import { addSampleBreak } from './breaks';
import { playClip } from './clip';
import { renderSlabPhoto } from './slab-art';

const LOT_COUNT = 240;
/** Divides `LOT_COUNT`. */
const LOTS_PER_GIVEAWAY = 4;
const PAUSE_BETWEEN_LOTS_MS = 3000;
const SAMPLE_CARDS = [
  { title: '1989 Upper Deck Griffey #1', cardId: 'sample-1989-upper-deck-1' },
  { title: '1993 SP Jeter #279', cardId: 'sample-1993-sp-279' },
  { title: '2018 Topps Update Ohtani #US1', cardId: 'sample-2018-topps-update-us1' },
  { title: '2003 Topps Chrome Wade #115', cardId: 'sample-2003-topps-chrome-115' },
  { title: '2000 Bowman Brady #236', cardId: 'sample-2000-bowman-236' },
  { title: '2011 Topps Update Trout #US175', cardId: 'sample-2011-topps-update-us175' },
];

async function startSampleShow(host: Account): Promise<Show> {
  const { items: staleShows } = await host.call(showEndpoints.listShows, {
    query: { hostId: host.id, status: 'live' },
  });
  for (const { id } of staleShows) await host.call(showEndpoints.endShow, { params: { id } });

  const distinctLots = await Promise.all(
    SAMPLE_CARDS.map(async (card, index) => {
      const photoUrl = await uploadPhoto(host, await renderSlabPhoto((205 + index * 55) % 360));
      return { ...card, grade: 'PSA 9', photoUrl, startCents: 100, durationSec: 15 };
    }),
  );
  const lots = Array.from({ length: LOT_COUNT / distinctLots.length }, () => distinctLots).flat();
  const show = await startShow(host, {
    title: 'Sample show: $1 starts',
    lots,
    firstItemShippingCents: 450,
    furtherItemShippingCents: 50,
  });
  await host.call(showEndpoints.pinMessage, {
    params: { id: show.id },
    body: { text: 'A sample show with sample bidders. No real money moves.' },
  });
  return show;
}

async function runShow(
  { url, relay, server }: Environment,
  show: Show,
  host: Account,
  audience: Account[],
): Promise<void> {
  const signal = server.scheduler.stopSignal;
  const sockets = await Promise.all(
    audience.map(({ token }) => connectSocket(url, { token, channel: `show:${show.id}` })),
  );
  const stopClip = playClip(relay.startBroadcast(show.id));

  async function sellLots(lotCount: number): Promise<void> {
    for (let soldCount = 0; soldCount < lotCount; soldCount++) {
      await host.call(showEndpoints.openNextLot, { params: { id: show.id } });
      await playAudience(audience, show.id, signal);
      await sleep(PAUSE_BETWEEN_LOTS_MS, undefined, { signal });
    }
  }

  try {
    await addSampleBreak(host, show.id, 'pick', audience);
    for (let openedCount = 0; openedCount < show.lotCount; openedCount += LOTS_PER_GIVEAWAY) {
      const giveaway = await openGiveaway(host, show.id);
      await sellLots(LOTS_PER_GIVEAWAY - 1);
      await drawGiveaway(host, giveaway.id);
      // The result stays on screen for one lot.
      await sellLots(1);
    }
  } finally {
    stopClip();
    for (const socket of sockets) socket.close();
  }
}

/** Resolves when the sample show is live. It then runs in the background, and starts over after its last lot. */
export async function startSampleLiveShow(
  environment: Environment,
  host: Account,
  audience: Account[],
): Promise<void> {
  const { scheduler } = environment.server;
  let show = await startSampleShow(host);
  scheduler.runInBackground('run-sample-show', async () => {
    try {
      for (;;) {
        await runShow(environment, show, host, audience);
        show = await startSampleShow(host);
      }
    } catch (error) {
      if (!scheduler.stopSignal.aborted) throw error;
    }
  });
}
