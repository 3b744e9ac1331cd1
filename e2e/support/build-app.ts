import path from 'node:path';
import { REPOSITORY_ROOT, runExpo } from '@lca/dev/expo';

export const WEB_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

/** Exports the dev entry for browsers. Set SKIP_APP_BUILD=1 to reuse the previous export. */
export default async function buildApp() {
  if (!process.env.SKIP_APP_BUILD) await runExpo('dev', ['export', '--platform', 'web', '--no-minify']);
}
