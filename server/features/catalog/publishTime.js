/** @import { ProductFields } from '../../rules/shapes/catalogEdits.js' */
/** @import { Shop } from '../../shop.js' */
import { brokenRule } from '../../refusals.js';
import { timestamp } from '../../shop.js';
import { readStoreSettings } from '../store/storeSettings.js';

/**
 * Turns a given `publishAt` into UTC. A time without an offset is the store's own.
 * @template {ProductFields} Fields
 * @param {Shop} shop
 * @param {Fields} fields
 * @returns {Promise<Fields>}
 */
export async function withUtcPublishTime(shop, fields) {
  if (fields.publishAt == null) return fields;
  const [{ DateTime }, { timeZone }] = await Promise.all([
    import('luxon'),
    readStoreSettings(shop),
  ]);
  const publishAt = DateTime.fromISO(fields.publishAt, { zone: timeZone }).toUTC().toISO();
  // Times are compared as text, which needs a year of four digits.
  if (!publishAt || !/^\d{4}-/.test(publishAt)) {
    throw brokenRule('bad_time', 'Give the time to publish like 2027-03-01T10:00.', 'publishAt');
  }
  return { ...fields, publishAt };
}

/**
 * An active product always has a publish time, since "newest" sorts by it.
 * @param {Shop} shop
 * @param {Pick<ProductFields, 'status' | 'publishAt'>} product
 */
export const publishTimeOf = (shop, { status, publishAt }) =>
  publishAt ?? (status === 'active' ? timestamp(shop) : null);
