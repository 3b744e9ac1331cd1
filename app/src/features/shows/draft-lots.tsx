import { formatCents } from '@lca/contract/money';
import type { LotInput } from '@lca/contract/shows';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Heading, Text } from '../../ui/text';
import { createBlankLot, LotSheet } from './lot-sheet';

/** The lot queue of a show that has not been saved yet. */
export function DraftLots({
  lots,
  onChange,
}: {
  lots: LotInput[];
  onChange: (lots: LotInput[]) => void;
}): ReactNode {
  // An index equal to `lots.length` adds a lot.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const replaceLot = (index: number, ...replacement: LotInput[]): void =>
    onChange([...lots.slice(0, index), ...replacement, ...lots.slice(index + 1)]);

  return (
    <Column gap={8}>
      <Heading>Lots</Heading>
      {lots.length === 0 && (
        <Text color="muted">Line up what you will sell. You can add more during the show.</Text>
      )}
      <Column>
        {lots.map((lot, index) => (
          <ListRow
            key={index}
            leading={<Thumbnail url={lot.photoUrl} name={lot.title} />}
            title={`${index + 1}. ${lot.title}`}
            subtitle={`Starts at ${formatCents(lot.startCents)} · ${lot.durationSec} s`}
            trailing={
              <IconButton
                icon={Trash}
                color="muted"
                label={`Remove ${lot.title}`}
                onPress={() => replaceLot(index)}
              />
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </Column>
      <Button variant="secondary" icon={Plus} label="Add a lot" onPress={() => setEditedIndex(lots.length)} />
      {editedIndex !== null && (
        <LotSheet
          title={`Lot ${editedIndex + 1}`}
          lot={lots[editedIndex] ?? createBlankLot(lots.at(-1))}
          onSave={(lot) => replaceLot(editedIndex, lot)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
}
