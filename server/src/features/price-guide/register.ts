import { priceGuideEndpoints } from '@lca/contract/price-guide';
import type { Platform } from '../../platform/platform';
import { refreshCard, refreshCardJob } from './internal-sales';
import { getCard, getCardProfile } from './profile';
import { getMarketTrends } from './trends';
import { estimateValues } from './valuation';

export function registerPriceGuide(
  dependencies: Pick<Platform, 'db' | 'router' | 'jobs' | 'sockets' | 'scheduler' | 'settings' | 'logger'>,
): void {
  const { db, router, jobs, sockets } = dependencies;
  sockets.defineChannel('card', {});
  jobs.handle(refreshCardJob, ({ cardId }) => db.transact((tx) => refreshCard(tx, cardId)));

  router.handle(priceGuideEndpoints.getTrends, ({ query }) => getMarketTrends(db, query.category));
  router.handle(priceGuideEndpoints.getCard, async ({ params, query }) =>
    getCardProfile(db, await getCard(db, params.id), query.grade),
  );
  router.handle(priceGuideEndpoints.getEstimate, async ({ params, query: { grade } }) => {
    const card = await getCard(db, params.id);
    const [estimate = null] = await estimateValues(db, [{ cardId: card.id, grade }]);
    return { grade, estimate };
  });
}
