import { priceGuideEndpoints } from '@lca/contract/price-guide';
import type { Platform } from '../../platform/platform';
import { assertRangeAllowed, assertVip } from '../vip';
import { searchCards } from './card-search';
import { getCard } from './cards';
import { refreshCard, refreshCardJob } from './internal-sales';
import { registerNightlyRefresh, type NightlyRefreshDependencies } from './nightly-refresh';
import { compareGrades, getCardChart, getCardProfile } from './profile';
import { getMarketTrends } from './trends';
import { estimateValues } from './valuation';

export function registerPriceGuide(
  dependencies: NightlyRefreshDependencies & Pick<Platform, 'router' | 'sockets'>,
): void {
  const { db, router, jobs, sockets } = dependencies;
  registerNightlyRefresh(dependencies);
  sockets.defineChannel('card', {});
  jobs.handle(refreshCardJob, ({ cardId }) => db.transact((tx) => refreshCard(tx, cardId)));

  router.handle(priceGuideEndpoints.searchCards, ({ query }) => searchCards(db, query));
  router.handle(priceGuideEndpoints.getTrends, ({ query }) => getMarketTrends(db, query.category));
  router.handle(priceGuideEndpoints.getCard, async ({ params, query }) =>
    getCardProfile(db, await getCard(db, params.id), query.grade),
  );
  router.handle(priceGuideEndpoints.getEstimate, async ({ params, query: { grade } }) => {
    const card = await getCard(db, params.id);
    const [estimate = null] = await estimateValues(db, [{ cardId: card.id, grade }]);
    return { grade, estimate };
  });
  router.handle(priceGuideEndpoints.getChart, async ({ params, query, session }) => {
    await assertRangeAllowed(db, session?.userId, query.range);
    return getCardChart(db, await getCard(db, params.id), query.grade, query.range);
  });
  router.handle(priceGuideEndpoints.compareGrades, async ({ params, query, session }) => {
    await assertVip(db, session.userId, 'Comparing grades is for VIP members.');
    return { series: await compareGrades(db, await getCard(db, params.id), query.range) };
  });
}
