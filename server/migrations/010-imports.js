import { sql } from 'kysely';
import {
  belongsTo,
  createTable,
  optional,
  primaryKey,
  required,
  withDefault,
} from '../adapters/database/columns.js';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(db, 'imports', {
    id: primaryKey,
    fileName: required('text'),
    status: required('text'),
    done: withDefault('integer', 0),
    total: withDefault('integer', 0),
    staffName: required('text'),
    createdAt: required('text'),
    refusal: optional('text'),
    report: optional('json'),
  });
  await createTable(
    db,
    'importFileParts',
    {
      importId: required('text'),
      position: required('integer'),
      createdAt: required('text'),
      base64: required('text'),
    },
    { key: ['importId', 'position'] },
  );
  await createTable(
    db,
    'importSources',
    { key: primaryKey, productId: belongsTo('products') },
    { indexes: [['productId']] },
  );
  await createTable(db, 'importLock', { id: primaryKey });
  await sql`insert into "importLock" (id) values ('catalog')`.execute(db);
  await createTable(db, 'copiedImages', { link: primaryKey, url: required('text') });
  await createTable(db, 'imageCopy', {
    id: primaryKey,
    status: withDefault('text', 'idle'),
    total: withDefault('integer', 0),
    copied: withDefault('integer', 0),
    failed: withDefault('integer', 0),
    failures: withDefault('json', '[]'),
  });
  await sql`insert into "imageCopy" (id) values ('latest')`.execute(db);
}
