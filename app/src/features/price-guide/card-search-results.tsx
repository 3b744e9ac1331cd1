import type { Category } from '@lca/contract/categories';
import { calculateChangeRatio, priceGuideEndpoints, type ValuedCard } from '@lca/contract/price-guide';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { PagedList } from '../../ui/paged-list';
import { EmptyState } from '../../ui/states';
import { CardRow, type CardRowPrice } from './card-row';
import { describeBasis } from './describe-estimate';

export const CARD_SEARCH_PLACEHOLDER = 'Player, set, year or number';

interface CardSearchResultsProps {
  text: string;
  category?: Category;
  onPick: (card: ValuedCard) => void;
}

function toRowPrice({ estimate, gradeKey }: ValuedCard): CardRowPrice | null {
  if (!estimate) return null;
  return {
    valueCents: estimate.valueCents,
    changeRatio: calculateChangeRatio(estimate.valueCents, estimate.previousCents),
    caption: `${gradeKey} · ${describeBasis(estimate)}`,
    isSample: estimate.isSample,
  };
}

/** The cards that match `text`, most traded first. */
export function CardSearchResults({ text, category, onPick }: CardSearchResultsProps): ReactNode {
  const query = useApiPages(
    priceGuideEndpoints.searchCards,
    { query: { q: text, category } },
    { keepPrevious: true },
  );
  return (
    <PagedList
      query={query}
      estimatedItemSize={81}
      renderItem={(card) => <CardRow card={card} price={toRowPrice(card)} onPress={() => onPick(card)} />}
      empty={
        <EmptyState
          icon={Search}
          title="No cards found"
          message="Try fewer words, like “89 griffey” or “charizard 4”."
        />
      }
    />
  );
}
