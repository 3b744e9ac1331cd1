import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { CARD_SEARCH_PLACEHOLDER, CardSearchResults } from '../../features/price-guide/card-search-results';
import { MarketTrendsSection } from '../../features/price-guide/market-trends';
import { CategoryFilter } from '../../ui/category-filter';
import { Screen } from '../../ui/screen';
import { SearchField, searchParamSchema } from '../../ui/search-field';
import { categoryParamSchema, useRouteParams } from '../../ui/use-route-params';

const paramsSchema = z.object({ q: searchParamSchema, category: categoryParamSchema });

export function PriceGuideScreen(): ReactNode {
  const navigation = useNavigation();
  const [{ q: text, category }, setParams] = useRouteParams(paramsSchema);
  const toolbar = (
    <>
      <SearchField placeholder={CARD_SEARCH_PLACEHOLDER} value={text} onSearch={(q) => setParams({ q })} />
      <CategoryFilter value={category} onChange={(value) => setParams({ category: value })} />
    </>
  );
  return (
    <Screen title="Price guide" isFullWidth holdsList={text !== ''} toolbar={toolbar}>
      {text === '' ? (
        <MarketTrendsSection category={category} />
      ) : (
        <CardSearchResults
          text={text}
          category={category}
          onPick={(card) => navigation.navigate('Card', { cardId: card.id })}
        />
      )}
    </Screen>
  );
}
