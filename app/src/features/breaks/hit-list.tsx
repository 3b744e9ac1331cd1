import { formatSpotName, type Board, type Hit } from '@lca/contract/breaks';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Text } from '../../ui/text';

const PAGE_SIZE = 20;

export function HitList({ board, onEdit }: { board: Board; onEdit?: (hit: Hit) => void }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (board.hits.length === 0) return null;
  const spotNamesById = new Map(board.spots.map((spot) => [spot.id, formatSpotName(spot)]));
  return (
    <Column>
      <Text variant="label" role="heading">
        Hits ({board.hits.length})
      </Text>
      {board.hits.slice(0, visibleCount).map((hit) => (
        <ListRow
          key={hit.id}
          leading={<Thumbnail url={hit.photoUrl} name={hit.title} />}
          title={hit.title}
          subtitle={[spotNamesById.get(hit.spotId), hit.ownerHandle].join(' · ')}
          onPress={onEdit && (() => onEdit(hit))}
        />
      ))}
      {board.hits.length > visibleCount && (
        <Button variant="plain" label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Column>
  );
}
