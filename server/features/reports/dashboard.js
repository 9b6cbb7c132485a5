/** @import { Dashboard } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
import { countOf } from '../../adapters/database/paging.js';
import { paymentMode } from '../../settings.js';
import { countFailedJobs } from '../audit/failedJobs.js';
import { ordersIn } from '../fulfilment/board.js';
import { openAlerts } from '../notices/alerts.js';
import { missedSearches } from '../search/missedSearches.js';
import { readStoreSettings } from '../store/storeSettings.js';
import { isTaxConfirmed } from '../tax/taxTable.js';
import { lowStock } from './lowStock.js';

const SHOWN = 8;

/**
 * @param {Shop} shop
 * @returns {Promise<Dashboard>}
 */
export async function readDashboard(shop) {
  const { db, settings } = shop;
  const store = await readStoreSettings(shop);
  const onSale = db.selectFrom('products').select('id').where('status', '=', 'active').limit(1);
  return {
    setUp: {
      details: Boolean(store.contactEmail && store.returnAddress),
      tax: await isTaxConfirmed(shop),
      stripe: paymentMode(settings) === 'live',
      mail: Boolean(settings.SMTP_URL),
      products: Boolean(await onSale.executeTakeFirst()),
    },
    toPack: await countOf(ordersIn(shop, ['paid', 'fulfilling'])),
    onHold: await countOf(ordersIn(shop, ['on_hold'])),
    openThreads: await countOf(db.selectFrom('threads').where('status', '=', 'open')),
    reportedReviews: await countOf(db.selectFrom('reviews').where('isReported', '=', true)),
    failedJobs: await countFailedJobs(shop),
    alerts: await openAlerts(shop),
    lowStock: await lowStock(shop, store.lowStockAt, SHOWN),
    missedSearches: await missedSearches(shop, SHOWN),
  };
}
