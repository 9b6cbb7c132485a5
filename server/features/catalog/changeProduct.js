/** @import { User } from '../../rules/shapes/account.js' */
/** @import { ProductChanges, ProductFields, VariantChanges, VariantEdit, VariantFields } from '../../rules/shapes/catalogEdits.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { StoredProduct } from './readProduct.js' */
import { enforce, notFound } from '../../refusals.js';
import { productRules, variantRules } from '../../rules/catalog.js';
import { onlyFor } from '../../rules/fields.js';
import { formatCents } from '../../rules/money.js';
import { transact } from '../../shop.js';
import { logStaffAction } from '../audit/staffActions.js';
import { noteCatalogChange } from '../search/changes.js';
import { foldedTitleOf } from '../search/foldedText.js';
import { readStockItem } from '../stock/levels.js';
import { Clashes } from './clashes.js';
import { joinCollections } from './collections.js';
import { publishTimeOf, withUtcPublishTime } from './publishTime.js';
import { loadProduct, readStaffProduct } from './readProduct.js';
import { refuseTakenSlug } from './slugs.js';
import { tidy } from './tidy.js';
import {
  checkVariantSet,
  insertVariants,
  newVariantRow,
  requireSomethingToSell,
} from './variants.js';

/** @typedef {{ current: StoredProduct['variants'][number], changes: VariantFields }} VariantUpdate */

/**
 * Writes only the fields that are named, and never an existing variant's stock.
 * @param {Shop} shop
 * @param {User} staff
 * @param {string} id
 * @param {ProductChanges} edit
 */
export async function changeProduct(
  shop,
  staff,
  id,
  { variants = [], lastSeen, onClash, ...given },
) {
  const asked = await withUtcPublishTime(shop, tidy(given));
  await transact(shop, async (tx) => {
    const product = await lockProduct(tx, id);
    const clashes = new Clashes(onClash);
    const changes = clashes.sift({ current: product, changes: asked, lastSeen });
    enforce(onlyFor(productRules, changes), changes);
    const updates = planUpdates(product, variants, clashes);
    const added = planAdditions(product, variants);
    clashes.refuseAny();

    const reshapes = (/** @type {VariantUpdate} */ { changes: { label, options, archived } }) =>
      label || options || archived;
    if (changes.optionNames || added.length > 0 || updates.some(reshapes)) {
      const changed = new Map(updates.map((update) => [update.current.id, update.changes]));
      const kept = product.variants.map((variant) => ({ ...variant, ...changed.get(variant.id) }));
      checkVariantSet(changes.optionNames ?? product.optionNames, [...kept, ...added]);
    }

    await writeProduct(tx, product, changes);
    for (const update of updates) await writeVariant(tx, staff, product, update);
    await insertVariants(tx, staff.id, added);
    if (changes.status === 'active') await requireSomethingToSell(tx, [id]);
    await noteCatalogChange(tx, [id]);
  });
  return readStaffProduct(shop, id);
}

/**
 * @param {Shop} shop
 * @param {User} staff
 * @param {string} id
 * @param {VariantChanges} changes
 */
export async function changeVariant(shop, staff, id, changes) {
  const { productId } = await readStockItem(shop, id);
  await changeProduct(shop, staff, productId, { variants: [{ ...changes, id }] });
  return readStockItem(shop, id);
}

/** @type {(tx: Shop, id: string) => Promise<StoredProduct>} */
async function lockProduct(tx, id) {
  const found = await tx.db
    .selectFrom('products')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!found) throw notFound('product');
  return loadProduct(tx, id);
}

/**
 * In the order of their ids, in which rows are locked everywhere.
 * @type {(product: StoredProduct, edits: VariantEdit[], clashes: Clashes) => VariantUpdate[]}
 */
function planUpdates(product, edits, clashes) {
  const byId = new Map(product.variants.map((variant) => [variant.id, variant]));
  return edits
    .flatMap(({ id, lastSeen, stock: _ignored, ...given }) => {
      if (!id) return [];
      const current = byId.get(id);
      if (!current) throw notFound('variant');
      const changes = clashes.sift({
        current,
        changes: tidy(given),
        lastSeen,
        owner: current.label,
      });
      // An import archives a variant that has no price, and it needs one to come back.
      const judged =
        changes.archived === false ? { priceCents: current.priceCents, ...changes } : changes;
      enforce(onlyFor(variantRules, judged), judged);
      return Object.keys(changes).length > 0 ? [{ current, changes }] : [];
    })
    .sort((a, b) => (a.current.id < b.current.id ? -1 : 1));
}

/**
 * @param {StoredProduct} product
 * @param {VariantEdit[]} edits
 */
function planAdditions(product, edits) {
  const end = (product.variants.at(-1)?.position ?? -1) + 1;
  return edits
    .filter(({ id }) => !id)
    .map(({ lastSeen: _ignored, ...given }, index) =>
      newVariantRow(product.id, given, end + index),
    );
}

/** @type {(tx: Shop, product: StoredProduct, changes: ProductFields) => Promise<void>} */
async function writeProduct(tx, product, { collectionIds, ...fields }) {
  const changed = { ...product, ...fields };
  await tx.db
    .updateTable('products')
    .set({ ...fields, publishAt: publishTimeOf(tx, changed), foldedTitle: foldedTitleOf(changed) })
    .where('id', '=', product.id)
    .execute()
    .catch(refuseTakenSlug('handle'));
  if (!collectionIds) return;
  await tx.db.deleteFrom('productCollections').where('productId', '=', product.id).execute();
  await joinCollections(tx, product.id, collectionIds);
}

/** @type {(tx: Shop, staff: User, product: StoredProduct, update: VariantUpdate) => Promise<void>} */
async function writeVariant(tx, staff, product, { current, changes }) {
  await tx.db.updateTable('variants').set(changes).where('id', '=', current.id).execute();
  if (changes.priceCents === undefined) return;
  const [from, to] = [current.priceCents, changes.priceCents].map(formatCents);
  await logStaffAction(tx, staff, {
    action: 'price',
    text: `Changed the price of ${product.title} (${current.label}) from ${from} to ${to}`,
    link: `/staff/products/${product.id}`,
  });
}
