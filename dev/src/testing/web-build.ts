import path from 'node:path';
import { build } from 'esbuild';
import { REPOSITORY_ROOT, runExpo } from '../expo';

export const WEB_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');
const SCRIPT_DIRECTORY = path.join(WEB_DIRECTORY, '_expo/static/js/web');

/** Exports the dev entry for browsers. Set SKIP_APP_BUILD=1 to reuse the previous export. */
export async function buildWebApp(): Promise<void> {
  if (process.env.SKIP_APP_BUILD) return;
  await runExpo('dev', ['export', '--platform', 'web', '--no-minify', '--max-workers=1']);
  // Metro's own minifier takes a minute for what esbuild does in a second.
  await build({
    absWorkingDir: SCRIPT_DIRECTORY,
    entryPoints: ['*.js'],
    outdir: '.',
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
}
