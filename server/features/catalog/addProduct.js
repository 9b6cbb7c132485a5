import { newId } from '../../adapters/database/database.js';
import { enforce } from '../../refusals.js';
import { productRules } from '../../rules/catalog.js';
import { timestamp, transact } from '../../shop.js';
import { noteCatalogChange } from '../search/changes.js';
import { foldedTitleOf } from '../search/foldedText.js';
import { joinCollections } from './collections.js';
import { publishTimeOf, withUtcPublishTime } from './publishTime.js';
import { readStaffProduct } from './readProduct.js';
import { insertWithSlug } from './slugs.js';
import { tidy } from './tidy.js';
import { checkVariantSet, insertVariants, newVariantRow } from './variants.js';

/**
 * @param {import('../../shop.js').Shop} shop
 * @param {string} staffId
 * @param {import('../../rules/shapes/catalogEdits.js').NewProduct} given
 */
export async function addProduct(shop, staffId, { variants, ...given }) {
  const product = {
    status: given.status ?? 'active',
    ...(await withUtcPublishTime(shop, tidy(given))),
  };
  enforce(productRules, product);
  const id = newId();
  const variantRows = variants.map((variant, position) => newVariantRow(id, variant, position));
  checkVariantSet(product.optionNames ?? [], variantRows);

  const { collectionIds = [], handle: chosen, ...fields } = product;
  const row = { ...fields, id, publishAt: publishTimeOf(shop, fields), createdAt: timestamp(shop) };
  await transact(shop, async (tx) => {
    await insertWithSlug({ id, title: row.title, chosen, field: 'handle' }, (handle) =>
      tx.db
        .insertInto('products')
        .values({ ...row, handle, foldedTitle: foldedTitleOf(row) })
        .onConflict((clash) => clash.doNothing())
        .returning('id')
        .executeTakeFirst(),
    );
    await joinCollections(tx, id, collectionIds);
    await insertVariants(tx, staffId, variantRows);
    await noteCatalogChange(tx, [id]);
  });
  return readStaffProduct(shop, id);
}
