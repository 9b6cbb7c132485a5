/** @import { Shop } from '../shop.js' */

/**
 * What a feature adds to the server. Each folder here has one, in its own `feature.js`.
 * @typedef {object} Feature
 * @property {import('../http/route.js').Route[]} [routes] Served under `/api`.
 * @property {import('../jobs/queue.js').Job<never>[]} [jobs]
 * @property {import('../jobs/queue.js').Chore[]} [chores]
 * @property {(app: import('fastify').FastifyInstance, shop: Shop) => unknown} [setUp]
 *   Runs before the server listens: start-up checks, hooks, files served outside `/api`.
 * @property {(tx: Shop, userId: string) => Promise<unknown>} [forgetUser]
 *   Runs before an account's row is deleted, for what `on delete cascade` cannot undo.
 * @property {(tx: Shop) => Promise<unknown>} [goLive]
 *   Runs once, when the store first has live Stripe keys, to undo what test orders left.
 */

export {};
