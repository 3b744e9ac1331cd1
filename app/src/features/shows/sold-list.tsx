import { formatCents } from '@lca/contract/money';
import { showResultEndpoints, type ShowSale } from '@lca/contract/show-results';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement, ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { Badge } from '../../ui/badge';
import { joinFacts } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Thumbnail } from '../../ui/photo';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { RESULT_QUERY_OPTIONS } from './use-show-totals';

const STATUS_BADGES = {
  confirming: { label: 'Confirming', color: 'muted' },
  paid: { label: 'Paid', color: 'green' },
  failed: { label: 'Payment failed', color: 'red' },
  refunded: { label: 'Refunded', color: 'muted' },
} as const;

function describeFailureOutcome({ status, lot }: ShowSale): string | null {
  if (status !== 'failed' || !lot) return null;
  if (lot.status === 'settling') return 'Trying the next bidder';
  return lot.status === 'sold' ? 'Sold to the next bidder' : 'Not sold';
}

interface SoldListProps {
  showId: string;
  header?: ReactElement;
  /** Returns what a tap on `sale` does, if anything. */
  getSaleAction: (sale: ShowSale) => { label?: string; onPress: () => void } | null;
}

export function SoldList({ showId, header, getSaleAction }: SoldListProps): ReactNode {
  const query = useApiPages(
    showResultEndpoints.listSales,
    { params: { id: showId }, query: {} },
    RESULT_QUERY_OPTIONS,
  );

  function renderSale(sale: ShowSale): ReactElement {
    const action = getSaleAction(sale);
    return (
      <ListRow
        leading={<Thumbnail url={sale.photoUrl} name={sale.title} />}
        overline={action?.label}
        title={sale.lot ? `${sale.lot.order}. ${sale.title}` : sale.title}
        subtitle={joinFacts([sale.buyerHandle, describeFailureOutcome(sale)])}
        value={
          <Column gap={4} align="flex-end">
            <Text variant="label" isNumeric>
              {formatCents(sale.itemCents)}
            </Text>
            <Badge {...STATUS_BADGES[sale.status]} />
          </Column>
        }
        onPress={action?.onPress}
      />
    );
  }
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderSale}
      estimatedItemSize={81}
      empty={
        <EmptyState
          icon={Gavel}
          title="Nothing sold"
          message="Each sale is listed here, with any payment that fails."
        />
      }
    />
  );
}
