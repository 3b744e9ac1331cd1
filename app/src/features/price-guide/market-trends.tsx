import type { Category } from '@lca/contract/categories';
import { priceGuideEndpoints, type MarketTrends, type Trend } from '@lca/contract/price-guide';
import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { ChipGroup, type Option } from '../../ui/chips';
import { formatCount } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { EmptyState, QueryView } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { CardRow } from './card-row';

const TREND_LISTS: Option<keyof MarketTrends>[] = [
  { value: 'risers', label: 'Risers' },
  { value: 'fallers', label: 'Fallers' },
  { value: 'mostTraded', label: 'Most traded' },
];

function TrendList({ trends }: { trends: Trend[] }): ReactNode {
  const navigation = useNavigation();
  if (trends.length === 0) {
    return (
      <EmptyState
        icon={TrendingUp}
        title="Not enough recent sales"
        message="Search for a card to see its prices."
      />
    );
  }
  return trends.map(({ card, gradeKey, medianCents, changeRatio, saleCount, isSample }) => (
    <CardRow
      key={`${card.id} ${gradeKey}`}
      card={card}
      price={{
        valueCents: medianCents,
        changeRatio,
        isSample,
        caption: `${gradeKey} · ${formatCount(saleCount, 'sale')}`,
      }}
      onPress={() => navigation.navigate('Card', { cardId: card.id, grade: gradeKey })}
    />
  ));
}

function TrendLists({ trends }: { trends: MarketTrends }): ReactNode {
  const [shownList, setShownList] = useState<keyof MarketTrends>('risers');
  return useIsWide() ? (
    <Row gap={32} align="flex-start">
      {TREND_LISTS.map(({ value, label }) => (
        <Column key={value} grow>
          <Text variant="label" color="muted" role="heading">
            {label}
          </Text>
          <TrendList trends={trends[value]} />
        </Column>
      ))}
    </Row>
  ) : (
    <Column>
      <ChipGroup label="Trend" options={TREND_LISTS} value={shownList} onChange={setShownList} />
      <TrendList trends={trends[shownList]} />
    </Column>
  );
}

export function MarketTrendsSection({ category }: { category: Category | undefined }): ReactNode {
  const query = useApiQuery(priceGuideEndpoints.getTrends, { query: { category } }, { keepPrevious: true });
  return (
    <Column gap={12}>
      <Column>
        <Heading>Market trends</Heading>
        <Text variant="caption" color="muted">
          Median price over 30 days, against the 30 days before
        </Text>
      </Column>
      <QueryView query={query}>{(trends) => <TrendLists trends={trends} />}</QueryView>
    </Column>
  );
}
