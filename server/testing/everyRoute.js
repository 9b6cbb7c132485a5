/** The route table, and a sensible request for each route to a store from `furnish`. */
import { randomUUID } from 'node:crypto';
import xor from 'lodash/xor.js';
import { FEATURES } from '../features/features.js';
import { perShop } from '../shop.js';
import { PASSWORD } from './apiClient.js';
import { manyProducts } from './catalogFiles.js';
import { ALWAYS } from './furnishedStore.js';
import { REVIEW } from './reviewing.js';
import { ADDRESS, CARDS } from './shopping.js';

export const ROUTES = FEATURES.flatMap(({ routes }) => routes ?? []).map((route) => ({
  ...route,
  name: `${route.method} ${route.path}`,
}));

/** The record that a path's parameter names, by the segment before it. */
const recordsOf = (world) => ({
  addresses: world.address,
  alerts: { id: randomUUID() },
  'blocked-authors': world.block,
  collections: world.collection,
  'failed-jobs': { id: randomUUID() },
  imports: world.upload,
  invitations: world.invitation,
  orders: world.order,
  products: world.product,
  promotions: world.promotion,
  'restock-alerts': world.product.variants[1],
  'review-photos': world.reviewPhoto,
  reviews: world.hiddenReview,
  stash: world.product.variants[0],
  synonyms: world.synonym,
  team: world.colleague.user,
  'thread-photos': world.threadPhoto,
  threads: world.thread,
  variants: world.product.variants[0],
  wishlist: world.product,
});

/** The id of every record, for sending where another kind belongs. */
export const idsIn = (world) =>
  [
    ...Object.values(recordsOf(world)),
    ...[world.draft, world.draft.variants[0], world.scheduled, world.review, world.owner.user],
    ...[world.delivered, world.checkout.order],
  ].map(({ id }) => id);

