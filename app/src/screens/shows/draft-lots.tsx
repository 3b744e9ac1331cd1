import type { NewLot } from '@lca/contract/shows';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import { createBlankLot, LotSheet } from '../../features/shows/lot-sheet';
import { describeLotTerms } from '../../features/shows/lot-terms';
import { QueueButtons, type QueueSheetName } from '../../features/shows/queue-buttons';
import { ReorderSheet } from '../../features/shows/reorder-sheet';
import type { DraftLot } from '../../features/shows/show-form';
import { IconButton } from '../../ui/button';
import { ExpandableRows } from '../../ui/expandable-rows';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Heading, Text } from '../../ui/text';
import { BulkLotsSheet } from './bulk-lots-sheet';
import { LotCardFields } from './lot-card-fields';

/** The lot queue of a show that has not been saved yet. */
export function DraftLots({
  lots,
  onChange,
}: {
  lots: DraftLot[];
  onChange: (lots: DraftLot[]) => void;
}): ReactNode {
  const { createId } = useRuntime().device;
  const [sheet, setSheet] = useState<QueueSheetName | null>(null);
  const [editedLot, setEditedLot] = useState<DraftLot | null>(null);
  const closeSheet = (): void => setSheet(null);
  const omitLot = ({ id }: DraftLot): DraftLot[] => lots.filter((lot) => lot.id !== id);
  const appendLots = (newLots: NewLot[]): void =>
    onChange([...lots, ...newLots.map((lot) => ({ ...lot, id: createId() }))]);

  function moveLot(lot: DraftLot, index: number): void {
    const otherLots = omitLot(lot);
    onChange([...otherLots.slice(0, index), lot, ...otherLots.slice(index)]);
  }

  return (
    <Column gap={8}>
      <Heading>{lots.length > 0 ? `Lots (${lots.length})` : 'Lots'}</Heading>
      {lots.length === 0 && (
        <Text color="muted">Line up what you will sell. You can add more during the show.</Text>
      )}
      <QueueButtons queuedCount={lots.length} onOpen={setSheet} />
      <ExpandableRows
        items={lots}
        renderItem={(lot, index) => (
          <ListRow
            key={lot.id}
            leading={<Thumbnail url={lot.photoUrl} name={lot.title} />}
            title={`${index + 1}. ${lot.title}`}
            subtitle={describeLotTerms(lot)}
            trailing={
              <IconButton
                icon={Trash}
                color="muted"
                label={`Remove ${lot.title}`}
                onPress={() => onChange(omitLot(lot))}
              />
            }
            onPress={() => setEditedLot(lot)}
          />
        )}
      />
      {editedLot && (
        <LotSheet
          title="Edit lot"
          lot={editedLot}
          CardFields={LotCardFields}
          onSave={(changes) =>
            onChange(lots.map((lot) => (lot.id === editedLot.id ? { ...lot, ...changes } : lot)))
          }
          onClose={() => setEditedLot(null)}
        />
      )}
      {sheet === 'add' && (
        <LotSheet
          title={`Lot ${lots.length + 1}`}
          lot={createBlankLot(lots.at(-1))}
          CardFields={LotCardFields}
          onSave={(lot) => appendLots([lot])}
          onClose={closeSheet}
        />
      )}
      {sheet === 'bulk' && (
        <BulkLotsSheet existingLots={lots} onAdd={(input) => appendLots(input.lots)} onClose={closeSheet} />
      )}
      {sheet === 'reorder' && (
        <ReorderSheet lots={lots} onMove={moveLot} onClear={() => onChange([])} onClose={closeSheet} />
      )}
    </Column>
  );
}
