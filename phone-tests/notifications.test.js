import { act, screen } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { buy } from '../server/testing/shopping.js';
import { phone as firebase, messaging } from './doubles/firebase';
import { network } from './doubles/network';
import { leaveAndReturn, openLink } from './doubles/system';
import { control, eventually, gone, see, signIn, tap } from './support/hands';
import { goOffline, goOnline, launch, settle } from './support/phone';
import { shopper, staff, stock, store } from './support/store';

const { AUTHORIZED } = messaging.AuthorizationStatus;
const OPT_IN = /Discounts and promotions/;

/** The phones that the server would push to for this account. */
const tokensOf = async (account) => (await account.get('/me')).pushTokens;

const pushOf = (link) => ({ notification: { title: 'News', body: 'It shipped' }, data: { link } });
const fire = (event, push) => act(async () => firebase.fire(event, push));

beforeEach(() => {
  firebase.isConfigured = true;
});

describe('permission', () => {
  test('is asked for at the opt-in and no sooner, which then gives the server the token', async () => {
    await launch({ path: '/account', account: shopper });
    await control(OPT_IN, 'switch', { checked: false });
    await settle();
    expect(firebase.permission).not.toBe(AUTHORIZED);
    expect(await tokensOf(shopper)).toEqual([]);

    await tap(OPT_IN, 'switch');
    await eventually(() => tokensOf(shopper), [firebase.token()]);
    expect(screen.queryByText('Enable in Settings')).toBeNull();
  });

  // On Android, Firebase's own question answers "authorized" whatever the shopper said.
  test('denied, it offers "Enable in Settings" and keeps the opt-in', async () => {
    firebase.willAllow = false;
    await launch({ path: '/account', account: shopper });
    await tap(OPT_IN, 'switch');
    await tap('Enable in Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    await eventually(() => shopper.get('/me'), expect.objectContaining({ promoOptIn: true }));
    expect(await tokensOf(shopper)).toEqual([]);
    if (Platform.OS === 'android') {
      expect(PermissionsAndroid.request).toHaveBeenCalledWith(
        'android.permission.POST_NOTIFICATIONS',
      );
    }

    await leaveAndReturn(() => (firebase.permission = AUTHORIZED));
    await gone('Enable in Settings');
    await eventually(() => tokensOf(shopper), [firebase.token()]);
  });
});

describe('the token', () => {
  beforeEach(() => {
    firebase.permission = AUTHORIZED;
  });

  test('is replaced when Firebase refreshes it, even offline', async () => {
    await launch({ account: shopper });
    await eventually(() => tokensOf(shopper), ['token-1']);
    firebase.refreshToken();
    await eventually(() => tokensOf(shopper), ['token-2']);

    await goOffline();
    firebase.refreshToken();
    await settle();
    await goOnline();
    await eventually(() => tokensOf(shopper), ['token-3']);
  });

  /** The test's own client would be signed out with the phone, so the phone signs in by itself. */
  async function signOutOffline() {
    await shopper.patch('/me', { promoOptIn: true });
    await launch({ path: '/account' });
    await signIn(shopper);
    await eventually(() => tokensOf(shopper), [firebase.token()]);
    await goOffline();
    await tap(/Sign out/);
    await control('Sign in');
    await settle();
  }

  test('leaves an account that signed out offline, also after a restart', async () => {
    await signOutOffline();
    await launch();
    await goOnline();
    await eventually(() => tokensOf(shopper), []);
  });

  test('passes to the next account, who has not opted in to promotions', async () => {
    await signOutOffline();
    const next = await store.signUp();
    await goOnline();
    await signIn(next);
    await eventually(() => tokensOf(next), [firebase.token()]);
    expect(await tokensOf(shopper)).toEqual([]);
    expect(await next.get('/me')).toMatchObject({ promoOptIn: false });
  });
});

describe('a notification', () => {
  let order;
  let push;
  beforeEach(async () => {
    order = await buy(shopper, (await stock({ title: 'Teal Ink' })).variantId);
    const [{ link }] = await waitForNotices();
    push = pushOf(link);
  });

  async function waitForNotices() {
    await eventually(async () => (await shopper.get('/notices')).items.length, 1);
    return (await shopper.get('/notices')).items;
  }

  test('tapped with the app closed opens its page, with Home behind it', async () => {
    firebase.initialNotification = push;
    await launch({ account: shopper });
    await see(`Order ${order.number}`);
    await tap('Back');
    await gone(`Order ${order.number}`);
    await control('Home', 'tab', { selected: true });
  });

  test('tapped with the app open on another tab asks a guest to sign in, then shows its page', async () => {
    await launch({ path: '/cart' });
    await fire('opened', push);
    await signIn(shopper);
    await see(`Order ${order.number}`);
  });

  test('that arrives in front is a toast that leads to its page', async () => {
    await launch({ account: shopper });
    await fire('message', push);
    await see('It shipped');
    await tap('View');
    await see(`Order ${order.number}`);
  });
});

test('"Notify me" asks for permission, and its push puts the open product back on sale', async () => {
  const { path, variantId } = await stock({ stock: 0 });
  await launch({ path, account: shopper });
  await tap('Notify me');
  await eventually(() => tokensOf(shopper), [firebase.token()]);

  await staff.post(`/staff/variants/${variantId}/stock`, { change: 5 });
  await fire('message', { notification: { body: 'It is back' }, data: { link: path } });
  await see('It is back');
  await control('Add to cart');
});

describe('a link', () => {
  test("to the store's website opens the product from a cold start", async () => {
    const { handle } = await stock({ description: 'Fine as dust.' });
    await launch({ url: `${store.url}/products/${handle}?utm_source=mail` });
    await see('Fine as dust.');
    await control('Back');
  });

  test('opens over the running app, and an unknown one says so', async () => {
    const first = await stock({ description: 'The first one.' });
    const second = await stock({ description: 'The second one.' });
    await launch({ path: '/search' });
    await openLink(`craftsupply:/${first.path}`);
    await see('The first one.');
    await openLink(store.url + second.path);
    await see('The second one.');
    await tap('Back');
    await see('The first one.');

    await openLink('craftsupply://no/such/page');
    await see('Not found');
  });

  test('in a notification is followed only if it is a path in the app', async () => {
    await launch({ path: '/cart' });
    await settle();
    network.calls.length = 0;
    await fire('opened', pushOf('products'));
    await fire('opened', { data: {} });
    await control(/^Cart/, 'tab', { selected: true });
    expect(network.calls).toEqual([]);
  });
});
