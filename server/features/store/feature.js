import { Type } from '@sinclair/typebox';
import { publicRoute, staffRoute } from '../../http/route.js';
import { Policies, Store, StoreSettings } from '../../rules/shapes/store.js';
import { paymentMode } from '../../settings.js';
import { changeStoreSettings, readStoreSettings } from './storeSettings.js';

/** @type {import('../feature.js').Feature} */
export const store = {
  routes: [
    publicRoute(
      'GET /store',
      { summary: "The store's details", reply: Store },
      async ({ shop }) => ({
        ...(await readStoreSettings(shop)),
        payments: paymentMode(shop.settings),
        stripePublishableKey: shop.settings.STRIPE_PUBLISHABLE_KEY ?? null,
        sentryDsn: shop.settings.SENTRY_APP_DSN ?? null,
      }),
    ),
    publicRoute(
      'GET /policies',
      { summary: 'Returns policy, privacy policy and terms', reply: Policies },
      ({ shop }) => readStoreSettings(shop),
    ),
    staffRoute(
      'GET /staff/settings',
      { summary: "The store's settings", reply: StoreSettings },
      ({ shop }) => readStoreSettings(shop),
    ),
    staffRoute(
      'PATCH /staff/settings',
      { summary: 'Change some settings', body: Type.Partial(StoreSettings), reply: StoreSettings },
      ({ shop, body }) => changeStoreSettings(shop, body),
    ),
  ],
};
