import path from 'node:path';
import { breakEndpoints } from '@lca/contract/breaks';
import { collectionEndpoints } from '@lca/contract/collection';
import {
  collectionImportEndpoints,
  MAX_IMPORT_BYTES,
  type ImportReport,
} from '@lca/contract/collection-imports';
import { readUpload } from '../../platform/http/upload';
import type { Platform } from '../../platform/platform';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { createWorkerProcess } from '../../platform/worker-process';
import { addPurchase, deleteExpiredEdits, deleteItem, recordEdit, saveItem } from './edits';
import { exportCollection } from './export';
import { addHit } from './hits';
import type { ImportCall } from './import/import-worker';
import { listImports, undoImport } from './import/imports';
import { getItem, getSummary, listItems } from './queries';

const IMPORTS_PER_USER: RateLimit = {
  name: 'collection-imports-per-user',
  maxCount: 300,
  windowSec: 3600,
  message: "You've uploaded a lot of files. Try again in a while.",
};

const importInWorker = createWorkerProcess<ImportCall, ImportReport>(
  path.join(import.meta.dirname, 'import/import-worker.ts'),
  { concurrency: 1, maxQueuedCalls: 32 },
);

export function registerCollection({
  db,
  router,
  scheduler,
  settings,
}: Pick<Platform, 'db' | 'router' | 'scheduler' | 'settings'>): void {
  router.handle(collectionEndpoints.getSummary, ({ session, query }) =>
    getSummary(db, session.userId, query.range),
  );
  router.handle(collectionEndpoints.listItems, ({ session, query }) => listItems(db, session.userId, query));
  router.handle(collectionEndpoints.saveItem, ({ session: { userId }, params, query, body }) =>
    db.transact(async (tx) => {
      if (query.editId) await recordEdit(tx, userId, query.editId);
      await saveItem(tx, userId, params.id, body);
      return getItem(tx, userId, { id: params.id });
    }),
  );
  router.handle(collectionEndpoints.deleteItem, ({ session: { userId }, params, query }) =>
    db.transact(async (tx) => {
      if (query.editId) await recordEdit(tx, userId, query.editId);
      await deleteItem(tx, userId, params.id);
      return {};
    }),
  );
  router.handle(collectionEndpoints.addPurchase, ({ session: { userId }, body: { orderId } }) =>
    db.transact(async (tx) => {
      await addPurchase(tx, userId, orderId);
      return getItem(tx, userId, { orderId });
    }),
  );
  router.handle(breakEndpoints.addHitToCollection, async ({ session, params }) => {
    await db.transact((tx) => addHit(tx, session.userId, params.id));
    return {};
  });
  router.handle(collectionEndpoints.exportCsv, ({ session, reply }) => {
    reply.header('content-disposition', 'attachment; filename="collection.csv"');
    return exportCollection(db, session.userId);
  });

  router.handle(collectionImportEndpoints.importCsv, async ({ session, request }) => {
    await consumeRateLimit(db, IMPORTS_PER_USER, session.userId);
    const { bytes, fields } = await readUpload(request, MAX_IMPORT_BYTES);
    return importInWorker({ settings, userId: session.userId, bytes, fields });
  });
  router.handle(collectionImportEndpoints.listImports, ({ session, query }) =>
    listImports(db, session.userId, query),
  );
  router.handle(collectionImportEndpoints.undoImport, async ({ session, params }) => {
    await db.transact((tx) => undoImport(tx, session.userId, params.id));
    return {};
  });

  scheduler.addSweep('delete-expired-collection-edits', 3_600_000, () => deleteExpiredEdits(db));
}
