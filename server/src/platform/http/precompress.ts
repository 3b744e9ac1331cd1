import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|ttf|svg|ico)$/;

async function writeCompressedCopies(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }));
}

/** Writes the Brotli and gzip copies that `serveWebApp` sends, so that no request spends CPU on compression. */
export async function precompressWebBuild(webDirectory: string): Promise<void> {
  const fileNames = await readdir(webDirectory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
      .map((fileName) => writeCompressedCopies(path.join(webDirectory, fileName))),
  );
}
