// Exports the production app for every platform, and fails if a module from dev/ is in any bundle.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { REPOSITORY_ROOT, runExpo } from '../expo';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'app/.cache/export');
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        sourceMapSchema.parse(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))).sources,
    );
}

await runExpo('app', [
  'export',
  '--platform',
  'all',
  '--no-bytecode',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const platform of ['ios', 'android', 'web']) {
  const ownModules = listBundledModules(platform).filter((source) => !source.includes('node_modules'));
  if (!ownModules.some((source) => source.endsWith('create-app.tsx')))
    throw new Error(`The ${platform} bundle lacks the app`);
  const standIns = ownModules.filter((source) => /(^|\/)(dev|server)\//.test(source));
  if (standIns.length > 0) throw new Error(`The ${platform} bundle contains ${standIns.join(', ')}`);
  console.log(`${platform}: ${ownModules.length} modules of the app, none from dev/ or server/`);
}
