import { existsSync } from 'node:fs';
import { sqliteFile, usesPostgres } from '../adapters/database/database.js';
import { FEATURES } from '../features/features.js';
import { isDatabaseAway } from '../http/errors.js';
import { Refusal } from '../refusals.js';
import { readSettings } from '../settings.js';
import { openShop } from '../shop.js';

const UNUSABLE_FILE = /^SQLITE_(NOTADB|CORRUPT|CANTOPEN|READONLY|FULL|IOERR)/;

const cannotOpen = (/** @type {string} */ message) => new Refusal(503, 'unavailable', message);

/** The environment's settings, with those of `.env` where it is silent. */
function settingsFromEnvironment() {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}

export async function openConfiguredShop() {
  const settings = settingsFromEnvironment();
  return openShop(settings, { features: FEATURES }).catch((error) => {
    const cause = error.message || error.code;
    if (usesPostgres(settings) && (isDatabaseAway(error) || error.severity === 'FATAL')) {
      throw cannotOpen(`Can't reach the database that DATABASE_URL names: ${cause}.`);
    }
    if (UNUSABLE_FILE.test(error.code))
      throw cannotOpen(`Can't open ${sqliteFile(settings)}: ${cause}.`);
    throw error;
  });
}

/**
 * Opens the store for the length of one command.
 * @template T
 * @param {(shop: import('../shop.js').Shop) => Promise<T>} work
 */
export async function withShop(work) {
  const shop = await openConfiguredShop();
  try {
    return await work(shop);
  } finally {
    await shop.close();
  }
}
