/** @import { StoreSettings } from '../../../../server/rules/shapes/store.js' */
import pickBy from 'lodash/pickBy';

/** @typedef {Omit<StoreSettings, 'autoDeliverDays' | 'lowStockAt'> & { autoDeliverDays: string, lowStockAt: string }} SettingsValues */
/** @typedef {ReturnType<typeof import('../../useForm').useForm<SettingsValues>>} SettingsForm */

/** @type {(settings: StoreSettings) => SettingsValues} */
export const toValues = (settings) => ({
  ...settings,
  autoDeliverDays: String(settings.autoDeliverDays),
  lowStockAt: String(settings.lowStockAt),
});

/**
 * Only what was edited, so that a colleague's changes to other settings stand.
 * @type {(values: SettingsValues, before: SettingsValues) => Partial<StoreSettings>}
 */
export function toChanges(values, before) {
  const settings = {
    ...values,
    autoDeliverDays: Number(values.autoDeliverDays),
    lowStockAt: Number(values.lowStockAt),
  };
  const isEdited = (/** @type {keyof SettingsValues} */ name) => values[name] !== before[name];
  return pickBy(settings, (_, name) => isEdited(/** @type {keyof SettingsValues} */ (name)));
}
