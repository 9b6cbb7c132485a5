import { existsSync } from 'node:fs';
import { FEATURES } from '../features/features.js';
import { readSettings } from '../settings.js';
import { openShop } from '../shop.js';

/** The environment's settings, with those of `.env` where it is silent. */
export function settingsFromEnvironment() {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}

/**
 * Opens the store for the length of one command.
 * @template T
 * @param {(shop: import('../shop.js').Shop) => Promise<T>} work
 */
export async function withShop(work) {
  const shop = await openShop(settingsFromEnvironment(), { features: FEATURES });
  try {
    return await work(shop);
  } finally {
    await shop.close();
  }
}
