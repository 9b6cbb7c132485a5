/** An import by staff: uploaded, previewed and then confirmed, by whichever processes are running. */
/** @import { Job } from '../../jobs/queue.js' */
/** @import { User } from '../../rules/shapes/account.js' */
/** @import { CatalogImport, ImportOptions } from '../../rules/shapes/imports.js' */
/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { pageOf } from '../../adapters/database/paging.js';
import { enqueue } from '../../jobs/queue.js';
import { brokenRule, conflict, notFound, Refusal } from '../../refusals.js';
import { countsLine } from '../../rules/imports.js';
import { DAY_SECONDS, timestamp, transact } from '../../shop.js';
import { logStaffAction } from '../audit/staffActions.js';
import { readParts, removeParts, saveParts } from './fileParts.js';
import { nowAndThen } from './pacing.js';

const MAX_ATTEMPTS = 5;
const PREVIEW_SECONDS = DAY_SECONDS;
const REPORT_SECONDS = 90 * DAY_SECONDS;

/** @type {typeof import('./importFile.js').importFile} */
const importFile = async (...given) => (await import('./importFile.js')).importFile(...given);

/** @type {(shop: Shop, id: string, changes: Partial<CatalogImport>) => Promise<unknown>} */
const update = ({ db }, id, changes) =>
  db.updateTable('imports').set(changes).where('id', '=', id).execute();

/** @type {(shop: Shop, id: string) => Promise<CatalogImport | undefined>} */
const findImport = ({ db }, id) =>
  db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();

/** @type {(shop: Shop, id: string) => Promise<CatalogImport>} */
export async function readImport(shop, id) {
  const found = await findImport(shop, id);
  if (!found) throw notFound('import');
  return found;
}

/**
 * @param {Shop} shop
 * @param {{ limit?: number, cursor?: string }} page
 */
export const listImports = (shop, page) =>
  pageOf(
    shop.db
      .selectFrom('imports')
      .select(['id', 'fileName', 'status', 'done', 'total', 'staffName', 'createdAt']),
    page,
  );

/** @type {(shop: Shop, staff: User, fileName: string, bytes: Buffer) => Promise<CatalogImport>} */
export async function uploadFile(shop, staff, fileName, bytes) {
  if (bytes.length === 0) throw brokenRule('bad_file', 'That file is empty.');
  const id = newId();
  await saveParts(shop, id, bytes);
  await transact(shop, async (tx) => {
    const about = { id, fileName, staffName: staff.displayName, createdAt: timestamp(tx) };
    await tx.db
      .insertInto('imports')
      .values({ ...about, status: 'checking', done: 0, total: 0 })
      .execute();
    await enqueue(tx, checkImport, { id });
  });
  return readImport(shop, id);
}

/** @type {(shop: Shop, staff: User, id: string, options: ImportOptions) => Promise<CatalogImport>} */
export const startImport = (shop, staff, id, { updateStock, untrackedStock }) =>
  transact(shop, async (tx) => {
    const started = await tx.db
      .updateTable('imports')
      .set({ status: 'importing' })
      .where('id', '=', id)
      .where('status', '=', 'ready')
      .returningAll()
      .executeTakeFirst();
    if (!started) {
      await readImport(tx, id);
      throw conflict('not_ready', 'This file is not waiting to be imported.');
    }
    const by = { id: staff.id, displayName: staff.displayName };
    await enqueue(tx, runImport, { id, staff: by, options: { updateStock, untrackedStock } });
    return started;
  });

/**
 * Does the step that an import is waiting for, unless an earlier run of the job did.
 * @param {Shop} shop
 * @param {string} id
 * @param {CatalogImport['status']} status
 * @param {(bytes: Buffer, upload: CatalogImport) => Promise<unknown>} step
 */
async function takeStep(shop, id, status, step) {
  const upload = await findImport(shop, id);
  if (upload?.status !== status) return;
  try {
    await step(await readParts(shop, id), upload);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await update(shop, id, { status: 'refused', refusal: error.message });
  }
}

/** @type {Job<{ id: string }>} */
export const checkImport = {
  kind: 'check-import',
  concurrency: 1,
  maxAttempts: MAX_ATTEMPTS,
  run: (shop, { id }) =>
    takeStep(shop, id, 'checking', async (bytes) => {
      const report = await importFile(shop, bytes, { dryRun: true });
      const total = report.productsAdded + report.productsChanged + report.productsUnchanged;
      await update(shop, id, { status: 'ready', report, total });
    }),
};

/** @type {Job<{ id: string, staff: Pick<User, 'id' | 'displayName'>, options: ImportOptions }>} */
export const runImport = {
  kind: 'run-import',
  concurrency: 1,
  maxAttempts: MAX_ATTEMPTS,
  run: (shop, { id, staff, options }) =>
    takeStep(shop, id, 'importing', async (bytes, { fileName, total }) => {
      const onProgress = nowAndThen((/** @type {number} */ done) => update(shop, id, { done }));
      const report = await importFile(shop, bytes, { ...options, staffId: staff.id, onProgress });
      await transact(shop, async (tx) => {
        await update(tx, id, { status: 'done', done: total, report });
        const text = `Imported ${fileName}: ${countsLine(report)}`;
        await logStaffAction(tx, staff, { action: 'import', text, link: `/staff/import?id=${id}` });
      });
    }),
};

/** A preview that nobody confirms goes after a day, and a report after three months. @type {import('../../jobs/queue.js').Chore} */
export const pruneImports = {
  everySeconds: 600,
  async run(shop) {
    const dayAgo = timestamp(shop, -PREVIEW_SECONDS);
    await shop.db
      .deleteFrom('imports')
      .where((row) =>
        row.or([
          row('createdAt', '<', timestamp(shop, -REPORT_SECONDS)),
          row('createdAt', '<', dayAgo).and('status', '=', 'ready'),
        ]),
      )
      .execute();
    await removeParts(shop, dayAgo);
  },
};
