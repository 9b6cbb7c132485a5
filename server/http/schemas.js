/** @import { FastifyInstance } from 'fastify' */
import { Ajv } from 'ajv';
import buildSerializer from 'fast-json-stringify';
import { malformed } from '../refusals.js';

const options = {
  useDefaults: true,
  removeAdditional: /** @type {const} */ ('all'),
  strict: false,
  // TypeBox makes only valid schemas, and checking them would hold up the first request.
  validateSchema: false,
};
// A query holds only text, so it is converted. A body must have the right types already.
const queryChecker = new Ajv({ ...options, coerceTypes: true });
const bodyChecker = new Ajv(options);

/**
 * Compiles each schema on its first use; compiling them all would double the start-up time.
 * @param {FastifyInstance} app
 */
export function compileSchemasLazily(app) {
  app.setValidatorCompiler(({ schema, httpPart }) => {
    /** @type {import('ajv').ValidateFunction} */
    let isValid;
    return (given) => {
      const data = given ?? {};
      isValid ??= (httpPart === 'body' ? bodyChecker : queryChecker).compile(schema);
      if (isValid(data)) return { value: data };
      const dataVar = httpPart === 'body' ? 'body' : 'query';
      return { error: malformed(`${bodyChecker.errorsText(isValid.errors, { dataVar })}.`) };
    };
  });
  app.setSerializerCompiler(({ schema }) => {
    /** @type {(data: unknown) => string} */
    let serialize;
    return (data) => (serialize ??= buildSerializer(/** @type {object} */ (schema)))(data);
  });
}

/**
 * Many clients name a content type on every request. With no body it describes nothing, and the
 * request is taken as `{}`.
 * @type {import('fastify').onRequestHookHandler}
 */
export function ignoreTypeOfEmptyBody({ raw: { headers } }, _reply, done) {
  const isEmpty = !headers['transfer-encoding'] && (headers['content-length'] ?? '0') === '0';
  if (isEmpty && headers['content-type']) headers['content-type'] = undefined;
  done();
}

/** With the `u` flag, the surrogate range matches only unpaired halves. */
// eslint-disable-next-line no-control-regex -- NUL is the character being looked for
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

/**
 * PostgreSQL cannot store NUL or half a surrogate pair, so neither engine is offered them.
 * @param {unknown} value Already checked against a schema, so its depth is bounded.
 */
export function refuseUnstorableText(value) {
  if (typeof value === 'string') {
    if (UNSTORABLE.test(value)) throw malformed('Text must be valid Unicode, without NUL.');
  } else if (typeof value === 'object' && value !== null) {
    for (const part of Object.values(value)) refuseUnstorableText(part);
  }
}
