import { showEndpoints } from '@lca/contract/shows';
import { uploadPhoto } from '../api-actions';
import type { Environment } from '../environment';
import { signInSampleAccount } from './accounts';
import { addSampleBreak } from './breaks';
import { renderSlabPhoto } from './slab-art';

const HOUR_MS = 3_600_000;
const BREAKER_HANDLE = 'sample_casecracker';

const UPCOMING_SHOWS = [
  {
    handle: BREAKER_HANDLE,
    title: 'Sample: hobby case night',
    category: 'sports_cards',
    hoursAhead: 5,
    hue: 140,
  },
  { handle: 'sample_holo_hut', title: 'Sample: Base Set singles', category: 'tcg', hoursAhead: 27, hue: 25 },
  {
    handle: 'sample_pennysleeve',
    title: 'Sample: 1950s baseball',
    category: 'sports_cards',
    hoursAhead: 52,
    hue: 320,
  },
] as const;

export async function scheduleSampleShows(environment: Environment): Promise<void> {
  for (const { handle, title, category, hoursAhead, hue } of UPCOMING_SHOWS) {
    const host = await signInSampleAccount(environment, handle);
    const { items } = await host.call(showEndpoints.listShows, {
      query: { hostId: host.id, status: 'scheduled' },
    });
    if (items.some((show) => Date.parse(show.scheduledAt) > Date.now())) continue;
    for (const { id } of items) await host.call(showEndpoints.endShow, { params: { id } });

    const scheduledAt = new Date((Math.floor(Date.now() / HOUR_MS) + hoursAhead) * HOUR_MS).toISOString();
    const thumbnailUrl = await uploadPhoto(host, await renderSlabPhoto(hue));
    const show = await host.call(showEndpoints.createShow, {
      body: { title, category, scheduledAt, thumbnailUrl },
    });
    if (handle === BREAKER_HANDLE) await addSampleBreak(host, show.id, 'random');
  }
}
