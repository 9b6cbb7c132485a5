import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { Type } from '@sinclair/typebox';
import { envSchema } from 'env-schema';
import { Refusal } from './refusals.js';
import { oneOf } from './rules/shapes/common.js';

const optionalText = Type.Optional(Type.String());

const SettingsShape = Type.Object({
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ default: 3000, minimum: 0, maximum: 65535 }),
  PUBLIC_URL: Type.Optional(Type.String({ pattern: '^https?://[^/]+/?$' })),
  DATA_DIR: Type.String({ default: './data' }),
  DATABASE_URL: Type.Optional(Type.String({ pattern: '^(memory$|postgres(ql)?://)' })),
  ORDER_HOLD_SECONDS: Type.Integer({ default: 1800, minimum: 1 }),
  RATE_LIMITS: oneOf(['on', 'off'], { default: 'on' }),
  TRUST_PROXY: optionalText,
  SANDBOX: Type.Optional(oneOf(['0', '1'])),
  NODE_ENV: optionalText,
  LOG_LEVEL: oneOf(['debug', 'info', 'warn', 'error', 'silent'], { default: 'info' }),
  BACKUPS_KEPT: Type.Integer({ default: 7, minimum: 0 }),
  STRIPE_SECRET_KEY: Type.Optional(Type.String({ pattern: '^[sr]k_(live|test)_' })),
  STRIPE_PUBLISHABLE_KEY: Type.Optional(Type.String({ pattern: '^pk_(live|test)_' })),
  STRIPE_WEBHOOK_SECRET: Type.Optional(Type.String({ pattern: '^whsec_' })),
  SMTP_URL: Type.Optional(Type.String({ pattern: '^smtps?://' })),
  MAIL_FROM: optionalText,
  FIREBASE_CREDENTIALS: optionalText,
  SENTRY_DSN: optionalText,
  SENTRY_APP_DSN: Type.Optional(Type.String({ pattern: '^https?://' })),
  S3_BUCKET_URL: Type.Optional(Type.String({ pattern: '^https?://' })),
  S3_ACCESS_KEY_ID: optionalText,
  S3_SECRET_ACCESS_KEY: optionalText,
  S3_REGION: Type.String({ default: 'us-east-1' }),
  APPLE_APP_ID: optionalText,
  ANDROID_PACKAGE: optionalText,
  ANDROID_CERT_SHA256: optionalText,
});

/** @typedef {typeof SettingsShape.static} Settings */

/** @type {(keyof Settings)[][]} */
const ALL_OR_NONE = [
  ['STRIPE_SECRET_KEY', 'STRIPE_PUBLISHABLE_KEY', 'STRIPE_WEBHOOK_SECRET'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['ANDROID_PACKAGE', 'ANDROID_CERT_SHA256'],
];

/**
 * Checks the settings and fills in the defaults. An empty value counts as unset.
 * @param {Record<string, string | undefined>} values
 * @returns {Settings}
 */
export function readSettings(values) {
  const settings = conform(Object.fromEntries(Object.entries(values).filter(([, value]) => value)));
  for (const group of ALL_OR_NONE) {
    const missing = group.filter((name) => !settings[name]);
    if (missing.length > 0 && missing.length < group.length) {
      throw badSetting(`set ${group.join(', ')} together or not at all; ${missing[0]} is missing`);
    }
  }
  if (settings.TRUST_PROXY?.split(',').every(isProxyAddress) === false) {
    throw badSetting("TRUST_PROXY takes the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8");
  }
  return {
    ...settings,
    DATA_DIR: resolve(settings.DATA_DIR),
    PUBLIC_URL: settings.PUBLIC_URL?.replace(/\/$/, ''),
  };
}

/** An address, a range, or one of Fastify's names for a range. */
const isProxyAddress = (/** @type {string} */ entry) =>
  isIP(entry.trim().replace(/\/[1-9]\d{0,2}$/, '')) > 0 ||
  /^(loopback|linklocal|uniquelocal)$/.test(entry.trim());

/** Without Stripe keys the store takes test payments, through the stand-in. */
export const isSandbox = (/** @type {Settings} */ settings) => !settings.STRIPE_SECRET_KEY;

/** @type {(settings: Settings) => 'sandbox' | 'test' | 'live'} */
export function paymentMode({ STRIPE_SECRET_KEY: key }) {
  if (!key) return 'sandbox';
  return key.includes('_live_') ? 'live' : 'test';
}

/**
 * @param {Record<string, string | undefined>} data
 * @returns {Settings}
 */
function conform(data) {
  try {
    return envSchema({ schema: SettingsShape, data, env: false });
  } catch (error) {
    throw badSetting(/** @type {Error} */ (error).message.replaceAll('env/', ''));
  }
}

const badSetting = (/** @type {string} */ cause) =>
  new Refusal(400, 'bad_setting', `Check the settings: ${cause}.`);
