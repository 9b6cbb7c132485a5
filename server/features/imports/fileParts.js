/** An uploaded file is kept in the database, in parts small enough to hold nobody up. */
/** @import { Shop } from '../../shop.js' */
import { setImmediate } from 'node:timers/promises';
import { countOf } from '../../adapters/database/paging.js';
import { timestamp } from '../../shop.js';

const PART_BYTES = 512 * 1024;

/** @type {(shop: Shop, importId: string, bytes: Buffer) => Promise<void>} */
export async function saveParts(shop, importId, bytes) {
  const createdAt = timestamp(shop);
  for (let position = 0; position * PART_BYTES < bytes.length; position += 1) {
    const base64 = bytes.toString('base64', position * PART_BYTES, (position + 1) * PART_BYTES);
    await shop.db
      .insertInto('importFileParts')
      .values({ importId, position, createdAt, base64 })
      .execute();
  }
}

/**
 * Into memory that a worker thread can share, as one copy of a whole file would hold shoppers up.
 * @type {(shop: Shop, importId: string) => Promise<Buffer>}
 */
export async function readParts({ db }, importId) {
  const parts = db.selectFrom('importFileParts').where('importId', '=', importId);
  const count = await countOf(parts);
  const bytes = Buffer.from(new SharedArrayBuffer(count * PART_BYTES));
  let length = 0;
  for (let position = 0; position < count; position += 1) {
    const part = parts.select('base64').where('position', '=', position);
    length += bytes.write((await part.executeTakeFirstOrThrow()).base64, length, 'base64');
    await setImmediate();
  }
  return bytes.subarray(0, length);
}

/**
 * Removes the files of finished imports, and old ones that belong to no import.
 * @type {(shop: Shop, olderThan: string) => Promise<void>}
 */
export async function removeParts({ db }, olderThan) {
  const spent = await db
    .selectFrom('importFileParts')
    .leftJoin('imports', 'imports.id', 'importId')
    .select(['importId', 'position'])
    .where((row) =>
      row.or([
        row('status', 'in', ['done', 'refused']),
        row('imports.id', 'is', null).and('importFileParts.createdAt', '<', olderThan),
      ]),
    )
    .execute();
  for (const part of spent) {
    await db
      .deleteFrom('importFileParts')
      .where((row) => row.and(part))
      .execute();
  }
}
