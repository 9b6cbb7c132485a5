/** @import { FastifyRequest } from 'fastify' */
/** @import { User } from '../rules/shapes/account.js' */
import { userOfToken } from '../features/accounts/sessions.js';
import { Refusal, signedOut } from '../refusals.js';

/** @param {FastifyRequest} request */
export const bearerToken = (request) =>
  request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];

/**
 * Finds the caller and turns away those whom the route is not for. Runs before the body is read.
 * A route that names no access is for staff alone.
 * @param {import('../shop.js').Shop} shop
 * @param {FastifyRequest} request
 * @returns {Promise<User | null>}
 */
export async function admit(shop, request) {
  const { access = 'staff' } = /** @type {{ access?: import('./route.js').Access }} */ (
    request.routeOptions.config
  );
  const token = bearerToken(request);
  const user = token ? await userOfToken(shop, token) : null;
  if (access === 'public' || request.is404) return user;
  if (!user) throw signedOut();
  if (access === 'staff' && !user.isStaff) {
    throw new Refusal(403, 'staff_only', 'This is for store staff only.');
  }
  return user;
}
