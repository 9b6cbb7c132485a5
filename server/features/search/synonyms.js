/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { countOf } from '../../adapters/database/paging.js';
import { brokenRule, enforce, notFound } from '../../refusals.js';
import { MAX_SYNONYM_GROUPS, synonymRules, valuesOf } from '../../rules/search.js';
import { transact } from '../../shop.js';
import { noteCatalogChange } from './changes.js';

/** @param {Shop} shop */
export const listSynonyms = ({ db }) =>
  db.selectFrom('synonyms').selectAll().orderBy('id', 'desc').execute();

/**
 * @param {Shop} shop
 * @param {{ terms: string }} form
 */
export function addSynonyms(shop, form) {
  enforce(synonymRules, form);
  return transact(shop, async (tx) => {
    if ((await countOf(tx.db.selectFrom('synonyms'))) >= MAX_SYNONYM_GROUPS) {
      const message = `A store can have ${MAX_SYNONYM_GROUPS} groups. Delete one to add another.`;
      throw brokenRule('too_many_synonyms', message, 'terms');
    }
    const group = { id: newId(), terms: valuesOf(form.terms) };
    await tx.db.insertInto('synonyms').values(group).execute();
    await noteCatalogChange(tx, []);
    return group;
  });
}

/**
 * @param {Shop} shop
 * @param {string} id
 * @param {{ terms: string }} form
 */
export function changeSynonyms(shop, id, form) {
  enforce(synonymRules, form);
  return transact(shop, async (tx) => {
    const group = await tx.db
      .updateTable('synonyms')
      .set({ terms: valuesOf(form.terms) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('synonym group'));
    await noteCatalogChange(tx, []);
    return group;
  });
}

/**
 * @param {Shop} shop
 * @param {string} id
 */
export const deleteSynonyms = (shop, id) =>
  transact(shop, async (tx) => {
    await tx.db.deleteFrom('synonyms').where('id', '=', id).execute();
    await noteCatalogChange(tx, []);
    return {};
  });
