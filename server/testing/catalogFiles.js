import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { exportFile } from '../features/imports/exportFile.js';
import { importFile } from '../features/imports/importFile.js';

export const fixturePath = (format) => resolve(`server/features/imports/fixtures/${format}.csv`);
export const fixture = (format) => readFileSync(fixturePath(format), 'utf8');

export const importText = ({ shop }, content, options = {}) =>
  importFile(shop, Buffer.from(content), options);

export async function exportText({ shop }) {
  let text = '';
  for await (const piece of exportFile(shop)) text += piece;
  return text;
}

/** A Shopify file of `count` products, each with one variant and 5 in stock. */
export const manyProducts = (count) =>
  [
    'Handle,Title,Type,Variant Price,Variant Inventory Qty',
    ...Array.from({ length: count }, (_, at) => `mica-${at},Mica ${at},Range ${at % 7},3.50,5`),
  ].join('\n');

/** Every product as stored, by handle, without what differs from one store to another. */
export async function catalogOf({ shop: { db } }) {
  const products = await db.selectFrom('products').selectAll().orderBy('id').execute();
  const variants = await db.selectFrom('variants').selectAll().orderBy('position').execute();
  const memberships = await db
    .selectFrom('productCollections')
    .innerJoin('collections', 'collections.id', 'collectionId')
    .select(['productId', 'title'])
    .orderBy('title')
    .execute();
  return Object.fromEntries(
    products.map(({ id, createdAt: _, ...product }) => [
      product.handle,
      {
        ...product,
        collections: memberships.filter((row) => row.productId === id).map((row) => row.title),
        variants: variants
          .filter((row) => row.productId === id)
          .map(({ id: _id, productId: _productId, ...variant }) => variant),
      },
    ]),
  );
}

export const linesUnder = (report, title) =>
  report.findings.find((findings) => findings.title.startsWith(title))?.lines;
