import { lotImportEndpoints, MAX_LOT_FILE_BYTES, type LotImport } from '@lca/contract/lot-imports';
import { readUpload } from '../../../platform/http/upload';
import type { Platform } from '../../../platform/platform';
import { consumeRateLimit, type RateLimit } from '../../../platform/rate-limit';
import { findCards } from '../../price-guide';
import { readLots } from './read-lots';

const PREVIEWS_PER_USER: RateLimit = {
  name: 'lot-import',
  maxCount: 60,
  windowSec: 600,
  message: "That's a lot of previews. Wait a few minutes and try again.",
};

export function registerLotImports({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  async function previewLots(userId: string, source: Buffer | string): Promise<LotImport> {
    await consumeRateLimit(db, PREVIEWS_PER_USER, userId);
    const { lots, ...report } = await readLots(source);
    const cards = await findCards(
      db,
      lots.flatMap((lot) => lot.cardId ?? []),
    );
    return {
      ...report,
      lots: lots.map((lot) => ({ ...lot, cardId: cards.get(lot.cardId ?? '')?.id ?? null })),
    };
  }

  router.handle(lotImportEndpoints.readText, ({ body, session }) => previewLots(session.userId, body.text));
  router.handle(lotImportEndpoints.readFile, async ({ request, session }) =>
    previewLots(session.userId, (await readUpload(request, MAX_LOT_FILE_BYTES)).bytes),
  );
}
