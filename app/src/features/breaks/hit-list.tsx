import { formatSpotName, type Board, type Hit } from '@lca/contract/breaks';
import type { ReactNode } from 'react';
import { ExpandableRows } from '../../ui/expandable-rows';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Text } from '../../ui/text';

export function HitList({ board, onEdit }: { board: Board; onEdit?: (hit: Hit) => void }): ReactNode {
  if (board.hits.length === 0) return null;
  const spotNamesById = new Map(board.spots.map((spot) => [spot.id, formatSpotName(spot)]));
  return (
    <Column>
      <Text variant="label" role="heading">
        Hits ({board.hits.length})
      </Text>
      <ExpandableRows
        items={board.hits}
        renderItem={(hit) => (
          <ListRow
            key={hit.id}
            leading={<Thumbnail url={hit.photoUrl} name={hit.title} />}
            title={hit.title}
            subtitle={[spotNamesById.get(hit.spotId), hit.ownerHandle].join(' · ')}
            onPress={onEdit && (() => onEdit(hit))}
          />
        )}
      />
    </Column>
  );
}
