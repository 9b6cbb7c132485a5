/** @import { StoreSettings } from '../../../../server/rules/shapes/store.js' */
import { changedFields } from '../changedFields';

/** @typedef {Omit<StoreSettings, 'autoDeliverDays' | 'lowStockAt'> & { autoDeliverDays: string, lowStockAt: string }} SettingsValues */
/** @typedef {ReturnType<typeof import('../../useForm').useForm<SettingsValues>>} SettingsForm */

/** @type {(settings: StoreSettings) => SettingsValues} */
export const toValues = (settings) => ({
  ...settings,
  autoDeliverDays: String(settings.autoDeliverDays),
  lowStockAt: String(settings.lowStockAt),
});

/** @type {(values: SettingsValues) => StoreSettings} */
const toSettings = (values) => ({
  ...values,
  autoDeliverDays: Number(values.autoDeliverDays),
  lowStockAt: Number(values.lowStockAt),
});

/**
 * Only what was edited, so that a colleague's changes to other settings stand.
 * @type {(values: SettingsValues, before: SettingsValues) => Partial<StoreSettings>}
 */
export const toChanges = (values, before) => changedFields(toSettings(before), toSettings(values));
