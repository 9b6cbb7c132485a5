/** @import { Place } from './index/ranking.js' */
import { crc32 } from 'node:zlib';
import { foreignCursor } from '../../refusals.js';

/**
 * A cursor is the last product's place in the order, so it stays good while the catalog changes
 * and on any process. It holds nothing secret; its check only ties it to the order it came from.
 * @param {string} order
 * @param {Place} place
 */
export function cursorAt(order, { key, id }) {
  const check = crc32(`${order} ${key} ${id}`).toString(36);
  return Buffer.from(`${key} ${id} ${check}`).toString('base64url');
}

/**
 * @param {string} order
 * @param {string} cursor
 * @returns {Place}
 */
export function placeOf(order, cursor) {
  const [key, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const place = { key: Number(key), id };
  if (cursorAt(order, place) !== cursor) throw foreignCursor();
  return place;
}
