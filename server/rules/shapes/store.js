import { Type } from '@sinclair/typebox';
import { Flag, nullable, oneOf, Text } from './common.js';

/** @typedef {typeof StoreSettings.static} StoreSettings */
export const StoreSettings = Type.Object({
  name: Text,
  accent: Text,
  contactEmail: Text,
  contactPhone: Text,
  returnAddress: Text,
  timeZone: Text,
  deliveryEstimate: Text,
  autoDeliverDays: Type.Integer({ minimum: 1, maximum: 90 }),
  lowStockAt: Type.Integer({ minimum: 0, maximum: 10_000 }),
  shipsToTerritories: Flag,
  shipsToMilitary: Flag,
  returnsPolicy: Text,
  privacyPolicy: Text,
  terms: Text,
});

/** @type {['returnsPolicy', 'privacyPolicy', 'terms']} */
const POLICY_NAMES = ['returnsPolicy', 'privacyPolicy', 'terms'];

/** @typedef {typeof Policies.static} Policies */
export const Policies = Type.Pick(StoreSettings, POLICY_NAMES);

/** @typedef {typeof Store.static} Store */
export const Store = Type.Object({
  ...Type.Omit(StoreSettings, [...POLICY_NAMES, 'returnAddress']).properties,
  payments: oneOf(['sandbox', 'test', 'live']),
  stripePublishableKey: nullable(Text),
  sentryDsn: nullable(Text),
});
