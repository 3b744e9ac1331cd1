import path from 'node:path';
import { Command } from 'commander';
import { CsvError } from 'csv-parse';
import { importDataset, openDataset, type ImportProgress, type OnLineSkipped } from '../features/price-guide';
import type { Database } from '../platform/database/database';
import { StartupError } from '../platform/startup-error';
import { runWithStorage } from './run-with-storage';

const PROGRESS_INTERVAL_MS = 2000;
const countFormat = new Intl.NumberFormat('en-US');

function formatProgress({
  readCardCount,
  changedCardCount,
  readSaleCount,
  addedSaleCount,
}: ImportProgress): string {
  return (
    `Cards: ${countFormat.format(readCardCount)} read, ${countFormat.format(changedCardCount)} new or changed. ` +
    `Sales: ${countFormat.format(readSaleCount)} read, ${countFormat.format(addedSaleCount)} new.`
  );
}

async function importDirectory(db: Database, directory: string): Promise<void> {
  let skippedLineCount = 0;
  const onLineSkipped: OnLineSkipped = ({ fileName, lineNumber, reason }) => {
    skippedLineCount++;
    console.error(`${fileName} line ${lineNumber} skipped: ${reason}`);
  };

  let lastReportMs = performance.now();
  function onProgress(progress: ImportProgress): void {
    if (performance.now() - lastReportMs < PROGRESS_INTERVAL_MS) return;
    lastReportMs = performance.now();
    console.log(formatProgress(progress));
  }

  try {
    const progress = await importDataset(db, openDataset(directory, onLineSkipped), {
      onLineSkipped,
      onProgress,
    });
    console.log(`Done. ${formatProgress(progress)} Lines skipped: ${countFormat.format(skippedLineCount)}.`);
  } catch (error) {
    throw error instanceof CsvError ? new StartupError(`cards.csv: ${error.message}`) : error;
  }
}

export const importMarketCommand = new Command('import-market')
  .description('load cards.csv and sales.jsonl into the price guide, adding only what is new')
  .argument('<directory>')
  .action((directory: string) =>
    // npm runs scripts in the package's root, and names the caller's directory in INIT_CWD.
    runWithStorage(({ db }) => importDirectory(db, path.resolve(process.env.INIT_CWD ?? '', directory))),
  );
