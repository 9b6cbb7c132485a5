/** @import { AddressFields } from '../../rules/shapes/address.js' */
/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { brokenRule, notFound } from '../../refusals.js';
import { addressLines, MAX_ADDRESSES } from '../../rules/address.js';
import { transact } from '../../shop.js';
import { lockShopper } from '../cart/lockShopper.js';
import { checkShippable } from './shippable.js';

/** The default comes first, then the newest. @param {Shop} shop @param {string} userId */
export const listAddresses = (shop, userId) =>
  shop.db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('id', 'desc')
    .execute();

/** @type {(tx: Shop, userId: string, id: string) => Promise<unknown>} */
const makeDefault = (tx, userId, id) =>
  tx.db
    .updateTable('addresses')
    .set((row) => ({ isDefault: row('id', '=', id).$castTo() }))
    .where('userId', '=', userId)
    .execute();

/** @param {Shop} tx @param {string} userId */
async function openBook(tx, userId) {
  await lockShopper(tx, userId);
  return listAddresses(tx, userId);
}

/**
 * Saving the same address again gives the one already there, so a retry adds no copy.
 * @param {Shop} shop
 * @param {string} userId
 * @param {AddressFields} fields
 */
export const addAddress = (shop, userId, fields) =>
  transact(shop, async (tx) => {
    const cleaned = await checkShippable(tx, fields);
    const book = await openBook(tx, userId);
    const envelope = addressLines(cleaned).join('\n');
    let address = book.find((saved) => addressLines(saved).join('\n') === envelope);
    if (!address) {
      if (book.length >= MAX_ADDRESSES) {
        const message = `You can keep ${MAX_ADDRESSES} addresses. Remove one to add another.`;
        throw brokenRule('too_many_addresses', message);
      }
      address = { ...cleaned, id: newId(), userId, isDefault: book.length === 0 };
      await tx.db.insertInto('addresses').values(address).execute();
    }
    if (fields.isDefault) await makeDefault(tx, userId, address.id);
    return { ...address, isDefault: fields.isDefault || address.isDefault };
  });

/**
 * A book always has a default, so it moves only by choosing another.
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} id
 * @param {Partial<AddressFields>} changes
 */
export const changeAddress = (shop, userId, id, changes) =>
  transact(shop, async (tx) => {
    const saved = (await openBook(tx, userId)).find((address) => address.id === id);
    if (!saved) throw notFound('address');
    const cleaned = await checkShippable(tx, { ...saved, ...changes });
    await tx.db.updateTable('addresses').set(cleaned).where('id', '=', id).execute();
    if (changes.isDefault) await makeDefault(tx, userId, id);
    return { ...saved, ...cleaned, isDefault: changes.isDefault || saved.isDefault };
  });

/** @param {Shop} shop @param {string} userId @param {string} id */
export const removeAddress = (shop, userId, id) =>
  transact(shop, async (tx) => {
    const book = await openBook(tx, userId);
    const rest = book.filter((address) => address.id !== id);
    if (rest.length === book.length) throw notFound('address');
    await tx.db.deleteFrom('addresses').where('id', '=', id).execute();
    if (rest.length > 0) await makeDefault(tx, userId, rest[0].id);
    return {};
  });
