import type { AddLotsInput, NewLot } from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BatchPreviewSheet } from '../../features/shows/bulk/batch-preview-sheet';
import type { LotBatch } from '../../features/shows/bulk/lot-batch';
import { NumberedSource } from '../../features/shows/bulk/numbered-source';
import { RowsSource } from '../../features/shows/bulk/rows-source';
import { UnsoldSource } from '../../features/shows/bulk/unsold-source';
import { ChipGroup } from '../../ui/chips';
import { Sheet, SheetDiscardGuard } from '../../ui/sheet';
import { EDGE } from '../../ui/theme';
import { CollectionSource } from './collection-source';

const SOURCES = [
  { value: 'rows', label: 'Rows' },
  { value: 'numbered', label: 'Numbered' },
  { value: 'collection', label: 'Collection' },
  { value: 'unsold', label: 'Unsold' },
] as const;

interface BulkLotsSheetProps {
  existingLots: NewLot[];
  onAdd: (input: AddLotsInput) => unknown;
  onClose: () => void;
}

export function BulkLotsSheet({ existingLots, onAdd, onClose }: BulkLotsSheetProps): ReactNode {
  const [source, setSource] = useState<(typeof SOURCES)[number]['value']>('rows');
  // Kept here, so that it survives a look at another source.
  const [pastedText, setPastedText] = useState('');
  const [batch, setBatch] = useState<LotBatch | null>(null);

  // The server still offers a lot that only an unsaved show carries.
  function previewUnsoldLots({ lots }: LotBatch): void {
    const carriedIds = new Set(existingLots.map((lot) => lot.sourceLotId));
    setBatch({ lots: lots.filter((lot) => !carriedIds.has(lot.sourceLotId)) });
  }

  async function addLots(input: AddLotsInput): Promise<void> {
    await onAdd(input);
    onClose();
  }

  return (
    <Sheet holdsList title="Add lots in bulk" onClose={onClose}>
      <View style={styles.sources}>
        <ChipGroup label="Source" options={SOURCES} value={source} onChange={setSource} />
      </View>
      {source === 'collection' ? (
        <CollectionSource onPreview={setBatch} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {source === 'rows' && (
            <RowsSource text={pastedText} onChangeText={setPastedText} onPreview={setBatch} />
          )}
          {source === 'numbered' && <NumberedSource onPreview={setBatch} />}
          {source === 'unsold' && <UnsoldSource onPreview={previewUnsoldLots} />}
        </ScrollView>
      )}
      {batch && (
        <BatchPreviewSheet
          batch={batch}
          existingLots={existingLots}
          onAdd={addLots}
          onClose={() => setBatch(null)}
        />
      )}
      <SheetDiscardGuard hasUnsavedChanges={pastedText.trim() !== ''} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: EDGE },
  content: { padding: EDGE, gap: 16 },
});
