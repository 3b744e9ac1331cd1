import type { Giveaway, ViewerGiveaway } from '@lca/contract/giveaways';

/** Events may be repeated or arrive in any order: an older giveaway or version never replaces a newer one. */
export function selectNewerGiveaway(current: Giveaway | undefined, incoming: Giveaway): Giveaway {
  if (!current) return incoming;
  if (incoming.id === current.id) return incoming.version > current.version ? incoming : current;
  return incoming.position > current.position ? incoming : current;
}

/** Only a fetched giveaway says whether the viewer has entered; events are the same for everyone. */
export function mergeGiveaway(fetched: ViewerGiveaway | undefined, published: Giveaway): ViewerGiveaway {
  const giveaway = selectNewerGiveaway(fetched, published);
  return { ...giveaway, hasEntered: fetched?.id === giveaway.id && fetched.hasEntered };
}
