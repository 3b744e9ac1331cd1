import { importDataset } from '@lca/server/features/price-guide/index';
import type { Environment } from '../../environment';
import { createSampleDataset } from './sample-dataset';

/** Adds the sample cards, and their sales up to now. */
export async function loadSampleMarket({ server }: Environment): Promise<void> {
  await importDataset(server.db, createSampleDataset(new Date()), {
    onLineSkipped({ lineNumber, reason }) {
      throw new Error(`Generated sale ${lineNumber} is invalid: ${reason}`);
    },
  });
}
