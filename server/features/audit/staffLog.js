/** @import { Shop } from '../../shop.js' */
import { pageOf } from '../../adapters/database/paging.js';

/**
 * @param {Shop} shop
 * @param {{ action?: string, limit?: number, cursor?: string }} asked
 */
export function listStaffActions(shop, { action, ...page }) {
  const entries = shop.db.selectFrom('staffActions').selectAll();
  return pageOf(action ? entries.where('action', '=', action) : entries, page);
}
