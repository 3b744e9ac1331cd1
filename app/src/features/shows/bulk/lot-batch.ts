import type { ImportedLot, LotImport } from '@lca/contract/lot-imports';
import type { NewLot } from '@lca/contract/shows';

/** What a source of lots hands to the preview, which fills in the terms that a lot lacks. */
export interface LotBatch extends Partial<Omit<LotImport, 'lots'>> {
  lots: (ImportedLot & Partial<NewLot>)[];
}

export interface LotSourceProps {
  onPreview: (batch: LotBatch) => void;
}
