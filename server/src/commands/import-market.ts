import { Command } from 'commander';

export const importMarketCommand = new Command('import-market');
