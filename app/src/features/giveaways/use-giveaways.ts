import {
  giveawayEndpoints,
  type Giveaway,
  type GiveawayEvent,
  type ViewerGiveaway,
} from '@lca/contract/giveaways';
import { useState } from 'react';
import { invalidateEndpoints, useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useChannel } from '../../api/use-channel';
import { mergeGiveaway, selectNewerGiveaway } from './giveaway-state';

export const GIVEAWAY_QUERIES = [giveawayEndpoints.listGiveaways, giveawayEndpoints.getGiveaway];

/** The newest giveaway that the show's channel has carried since mount. `giveawayId` ignores all others. */
function usePublishedGiveaway(showId: string, giveawayId?: string): Giveaway | undefined {
  const { queryClient } = useRuntime();
  const [published, setPublished] = useState<Giveaway>();
  function applyEvent({ giveaway }: GiveawayEvent): void {
    if (giveawayId === undefined || giveaway.id === giveawayId)
      setPublished((current) => selectNewerGiveaway(current, giveaway));
  }
  useChannel<GiveawayEvent>(`show:${showId}`, {
    subscribed: () => void invalidateEndpoints(queryClient, GIVEAWAY_QUERIES),
    giveaway_open: applyEvent,
    giveaway_updated: applyEvent,
    giveaway_drawn: applyEvent,
  });
  return published;
}

export function useLatestGiveaway(showId: string): ViewerGiveaway | undefined {
  const query = useApiQuery(giveawayEndpoints.listGiveaways, { params: { id: showId }, query: { limit: 1 } });
  const fetched = query.data?.items[0];
  const published = usePublishedGiveaway(showId);
  return published ? mergeGiveaway(fetched, published) : fetched;
}

/** Keeps `fetched` current, and stays on it when the show's next giveaway opens. */
export function useLiveGiveaway(fetched: ViewerGiveaway): ViewerGiveaway {
  const published = usePublishedGiveaway(fetched.showId, fetched.id);
  return published ? mergeGiveaway(fetched, published) : fetched;
}
