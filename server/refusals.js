import { fieldErrors } from './rules/fields.js';

/** An expected "no", whose message is written for the person who asked. */
export class Refusal extends Error {
  /**
   * @param {number} status
   * @param {string} code
   * @param {string} message
   * @param {{ fields?: Record<string, string>, beside?: object }} [more]
   *   `beside` goes in the reply next to `error`.
   */
  constructor(status, code, message, { fields, beside } = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.beside = beside;
  }
}

/** @param {string} message */
export const malformed = (message) => new Refusal(400, 'malformed', message);

export const foreignCursor = () => malformed('That cursor did not come from this list.');

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in to continue.');

/** @param {string} thing such as "order" */
export const notFound = (thing) => new Refusal(404, 'not_found', `We couldn't find that ${thing}.`);

/**
 * @param {string} code
 * @param {string} message
 * @param {object} [beside]
 */
export const conflict = (code, message, beside) => new Refusal(409, code, message, { beside });

/**
 * @param {string} code
 * @param {string} message
 * @param {string} [field] the form field that the message belongs under
 */
export const brokenRule = (code, message, field) =>
  new Refusal(422, code, message, { fields: field ? { [field]: message } : undefined });

/**
 * Refuses values that break the constraints which the app's form also checks.
 * @param {import('./rules/fields.js').Constraints} constraints
 * @param {object} values
 */
export function enforce(constraints, values) {
  const fields = fieldErrors(constraints, values);
  if (fields) throw new Refusal(422, 'invalid_fields', Object.values(fields)[0], { fields });
}
