import { Type } from '@sinclair/typebox';
import { BOARD_TABS, MAX_ORDERS_AT_ONCE } from '../fulfilment.js';
import { MAX_QUERY_LENGTH } from '../limits.js';
import { Cents, Count, Flag, Id, nullable, oneOf, Text, Time } from './common.js';
import { Order } from './order.js';

/** @typedef {typeof BoardTab.static} BoardTab */
const BoardTab = oneOf(BOARD_TABS);

/** @typedef {Record<BoardTab, number>} BoardCounts */
export const BoardCounts = Type.Object(Object.fromEntries(BOARD_TABS.map((tab) => [tab, Count])));

/** @typedef {typeof BoardFilters.static} BoardFilters */
export const BoardFilters = Type.Object({
  tab: Type.Optional(BoardTab),
  query: Type.Optional(Type.String({ maxLength: MAX_QUERY_LENGTH })),
  days: Type.Optional(
    Type.Integer({ minimum: 1, maximum: 90, description: 'Placed within this many days' }),
  ),
  groundOnly: Type.Optional(Flag),
});

/** @typedef {typeof BoardOrder.static} BoardOrder */
export const BoardOrder = Type.Object({
  ...Type.Pick(Order, [
    'id',
    'number',
    'status',
    'paymentStatus',
    'addressSnapshot',
    'totalCents',
    'tracking',
    'isTest',
    'voided',
    'createdAt',
  ]).properties,
  units: Count,
  groundOnly: Flag,
});

/** @typedef {typeof StaffOrder.static} StaffOrder */
export const StaffOrder = Type.Object({ ...Order.properties, email: nullable(Text) });

export const Tracking = Type.String({ maxLength: 100 });

/** @typedef {typeof Moves.static} Moves */
export const Moves = Type.Object({
  status: oneOf(['fulfilling', 'shipped', 'delivered']),
  orders: Type.Array(Type.Object({ id: Id, tracking: Type.Optional(Tracking) }), {
    maxItems: MAX_ORDERS_AT_ONCE,
  }),
});

/** @typedef {typeof MovesDone.static} MovesDone */
export const MovesDone = Type.Object({
  moved: Count,
  refused: Type.Array(Type.Object({ id: Id, number: nullable(Text), message: Text })),
});

export const ChosenOrders = Type.Object({
  orderIds: Type.Array(Id, { minItems: 1, maxItems: MAX_ORDERS_AT_ONCE }),
});

/** @typedef {typeof Paperwork.static} Paperwork */
export const Paperwork = Type.Object({
  text: Text,
  orders: Count,
  leftOut: Type.Integer({ description: 'Chosen orders that are not to be packed' }),
});

/** @typedef {typeof PickListQuery.static} PickListQuery */
export const PickListQuery = Type.Object({ tab: Type.Optional(oneOf(['paid', 'fulfilling'])) });

/** @typedef {typeof PickList.static} PickList */
export const PickList = Type.Object({
  items: Type.Array(
    Type.Object({
      id: Id,
      sku: Text,
      title: Text,
      label: Text,
      imageUrl: nullable(Text),
      groundOnly: Flag,
      qty: Count,
      orders: Count,
    }),
  ),
  orders: Count,
  hasMoreOrders: Flag,
  html: Type.String({ description: 'The list as a page to print' }),
});

/** @typedef {typeof TrackingFile.static} TrackingFile */
export const TrackingFile = Type.Object({
  ready: Type.Array(Type.Object({ id: Id, number: Text, name: Text, tracking: Text })),
  refused: Type.Array(Type.Object({ row: Count, message: Text })),
  alreadyShipped: Count,
});

/** @typedef {typeof StaffAction.static} StaffAction */
export const StaffAction = Type.Object({
  id: Id,
  staffName: Text,
  action: Text,
  text: Text,
  link: nullable(Text),
  createdAt: Time,
});

/** @typedef {typeof FailedJob.static} FailedJob */
export const FailedJob = Type.Object({
  id: Id,
  kind: Text,
  attempts: Count,
  lastError: nullable(Text),
  createdAt: Time,
});

const Day = Type.String({ pattern: '^\\d{4}-\\d{2}-\\d{2}$' });

/** @typedef {typeof DateRange.static} DateRange */
export const DateRange = Type.Object(
  { from: Day, to: Day },
  { description: "Both days count whole, in the store's time zone" },
);

/** @typedef {typeof SalesFigures.static} SalesFigures */
const SalesFigures = Type.Object({
  orders: Count,
  subtotalCents: Cents,
  discountCents: Cents,
  shippingCents: Cents,
  taxCents: Cents,
  totalCents: Cents,
  refundedCents: Cents,
  refundedTaxCents: Cents,
  netSalesCents: Cents,
  netTaxCents: Cents,
  netTotalCents: Cents,
});

/** @typedef {typeof SalesReport.static} SalesReport */
export const SalesReport = Type.Object({
  ...DateRange.properties,
  timeZone: Text,
  states: Type.Array(Type.Object({ state: Text, ...SalesFigures.properties })),
  total: SalesFigures,
});

/** @typedef {typeof SalesTrend.static} SalesTrend */
export const SalesTrend = Type.Object({
  days: Type.Array(Type.Object({ day: Day, orders: Count, netTotalCents: Cents })),
});

/** @typedef {typeof BestSeller.static} BestSeller */
export const BestSeller = Type.Object({
  id: Id,
  title: Text,
  imageUrl: nullable(Text),
  units: Count,
});

/** @typedef {typeof Dashboard.static} Dashboard */
export const Dashboard = Type.Object({
  setUp: Type.Object({ details: Flag, tax: Flag, stripe: Flag, mail: Flag, products: Flag }),
  toPack: Count,
  onHold: Count,
  openThreads: Count,
  reportedReviews: Count,
  failedJobs: Count,
  alerts: Type.Array(Type.Object({ id: Id, text: Text, link: nullable(Text), createdAt: Time })),
  lowStock: Type.Array(
    Type.Object({ id: Id, productId: Id, title: Text, label: Text, stock: Count, waiting: Count }),
  ),
  missedSearches: Type.Array(Type.Object({ query: Text, count: Count })),
});
