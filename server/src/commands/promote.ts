import { Command } from 'commander';
import { promoteToModerator } from '../features/accounts';
import { StartupError } from '../platform/startup-error';
import { runWithStorage } from './run-with-storage';

export const promoteCommand = new Command('promote')
  .description('make an account a moderator')
  .argument('<handle>')
  .action((handle: string) =>
    runWithStorage(async ({ db }) => {
      const isPromoted = await db.transact((tx) => promoteToModerator(tx, handle));
      if (!isPromoted) throw new StartupError(`No account has the handle "${handle}".`);
      console.log(`${handle} is now a moderator.`);
    }),
  );
