/** A shopper's own lists: the wishlist, the stash and restock alerts. */
import { text } from './fields.js';

export const MAX_WISHLIST_ITEMS = 1000;
export const MAX_STASH_ITEMS = 2000;
export const MAX_RESTOCK_ALERTS = 200;

export const stashRules = { note: text('The note', { min: 0, max: 200 }) };
