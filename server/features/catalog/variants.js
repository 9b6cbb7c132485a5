/** @import { NewVariant, VariantFields } from '../../rules/shapes/catalogEdits.js' */
/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { batchesOf } from '../../batches.js';
import { brokenRule, enforce } from '../../refusals.js';
import { newVariantRules } from '../../rules/catalog.js';
import { placeholderColor } from '../../rules/images.js';
import { MAX_VARIANTS } from '../../rules/limits.js';
import { logOpeningStock } from '../stock/moves.js';
import { tidy } from './tidy.js';

const ROWS_AT_ONCE = 500;

/**
 * Checks a new variant and makes its row. One with a photo of its own and no word
 * on color takes the photo's.
 * @param {string} productId
 * @param {NewVariant} given
 * @param {number} position
 */
export function newVariantRow(productId, given, position) {
  const row = {
    label: '',
    priceCents: 0,
    options: /** @type {string[]} */ ([]),
    sku: '',
    stock: 0,
    tags: /** @type {string[]} */ ([]),
    facts: {},
    archived: false,
    colorHex: given.imageUrl ? placeholderColor(given.imageUrl) : null,
    position,
    ...tidy(given),
    id: newId(),
    productId,
  };
  enforce(newVariantRules, row);
  return row;
}

/**
 * @param {Shop} tx
 * @param {string} staffId
 * @param {ReturnType<typeof newVariantRow>[]} rows
 */
export async function insertVariants(tx, staffId, rows) {
  for (const batch of batchesOf(rows, ROWS_AT_ONCE)) {
    await tx.db.insertInto('variants').values(batch).execute();
    await logOpeningStock(tx, batch, { reason: 'received', staffId });
  }
}

/**
 * What must hold of a product's variants together.
 * @param {string[]} optionNames
 * @param {Required<Pick<VariantFields, 'label' | 'options' | 'archived'>>[]} variants
 */
export function checkVariantSet(optionNames, variants) {
  const refusal = (/** @type {string} */ reason) => brokenRule('bad_variants', reason, 'variants');
  if (variants.every(({ archived }) => archived)) {
    throw refusal('A product needs a variant that is not archived. Archive the product instead.');
  }
  if (variants.length > MAX_VARIANTS) {
    throw refusal(`A product can have at most ${MAX_VARIANTS} variants.`);
  }
  const labels = new Set();
  for (const { label, options } of variants) {
    if (options.length !== optionNames.length) {
      throw refusal(`"${label}" needs one value for each of the product's options.`);
    }
    if (labels.has(label.toLowerCase())) throw refusal(`Two variants are named "${label}".`);
    labels.add(label.toLowerCase());
  }
}

/**
 * An import can leave a product with only archived variants, and published it would not be found.
 * @type {(tx: import('../../shop.js').Shop, productIds: string[]) => Promise<void>}
 */
export async function requireSomethingToSell({ db }, productIds) {
  const onSale = db.selectFrom('variants').select('variants.id').where('archived', '=', false);
  const bare = await db
    .selectFrom('products')
    .select('title')
    .where('id', 'in', productIds)
    .where(({ not, exists, ref }) =>
      not(exists(onSale.where('productId', '=', ref('products.id')))),
    )
    .executeTakeFirst();
  if (!bare) return;
  const message = `${bare.title} has no variant to sell. Restore one and give it a price first.`;
  throw brokenRule('nothing_to_sell', message, 'variants');
}
