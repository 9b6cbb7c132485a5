/**
 * A backup is a gzipped SQLite database: the store's own tables, whichever engine they came from,
 * and its images in `backup_images`. So the store's migrations also bring an old backup up to date,
 * and gzip's checksum finds any damage.
 * @import { Shop } from '../../shop.js'
 * @import { AnyDatabase } from './copyTables.js'
 */
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { Kysely, sql } from 'kysely';
import pLimit from 'p-limit';
import { sqliteFile, usesPostgres } from '../../adapters/database/database.js';
import { migrate } from '../../adapters/database/migrate.js';
import { sqliteDialect } from '../../adapters/database/sqlite.js';
import { SqliteHandle } from '../../adapters/database/sqliteHandle.js';
import { imageStoreOf } from '../../adapters/imageStore.js';
import { conflict, malformed } from '../../refusals.js';
import { copyTables, postgresRows, resumeNumbering, sqliteRows, tablesOf } from './copyTables.js';

const IMAGES = 'backup_images';
const IMAGES_AT_ONCE = 16;
/** A backup is synced to disk in pieces of this size, so that a sale's sync waits for one at most. */
const PIECE_BYTES = 2 ** 22;
const SIGNS_OF_USE = /** @type {const} */ (['users', 'products', 'collections', 'orders']);

const untyped = (/** @type {Shop['db']} */ db) =>
  /** @type {AnyDatabase} */ (/** @type {unknown} */ (db));

/**
 * @template T
 * @param {string} parent
 * @param {(folder: string) => Promise<T>} work
 */
async function inScratchFolder(parent, work) {
  const folder = await mkdtemp(join(parent, '.partial-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/**
 * @template T
 * @param {string} file
 * @param {(db: Shop['db']) => Promise<T>} work
 */
function withSqlite(file, work) {
  /** @type {Shop['db']} */
  const db = new Kysely({ dialect: sqliteDialect(file, { isScratch: true }) });
  return work(db).finally(() => db.destroy());
}

/**
 * Copies the records as they stand at one instant, without holding up any sale.
 * @type {(shop: Shop, file: string) => Promise<void>}
 */
async function snapshotRecords({ settings, db }, file) {
  if (!usesPostgres(settings)) {
    // It writes only the copy: `db` stays open, so closing this does not checkpoint the store.
    const store = new SqliteHandle(sqliteFile(settings), { isScratch: true });
    store.execute({ sql: 'vacuum into ?', parameters: [file] });
    return store.close();
  }
  await withSqlite(file, async (copy) => {
    await migrate(copy);
    const tables = await tablesOf(untyped(copy));
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((instant) =>
        copyTables(untyped(copy), tables, (table) => postgresRows(untyped(instant), table)),
      );
  });
}

/** @type {(shop: Shop, copy: AnyDatabase) => Promise<number>} */
async function addImages(shop, copy) {
  await sql`create table ${sql.table(IMAGES)} (name text primary key, bytes blob not null)`.execute(
    copy,
  );
  const store = imageStoreOf(shop);
  let count = 0;
  async function add(/** @type {string} */ name) {
    const bytes = await store.get(name);
    // A shopper may have removed a photo since the listing.
    if (!bytes) return;
    await copy.insertInto(IMAGES).values({ name, bytes }).execute();
    count += 1;
  }
  await pLimit(IMAGES_AT_ONCE).map(await store.list(), add);
  return count;
}

/**
 * `file` appears whole or not at all, readable by its owner alone.
 * @param {Shop} shop
 * @param {string} file
 */
export async function writeBackup(shop, file) {
  if (shop.settings.DATABASE_URL === 'memory')
    throw malformed('A store in memory cannot be backed up.');
  return inScratchFolder(dirname(file), async (scratch) => {
    const snapshot = join(scratch, 'store.sqlite');
    await snapshotRecords(shop, snapshot);
    const images = await withSqlite(snapshot, (copy) => addImages(shop, untyped(copy)));
    const packed = join(scratch, 'packed');
    await pipeline(
      createReadStream(snapshot, { highWaterMark: PIECE_BYTES }),
      createGzip({ level: 1, chunkSize: PIECE_BYTES }),
      createWriteStream(packed, { mode: 0o600, flags: 'as', flush: true }),
    );
    await rename(packed, file);
    return { images };
  });
}

/** @type {(file: string, snapshot: string) => Promise<void>} */
async function unpack(file, snapshot) {
  try {
    await pipeline(createReadStream(file), createGunzip(), createWriteStream(snapshot));
    await withSqlite(snapshot, (copy) =>
      untyped(copy).selectFrom(IMAGES).select('name').limit(1).execute(),
    );
  } catch (error) {
    if (!/^(Z_|SQLITE_(NOTADB|CORRUPT|ERROR))/.test(/** @type {{ code: string }} */ (error).code))
      throw error;
    throw malformed(
      `${basename(file)} is damaged, or is not a craft-shop backup. Nothing was restored.`,
    );
  }
}

/**
 * Fills an empty store, on either engine. The records go in last and in one transaction,
 * so a restore that is cut short can simply be run again.
 * @param {Shop} shop
 * @param {string} file
 */
export async function restoreBackup(shop, file) {
  for (const table of SIGNS_OF_USE) {
    if (await shop.db.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw conflict(
        'not_empty',
        `This store already has ${table}. Restore into a new DATA_DIR or database.`,
      );
    }
  }
  await mkdir(shop.settings.DATA_DIR, { recursive: true });
  return inScratchFolder(shop.settings.DATA_DIR, async (scratch) => {
    const snapshot = join(scratch, 'store.sqlite');
    await unpack(file, snapshot);
    return withSqlite(snapshot, async (db) => {
      await migrate(db);
      const copy = untyped(db);
      const names = await copy.selectFrom(IMAGES).select('name').execute();
      await pLimit(IMAGES_AT_ONCE).map(names, async ({ name }) => {
        const { bytes } = await copy
          .selectFrom(IMAGES)
          .select('bytes')
          .where('name', '=', name)
          .executeTakeFirstOrThrow();
        await imageStoreOf(shop).put(String(name), /** @type {Buffer} */ (bytes));
      });
      await copyTables(untyped(shop.db), await tablesOf(copy), (table) => sqliteRows(copy, table));
      if (usesPostgres(shop.settings)) await resumeNumbering(untyped(shop.db));
      return { images: names.length };
    });
  });
}
