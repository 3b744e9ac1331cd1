import { program } from 'commander';
import { checkGatewayCommand } from './commands/check-gateway';
import { exportPayoutsCommand } from './commands/export-payouts';
import { importMarketCommand } from './commands/import-market';
import { promoteCommand } from './commands/promote';
import { runEntryPoint } from './platform/startup-error';

program
  .name('npm run admin --')
  .description("The operator's commands. They use the database at DATABASE_URL.");
program.addCommand(promoteCommand);
program.addCommand(exportPayoutsCommand);
program.addCommand(importMarketCommand);
program.addCommand(checkGatewayCommand);

await runEntryPoint(() => program.parseAsync());
