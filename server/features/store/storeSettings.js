/** @import { StoreSettings } from '../../rules/shapes/store.js' */
/** @import { Shop } from '../../shop.js' */
import { prepared } from '../../adapters/database/prepared.js';
import { enforce } from '../../refusals.js';
import { onlyFor } from '../../rules/fields.js';
import { storeRules } from '../../rules/store.js';
import { DEFAULT_SETTINGS } from './defaults.js';

const selectSettings = prepared((db) => db.selectFrom('storeSettings').selectAll());

/**
 * What staff have set, over the defaults.
 * @param {Shop} shop
 * @returns {Promise<StoreSettings>}
 */
export async function readStoreSettings(shop) {
  const { rows } = await selectSettings(shop.db);
  const saved = rows.map(({ name, value }) => [name, JSON.parse(value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(saved) };
}

/**
 * Writes only the named settings, so two staff who change different ones both succeed.
 * @param {Shop} shop
 * @param {Partial<StoreSettings>} changes
 */
export async function changeStoreSettings(shop, changes) {
  enforce(onlyFor(storeRules, changes), changes);
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    value: JSON.stringify(typeof value === 'string' ? value.trim() : value),
  }));
  if (rows.length > 0) {
    await shop.db
      .insertInto('storeSettings')
      .values(rows)
      .onConflict((clash) =>
        clash.column('name').doUpdateSet((row) => ({ value: row.ref('excluded.value') })),
      )
      .execute();
  }
  return readStoreSettings(shop);
}
