/** @import { TaxRule } from '../../rules/pricing.js' */
/** @import { TaxRate, TaxTable } from '../../rules/shapes/tax.js' */
/** @import { Shop } from '../../shop.js' */
import { prepared } from '../../adapters/database/prepared.js';
import { NO_TAX } from '../../rules/pricing.js';
import { STATE_NAMES } from '../../rules/states.js';
import { timestamp, transact } from '../../shop.js';
import { PRESET_CREDIT, PRESET_NOTES, PRESET_RATES } from './presets.js';

/** Staff tick the states where they are registered. @type {(state: string) => TaxRate} */
function presetFor(state) {
  const [rateMilli, taxesShipping] = PRESET_RATES[state] ?? [0, false];
  return { state, rateMilli, taxesShipping, collects: false };
}

const selectRate = prepared((db, /** @type {string} */ state) =>
  db.selectFrom('taxRates').selectAll().where('state', '=', state),
);

/**
 * Until staff confirm the table only test payments are open, and they collect everywhere.
 * @param {Shop} shop
 * @param {string} state A two-letter code.
 * @returns {Promise<TaxRule>}
 */
export async function taxRuleFor(shop, state) {
  const [rate] = (await selectRate(shop.db, state)).rows;
  if (!rate) return presetFor(state);
  return rate.collects ? rate : NO_TAX;
}

/** @param {Shop} shop */
export const isTaxConfirmed = async (shop) =>
  Boolean(await shop.db.selectFrom('taxRates').select('state').limit(1).executeTakeFirst());

/**
 * @param {Shop} shop
 * @returns {Promise<TaxTable>}
 */
export async function readTaxTable(shop) {
  const rates = await shop.db.selectFrom('taxRates').selectAll().execute();
  return {
    confirmedAt: rates[0]?.confirmedAt ?? null,
    credit: PRESET_CREDIT,
    states: Object.entries(STATE_NAMES).map(([state, name]) => ({
      ...(rates.find((rate) => rate.state === state) ?? presetFor(state)),
      name,
      note: PRESET_NOTES[state] ?? null,
    })),
  };
}

/**
 * Saves the named states and confirms the whole table. Every state gets a row, so that a later
 * release's presets never change what staff have confirmed.
 * @param {Shop} shop
 * @param {TaxRate[]} changes
 */
export const confirmTaxTable = (shop, changes) =>
  transact(shop, async (tx) => {
    const confirmedAt = timestamp(tx);
    await tx.db
      .insertInto('taxRates')
      .values(Object.keys(STATE_NAMES).map((state) => ({ ...presetFor(state), confirmedAt })))
      .onConflict((clash) => clash.column('state').doUpdateSet({ confirmedAt }))
      .execute();
    for (const { state, ...rate } of changes) {
      await tx.db.updateTable('taxRates').set(rate).where('state', '=', state).execute();
    }
    return readTaxTable(tx);
  });
