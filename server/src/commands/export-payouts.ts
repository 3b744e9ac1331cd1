import { Command, InvalidArgumentError } from 'commander';
import { exportPayoutsCsv } from '../features/orders';
import { runWithStorage } from './run-with-storage';

function parseMonth(text: string): string {
  if (!/^\d{4}-(0[1-9]|1[0-2])$/.test(text)) throw new InvalidArgumentError('Use YYYY-MM, such as 2027-01.');
  return text;
}

export const exportPayoutsCommand = new Command('export-payouts')
  .description('print what every seller is owed, as CSV')
  .option('--month <YYYY-MM>', 'only the charges and refunds of this month (UTC)', parseMonth)
  .action(({ month }: { month?: string }) =>
    runWithStorage(async ({ db }) => {
      process.stdout.write(await exportPayoutsCsv(db, month));
    }),
  );
