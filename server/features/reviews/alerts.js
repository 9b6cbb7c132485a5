/** @import { Shop } from '../../shop.js' */
import { alertStaff, withdrawAlert } from '../notices/alerts.js';
import { QUEUES, selectReviews } from './readReviews.js';

/** For the queues that wait for staff. */
const ALERTS = {
  reported: { key: 'reviewReported', text: 'A shopper reported a review.' },
  held: { key: 'reviewHeld', text: 'The word filter held a review. Show it or hide it.' },
};

/** @type {(tx: Shop, queue: keyof typeof ALERTS) => Promise<void>} */
export const alertOfQueue = (tx, queue) =>
  alertStaff(tx, { ...ALERTS[queue], link: `/staff/reviews?queue=${queue}` });

/** @param {Shop} tx */
export async function withdrawAlertsOfEmptyQueues(tx) {
  for (const queue of /** @type {const} */ (['reported', 'held'])) {
    const waiting = await QUEUES[queue](selectReviews(tx)).limit(1).executeTakeFirst();
    if (!waiting) await withdrawAlert(tx, ALERTS[queue].key);
  }
}
