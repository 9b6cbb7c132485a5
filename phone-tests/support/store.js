import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addProduct } from '../../server/testing/shopping.js';
import { startServer } from '../../server/testing/serverProcess.js';

/** A real server, which a file's tests share. It starts empty. */
export let store;
export let staff;
/** A new account for each test. */
export let shopper;

beforeAll(async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'craft-shop-'));
  store = await startServer({ DATA_DIR, PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' });
  globalThis.testServerUrl = store.url;
  staff = await store.signUpStaff();
});

beforeEach(async () => {
  shopper = await store.signUp();
});

afterAll(async () => {
  await store.stop();
  rmSync(store.env.DATA_DIR, { recursive: true });
});

/** A product, with `variantId` and `path` at hand. */
export async function stock(fields) {
  const product = await addProduct(staff, fields);
  return { ...product, variantId: product.variants[0].id, path: `/products/${product.id}` };
}

export const quantitiesOf = async (account) =>
  (await account.get('/cart')).lines.map(({ qty }) => qty);

export const statusesOf = async (account) =>
  (await account.get('/orders')).items.map(({ status }) => status);

export const addPromotion = (code) =>
  staff.post('/staff/promotions', {
    code,
    kind: 'percent',
    value: 10,
    startsAt: '2020-01-01',
    endsAt: '2099-01-01',
  });
