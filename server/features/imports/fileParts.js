/** An uploaded file is kept in the database, in parts small enough to hold nobody up. */
/** @import { Shop } from '../../shop.js' */
import { setImmediate } from 'node:timers/promises';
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

/** @type {(shop: Shop, importId: string) => Promise<Buffer>} */
export async function readParts({ db }, importId) {
  const parts = [];
  for (; ; await setImmediate()) {
    const part = await db
      .selectFrom('importFileParts')
      .select('base64')
      .where('importId', '=', importId)
      .where('position', '=', parts.length)
      .executeTakeFirst();
    if (!part) return Buffer.concat(parts);
    parts.push(Buffer.from(part.base64, 'base64'));
  }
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
