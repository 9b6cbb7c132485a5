import { Readable } from 'node:stream';
import { Type } from '@sinclair/typebox';
import { staffRoute } from '../../http/route.js';
import { MAX_CATALOG_FILE_BYTES } from '../../rules/limits.js';
import { listOf, PageQuery } from '../../rules/shapes/common.js';
import {
  CatalogImport,
  ImageCopy,
  ImportOptions,
  ImportSummary,
} from '../../rules/shapes/imports.js';
import { imageCopyJob, readImageCopy, startImageCopy } from './imageCopyJob.js';
import {
  checkImport,
  listImports,
  pruneImports,
  readImport,
  runImport,
  startImport,
  uploadFile,
} from './uploads.js';

/** @type {import('../feature.js').Feature} */
export const imports = {
  routes: [
    staffRoute(
      'POST /staff/imports',
      {
        summary: 'Upload the catalog file in the body, to preview it',
        query: Type.Object({ fileName: Type.Optional(Type.String({ maxLength: 255 })) }),
        maxBytes: MAX_CATALOG_FILE_BYTES,
        reply: CatalogImport,
      },
      ({ shop, user, query, bytes }) =>
        uploadFile(shop, user, query.fileName || 'catalog.csv', bytes),
    ),
    staffRoute(
      'GET /staff/imports',
      { summary: 'Uploaded files, newest first', query: PageQuery, reply: listOf(ImportSummary) },
      ({ shop, query }) => listImports(shop, query),
    ),
    staffRoute(
      'GET /staff/imports/:id',
      { summary: "An import's preview, progress or report", reply: CatalogImport },
      ({ shop, params }) => readImport(shop, params.id),
    ),
    staffRoute(
      'POST /staff/imports/:id/start',
      { summary: 'Import a previewed file', body: ImportOptions, reply: CatalogImport },
      ({ shop, user, params, body }) => startImport(shop, user, params.id, body),
    ),
    staffRoute(
      'GET /staff/export',
      { summary: 'The catalog as a Shopify product CSV' },
      async ({ shop, reply }) => {
        const { exportFile } = await import('./exportFile.js');
        reply.type('text/csv; charset=utf-8');
        return Readable.from(exportFile(shop));
      },
    ),
    staffRoute(
      'GET /staff/image-copy',
      { summary: 'How the copying of linked photos stands', reply: ImageCopy },
      ({ shop }) => readImageCopy(shop),
    ),
    staffRoute(
      'POST /staff/image-copy',
      { summary: 'Copy every linked photo into the store', reply: ImageCopy },
      ({ shop }) => startImageCopy(shop),
    ),
  ],
  jobs: [checkImport, runImport, imageCopyJob],
  chores: [pruneImports],
};
