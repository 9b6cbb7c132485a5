/** @import { BoardFilters, BoardTab, Moves } from '../../../../server/rules/shapes/fulfilment.js' */
import { BOARD_TABS } from '../../../../server/rules/fulfilment.js';

/**
 * `next` lists the bulk moves that a tab offers, its main one last.
 * @type {Record<BoardTab, { label: string, empty: string, about?: string, next?: Moves['status'][] }>}
 */
export const TABS = {
  paid: {
    label: 'To pack',
    empty: 'Nothing new to pack',
    about: 'Paid orders arrive here, oldest first.',
    next: ['shipped', 'fulfilling'],
  },
  fulfilling: {
    label: 'Packing',
    empty: 'Nothing being packed',
    about: 'Select orders under To pack, and start packing them.',
    next: ['shipped'],
  },
  on_hold: {
    label: 'On hold',
    empty: 'Nothing on hold',
    about:
      'An unshipped order waits here if it is disputed, refunded in full, or has a failed refund.',
  },
  shipped: { label: 'Shipped', empty: 'Nothing on its way', next: ['delivered'] },
  delivered: { label: 'Delivered', empty: 'Nothing delivered yet' },
  pending_payment: { label: 'Unpaid', empty: 'Nobody is paying just now' },
  refunded: { label: 'Refunded', empty: 'No refunded orders' },
  cancelled: { label: 'Cancelled', empty: 'No cancelled orders' },
  all: { label: 'All', empty: 'No orders yet', about: 'Your first order will show here.' },
};

/** What the button says that moves an order to a status. @type {Record<string, string>} */
export const STEP_LABELS = {
  fulfilling: 'Start packing',
  shipped: 'Mark shipped',
  delivered: 'Mark delivered',
};

export const AGES = [
  { days: 1, label: 'Last 24 hours' },
  { days: 7, label: 'Last 7 days' },
  { days: 30, label: 'Last 30 days' },
];

/**
 * A search looks through every tab, until one is chosen.
 * @param {Record<string, string | undefined>} [params]
 * @returns {BoardFilters & { tab: BoardTab }}
 */
export const filtersOf = ({ tab, query, days, ground } = {}) => ({
  tab: BOARD_TABS.find((known) => known === tab) ?? (query ? 'all' : 'paid'),
  query: query || undefined,
  days: AGES.find((age) => String(age.days) === days)?.days,
  groundOnly: ground ? true : undefined,
});
