import { execFileSync } from 'node:child_process';
import { runEntryPoint } from '@lca/server/platform/startup-error';
import { createTemporaryDatabase } from './databases';

await runEntryPoint(async () => {
  const database = await createTemporaryDatabase();
  try {
    execFileSync('npx', ['kysely-codegen', '--url', database.url, ...process.argv.slice(2)], {
      stdio: 'inherit',
    });
  } finally {
    await database.drop();
  }
});
