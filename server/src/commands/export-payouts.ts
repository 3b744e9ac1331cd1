import { Command } from 'commander';

export const exportPayoutsCommand = new Command('export-payouts');
