import { program } from 'commander';
import { promoteCommand } from './commands/promote';
import { runEntryPoint } from './platform/startup-error';

program
  .name('npm run admin --')
  .description("The operator's commands. They use the database at DATABASE_URL.");
program.addCommand(promoteCommand);

await runEntryPoint(() => program.parseAsync());
