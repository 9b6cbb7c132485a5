import { brokenRule, enforce } from '../../refusals.js';
import { addressRules, cleanAddress, groundOnlyFault } from '../../rules/address.js';
import { readStoreSettings } from '../store/storeSettings.js';

/**
 * Refuses an address that the store cannot send these lines to, and otherwise gives it cleaned.
 * @param {import('../../shop.js').Shop} shop
 * @param {import('../../rules/shapes/order.js').PostalAddress} address
 * @param {{ title: string, groundOnly: boolean }[]} [lines]
 */
export async function checkShippable(shop, address, lines = []) {
  enforce(addressRules(await readStoreSettings(shop)), address);
  const cleaned = cleanAddress(address);
  const fault = groundOnlyFault(cleaned.state, lines);
  if (fault) throw brokenRule('ground_only', fault, 'state');
  return cleaned;
}
