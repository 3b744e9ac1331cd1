import { CATEGORY_OPTIONS, type Category } from '@lca/contract/categories';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CARD_SEARCH_PLACEHOLDER, CardSearchResults } from '../../features/price-guide/card-search-results';
import { MarketTrendsSection } from '../../features/price-guide/market-trends';
import { ChipGroup } from '../../ui/chips';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';

const CATEGORY_FILTERS = [{ value: undefined, label: 'All' }, ...CATEGORY_OPTIONS];

export function PriceGuideScreen(): ReactNode {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<Category>();
  const toolbar = (
    <>
      <SearchField placeholder={CARD_SEARCH_PLACEHOLDER} onSearch={setText} />
      <ChipGroup label="Category" options={CATEGORY_FILTERS} value={category} onChange={setCategory} />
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