function inputsFor({ product, collection, order, owner, checkout, photo }) {
  const variantId = product.variants[0].id;
  const uuid = randomUUID();
  const line = { variantId, qty: 1 };
  const newcomer = { email: `${uuid}@example.com`, password: PASSWORD, displayName: 'Lee' };
  const guess = { ...newcomer, code: '000000' };
  const message = { text: 'Is this one skin safe?' };
  const offer = { code: uuid.slice(0, 8), kind: 'fixed', value: 100, ...ALWAYS };
  const days = { from: '2020-01-01', to: '2020-12-31' };
  const variant = { label: '1 oz', priceCents: 500, stock: 3, facts: {} };
  const state = { state: 'MN', rateMilli: 6875, taxesShipping: true, collects: true };
  return {
    'POST /sandbox/pay': { clientSecret: checkout.clientSecret, card: CARDS.declined },
    'POST /auth/signup': newcomer,
    'POST /auth/signin': { email: owner.user.email, password: PASSWORD },
    'POST /auth/reset/code': guess,
    'POST /auth/reset': guess,
    'POST /auth/join-staff': guess,
    'DELETE /me': { password: 'not the password' },
    'PUT /me/password': { currentPassword: PASSWORD, password: PASSWORD },
    'POST /me/email/code': newcomer,
    'PUT /me/email': guess,
    'PUT /me/push-token': { token: uuid },
    'POST /staff/invitations': newcomer,
    'POST /notices/read': { upToId: uuid },
    'POST /staff/images': photo,
    'POST /staff/collections': { title: uuid },
    'PUT /staff/collections/order': { ids: [collection.id] },
    'POST /staff/products': { title: 'Mica', facts: {}, variants: [variant] },
    'PATCH /staff/products/:id': { facts: {}, variants: [{ id: variantId }] },
    'POST /staff/products/bulk': { ids: [product.id], price: { mode: 'raise', value: 1 } },
    'GET /staff/variants': { query: 'GL' },
    'POST /staff/variants/:id/stock': { change: 1 },
    'POST /staff/deliveries': { uuid, lines: [line] },
    'GET /products/:id/color-matches': { variantId },
    'GET /suggestions': { query: 'glit' },
    'POST /staff/synonyms': { terms: 'pigment, tint' },
    'PUT /staff/synonyms/:id': { terms: 'sparkles, glitter' },
    'POST /addresses': ADDRESS,
    'PUT /staff/tax': { states: [state] },
    'POST /staff/promotions': offer,
    'PUT /cart': { uuid, edits: [{ op: 'set', ...line }] },
    'POST /quote': { lines: [line], promoCode: 'WELCOME', state: 'MN' },
    'POST /stripe/webhook': Buffer.from('{}'),
    'POST /checkout': { uuid, address: ADDRESS, expectedTotalCents: 1695 },
    'POST /staff/orders/:id/status': { status: 'fulfilling' },
    'POST /staff/orders/:id/refunds': { uuid, lines: [line], restock: true },
    'POST /products/:id/review-photos': photo,
    'POST /reviews': { productId: product.id, ...REVIEW },
    'POST /reviews/:id/report': { reason: 'abusive' },
    'POST /staff/reviews/:id/hide': { reason: 'abusive' },
    'POST /threads': { subject: 'order', orderId: order.id, ...message },
    'POST /threads/:id/messages': message,
    'POST /staff/threads/:id/messages': message,
    'POST /thread-photos': photo,
    'POST /staff/imports': Buffer.from(manyProducts(2)),
    'POST /staff/order-moves': { status: 'fulfilling', orders: [{ id: order.id }] },
    'PUT /staff/orders/:id/address': ADDRESS,
    'PUT /staff/orders/:id/tracking': { tracking: 'Parcel 1' },
    'POST /staff/packing/slips': { orderIds: [order.id] },
    'POST /staff/packing/addresses': { orderIds: [order.id] },
    'POST /staff/packing/tracking-file': Buffer.from(`Order,Tracking\n${order.number},9400`),
    'GET /staff/reports/trend': { days: 7 },
    'GET /staff/reports/best-sellers': { days: 7 },
    'GET /staff/reports/sales': days,
    'GET /staff/reports/sales.csv': days,
  };
}

/** @returns `{ id, input }`: the path's parameter, and the body or else the query. */
export function exampleFor(route, world) {
  const kind = /([^/]+)\/:/.exec(route.path)?.[1];
  const record = recordsOf(world)[kind];
  if (kind && !record) throw new Error(`Add a record for ${route.name} to everyRoute.js.`);
  return { id: record?.id, input: inputsFor(world)[route.name] ?? {} };
}

/** Half a surrogate pair has no encoding, so it is sent as the bytes that a careless client gives. */
const escape = (text) => (text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80');

const queryText = (query) =>
  Object.entries(query ?? {})
    .flatMap(([name, values]) => [values].flat().map((value) => [name, value]))
    .map(([name, value]) => [name, typeof value === 'string' ? value : `${JSON.stringify(value)}`])
    .map((pair) => pair.map(escape).join('='))
    .join('&');

export function callRoute(client, route, { id, input, query }, headers) {
  const isRead = route.method === 'GET';
  const path = route.path.replace(/:\w+/, () => escape(id));
  const search = queryText(isRead ? input : query);
  return client.call(route.method, `${path}?${search}`, isRead ? undefined : input, headers);
}

const tablesOf = perShop(({ db }) => db.introspection.getTables());

/** Every row of every table, one a line. */
async function contentsOf({ shop }) {
  const { db } = shop;
  const lines = [];
  for (const { name } of await tablesOf(shop)) {
    const rows = await db.selectFrom(name).selectAll().execute();
    lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return lines;
}

/** Notes what the store holds, and gives a function that lists the rows which differ since. */
export async function watchRows(store) {
  const before = await contentsOf(store);
  return async () => xor(before, await contentsOf(store));
}
