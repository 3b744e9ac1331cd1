import { showEndpoints, type Lot, type Show } from '@lca/contract/shows';
import { signUp, startShow, type Account } from '../api-actions';
import type { Environment } from '../environment';
import { connectSocket, type RecordingSocket } from '../socket-client';
import { setAuctionTimeLeft } from './test-environment';

interface LiveLot {
  host: Account;
  show: Show;
  lot: Lot;
  /** An anonymous viewer's socket, subscribed before the lot opened. */
  room: RecordingSocket;
}

/** A new host's live show with its first lot open. */
export async function openLiveLot(
  { url }: Pick<Environment, 'url'>,
  showInput?: Parameters<typeof startShow>[1],
): Promise<LiveLot> {
  const host = await signUp(url);
  const show = await startShow(host, showInput);
  const room = await connectSocket(url, { channel: `show:${show.id}` });
  const lot = await host.call(showEndpoints.openNextLot, { params: { id: show.id } });
  return { host, show, lot, room };
}

/** Ends the lot's time now, and resolves to its `lot_closed` event. */
export async function closeLot(
  environment: Environment,
  lot: Pick<Lot, 'id' | 'showId'>,
): Promise<Record<string, unknown>> {
  const socket = await connectSocket(environment.url, { channel: `show:${lot.showId}` });
  await setAuctionTimeLeft(environment, lot.id, 0);
  return socket.waitForEvent('lot_closed').finally(socket.close);
}
