import { brokenInvariants } from './invariants.js';
import { disagreementsWithStripe } from './processorBooks.js';
import { staleSearchText } from './staleText.js';

/**
 * Every way in which stock, orders and payments disagree, as sentences. Changes nothing.
 * @param {import('../../shop.js').Shop} shop
 * @param {{ settleMs?: number }} [options] Pass 0 for a store at rest.
 */
export const findProblems = async (shop, { settleMs = 3000 } = {}) => [
  ...(await brokenInvariants(shop)),
  ...(await staleSearchText(shop)),
  ...(await disagreementsWithStripe(shop, settleMs)),
];
