import { copyLot, showResultEndpoints } from '@lca/contract/show-results';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useApiMutation, useApiQuery } from '../../../api/queries';
import { formatCount, formatDate } from '../../../ui/format';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { EmptyState, QueryPlaceholder, SkeletonRows } from '../../../ui/states';
import { showErrorToast } from '../../../ui/toast';
import type { LotSourceProps } from './lot-batch';

export function UnsoldSource({ onPreview }: LotSourceProps): ReactNode {
  const query = useApiQuery(showResultEndpoints.listShowsWithUnsoldLots, {}, { staleTime: 0 });
  const loadLots = useApiMutation(showResultEndpoints.listUnsoldLots, {
    onSuccess: ({ items }) => onPreview({ lots: items.map(copyLot) }),
    onError: showErrorToast,
  });
  if (!query.data) return <QueryPlaceholder query={query} skeleton={<SkeletonRows count={2} />} />;
  if (query.data.items.length === 0)
    return (
      <EmptyState
        icon={Repeat}
        title="Nothing to carry"
        message="When a show ends, its unsold lots wait here."
      />
    );
  return (
    <Column>
      {query.data.items.map(({ id, title, scheduledAt, unsoldLotCount }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={`${formatDate(scheduledAt)} · ${formatCount(unsoldLotCount, 'unsold lot')}`}
          onPress={() => loadLots.mutate({ params: { id } })}
        />
      ))}
    </Column>
  );
}
