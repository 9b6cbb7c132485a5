/**
 * The shapes in this folder are the API's JSON schemas. The app uses them as types only.
 * @import { Static, TProperties, TSchema, TUnsafe } from '@sinclair/typebox'
 */
import { Type } from '@sinclair/typebox';
import { MAX_CENTS, MAX_PAGE_SIZE } from '../limits.js';

// These two stand in for TypeBox unions, which serialize slowly.

/**
 * @template {TSchema} Shape
 * @param {Shape} shape
 * @returns {TUnsafe<Static<Shape> | null>}
 */
export const nullable = (shape) =>
  Type.Unsafe({
    ...shape,
    type: [shape.type, 'null'],
    ...(shape.enum && { enum: [...shape.enum, null] }),
  });

/**
 * @template {string} const Value
 * @param {readonly Value[]} values
 * @param {object} [options]
 * @returns {TUnsafe<Value>}
 */
export const oneOf = (values, options) => Type.Unsafe({ type: 'string', enum: values, ...options });

export const Id = Type.String({ minLength: 1, maxLength: 100 });
export const Text = Type.String();
export const Texts = Type.Array(Text);
export const Flag = Type.Boolean();
export const Count = Type.Integer();
export const Time = Type.String({ description: 'ISO 8601' });
export const Cents = Type.Integer({ description: 'US cents' });
/** For requests: bounded, so that sums stay exact. */
export const CentsGiven = Type.Integer({ minimum: -MAX_CENTS, maximum: MAX_CENTS });
export const Nothing = Type.Object({});

/** @type {<Shape extends TSchema>(item: Shape) => ReturnType<typeof listWith<Shape, {}>>} */
export const listOf = (item) => listWith(item, {});

/**
 * @template {TSchema} Shape
 * @template {TProperties} More
 * @param {Shape} item
 * @param {More} more
 */
export const listWith = (item, more) =>
  Type.Object({ ...more, items: Type.Array(item), total: Count, nextCursor: nullable(Text) });

/**
 * @template Item
 * @typedef {{ items: Item[], total: number, nextCursor: string | null }} List
 */

/** The query fields of every list. */
export const paging = {
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: MAX_PAGE_SIZE })),
  cursor: Type.Optional(Type.String({ maxLength: 400 })),
};
export const PageQuery = Type.Object(paging);

export const ErrorReply = Type.Object({
  error: Type.Object({ code: Text, message: Text, fields: Type.Optional(Type.Record(Text, Text)) }),
});
