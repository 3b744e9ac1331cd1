import { parseGrade } from '@lca/contract/grades';
import {
  MARKET_IMPORTS_CHANNEL,
  priceGuideEndpoints,
  type CardEvent,
  type Estimate,
  type MarketImportEvent,
} from '@lca/contract/price-guide';
import { getQueryKey, useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useChannel } from '../../api/use-channel';

const { getCard, getChart, getEstimate, compareGrades } = priceGuideEndpoints;

/** Refetches a card's figures whenever its sales change. */
export function useLiveCard(cardId: string | null): void {
  const { queryClient } = useRuntime();
  function refetchCard(): void {
    for (const endpoint of [getCard, getChart, getEstimate, compareGrades]) {
      // An empty `query` matches the cached results of every grade and range.
      const queryKey = getQueryKey(endpoint, { params: { id: cardId ?? '' }, query: {} });
      void queryClient.invalidateQueries({ queryKey });
    }
  }
  useChannel<CardEvent>(cardId ? `card:${cardId}` : null, {
    subscribed: refetchCard,
    card_sales_changed: refetchCard,
  });
  useChannel<MarketImportEvent>(cardId ? MARKET_IMPORTS_CHANNEL : null, {
    market_sales_imported: refetchCard,
  });
}

/** The current guide value. Null while it loads, and without a card, a readable `grade` or any sale. */
export function useEstimate(
  cardId: string | null,
  grade: string | null,
): (Estimate & { grade: string | null }) | null {
  const parsed = parseGrade(grade ?? '');
  const standardGrade = 'grade' in parsed ? parsed.grade : null;
  const enabled = cardId !== null && 'grade' in parsed;
  const { data } = useApiQuery(
    getEstimate,
    { params: { id: cardId ?? '' }, query: { grade: standardGrade } },
    { enabled },
  );
  useLiveCard(cardId);
  return enabled && data?.estimate ? { ...data.estimate, grade: data.grade } : null;
}
