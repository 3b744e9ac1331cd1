import type { Environment } from '../environment';
import { signInSampleAccount } from './accounts';
import { publishSampleListings } from './listings';
import { startSampleLiveShow } from './live-show';
import { loadSampleMarket } from './market';
import { scheduleSampleShows } from './upcoming-shows';

const AUDIENCE_HANDLES = ['slabby_bot', 'mintcorners_bot', 'jr_fan_bot', 'waxpack_bot'];

/** Safe to run at every start: each step adds only what is missing. */
export async function startSamples(environment: Environment): Promise<void> {
  const host = await signInSampleAccount(environment, 'sample_northside');
  const audience = await Promise.all(
    AUDIENCE_HANDLES.map((handle) => signInSampleAccount(environment, handle)),
  );
  await loadSampleMarket(environment);
  await publishSampleListings(environment);
  await scheduleSampleShows(environment);
  await startSampleLiveShow(environment, host, audience);
}
