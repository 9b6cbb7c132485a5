/** @import { Static, TSchema, TUnknown } from '@sinclair/typebox' */
/** @import { FastifyReply, FastifyRequest } from 'fastify' */
/** @import { User } from '../rules/shapes/account.js' */
/** @import { Shop } from '../shop.js' */

/** @typedef {'public' | 'shopper' | 'staff'} Access */
/** @typedef {`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`} Call */

/**
 * @template {TSchema} Query
 * @template {TSchema} Body
 * @template {TSchema} Reply
 * @typedef {object} Contract
 * @property {string} summary One line for the OpenAPI document.
 * @property {Query} [query]
 * @property {Body} [body]
 * @property {number} [maxBytes] Takes the body as raw `bytes` of any type, up to this size.
 * @property {Reply} [reply] Only what it names is sent. Leave it out to send a file.
 * @property {import('./rateLimits.js').RateLimit} [rateLimit] For each account, or on a public route for each network.
 */

/**
 * @template Caller, Query, Body
 * @typedef {object} Asked
 * @property {Shop} shop
 * @property {Caller} user
 * @property {Record<string, string>} params
 * @property {Query} query
 * @property {Body} body
 * @property {Buffer} bytes
 * @property {FastifyRequest} request
 * @property {FastifyReply} reply
 */

/**
 * @typedef {Contract<TSchema, TSchema, TSchema> & {
 *   method: string, path: string, access: Access, handle: (asked: never) => unknown,
 * }} Route
 */

/**
 * @template Caller
 * @typedef {<Query extends TSchema, Body extends TSchema, Reply extends TSchema = TUnknown>(
 *   call: Call,
 *   contract: Contract<Query, Body, Reply>,
 *   handle: (asked: Asked<Caller, Static<Query>, Static<Body>>) => Static<Reply> | Promise<Static<Reply>>,
 * ) => Route} DefineRoute
 */

/** @type {(access: Access) => DefineRoute<never>} */
const routeFor = (access) => (call, contract, handle) => {
  const [method, path] = call.split(' ');
  return { ...contract, method, path, access, handle };
};

/** Open to anyone. `user` is set when a valid token came along. */
export const publicRoute = /** @type {DefineRoute<User | null>} */ (routeFor('public'));
export const shopperRoute = /** @type {DefineRoute<User>} */ (routeFor('shopper'));
export const staffRoute = /** @type {DefineRoute<User>} */ (routeFor('staff'));
