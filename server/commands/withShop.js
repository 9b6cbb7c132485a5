import { existsSync } from 'node:fs';
import { usesPostgres } from '../adapters/database/database.js';
import { FEATURES } from '../features/features.js';
import { isDatabaseAway } from '../http/errors.js';
import { Refusal } from '../refusals.js';
import { readSettings } from '../settings.js';
import { openShop } from '../shop.js';

/** The environment's settings, with those of `.env` where it is silent. */
function settingsFromEnvironment() {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}

export async function openConfiguredShop() {
  const settings = settingsFromEnvironment();
  return openShop(settings, { features: FEATURES }).catch((error) => {
    if (!usesPostgres(settings) || !(isDatabaseAway(error) || error.severity === 'FATAL'))
      throw error;
    const cause = error.message || error.code;
    throw new Refusal(
      503,
      'unavailable',
      `Can't reach the database that DATABASE_URL names: ${cause}.`,
    );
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
