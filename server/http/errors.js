/** @import { FastifyError, FastifyReply, FastifyRequest } from 'fastify' */
import { conflict, Refusal } from '../refusals.js';

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
/** A write that refers to a row which another request has just deleted, such as its account. */
const REFERENCE_GONE = /^(23503|SQLITE_CONSTRAINT_FOREIGNKEY)$/;
const NETWORK_DOWN = /^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)$/;
const DATABASE_AWAY = /^(SQLITE_(BUSY|IOERR).*|08...|25P03|57P0.|40P01|53300)$/;
// The pg client gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered|Query read timeout)/;

/** @param {Error & { code?: string }} error */
export const isDatabaseAway = ({ code = '', message }) =>
  NETWORK_DOWN.test(code) || DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message);

/**
 * @param {FastifyError} error
 * @param {FastifyRequest} request
 */
function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return new Refusal(413, 'too_large', `That is too large. The limit is ${megabytes} MB.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'malformed', error.message);
  }
  if (REFERENCE_GONE.test(error.code)) {
    return conflict(
      'just_removed',
      'Something that this needs has just been removed. Please reload.',
    );
  }
  if (DISK_FULL.test(error.code)) {
    return new Refusal(507, 'disk_full', "The store's disk is full, so nothing was saved.");
  }
  if (isDatabaseAway(error)) {
    return new Refusal(503, 'unavailable', "The store can't reach its data. Please try again.");
  }
  return new Refusal(500, 'internal', 'Something went wrong on our side. Please try again.');
}

/**
 * Every error leaves in one shape, and an unexpected one tells the caller nothing of its cause.
 * @param {import('../shop.js').Shop} shop
 * @returns {(error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void}
 */
export const replyWithError = (shop) => (error, request, reply) => {
  const { status, code, message, fields, beside } = asRefusal(error, request);
  if (status >= 500 && !(error instanceof Refusal)) {
    shop.log.error({ err: error, requestId: request.id }, 'Request failed');
    shop.events.emit('fault', error);
  }
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify({ ...beside, error: { code, message, fields } }));
};
