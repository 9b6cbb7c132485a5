import * as Sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Platform, Share } from 'react-native';
import { buy } from '../server/testing/shopping.js';
import { disk, sharing } from './doubles/disk';
import { network } from './doubles/network';
import { person } from './doubles/pickers';
import { control, eventually, fill, see, tap } from './support/hands';
import { launch, settle } from './support/phone';
import { JPEG } from './support/pictures';
import { shopper, staff, stock, store } from './support/store';

const uploads = () => network.calls.filter((call) => call === 'POST /api/thread-photos');

describe('photos', () => {
  beforeEach(() => launch({ path: '/account/contact', account: shopper }));

  test('from the library are uploaded as JPEG, and sent with the message', async () => {
    person.files = { 'jar.jpg': JPEG, 'lid.jpg': JPEG };
    await fill({ Message: 'The jar arrived cracked.' });
    await tap(/Add photo/);
    await control('Remove photo 2', 'button', { disabled: false });
    await tap('Send message');
    await control(/^Photo 2 by/);
  });

  test('beyond the limit are left out, and a closed picker does nothing', async () => {
    await tap(/Add photo/);
    await settle();
    expect(uploads()).toEqual([]);

    person.files = Object.fromEntries([...'abcdefghijkl'].map((name) => [`${name}.jpg`, JPEG]));
    await tap(/Add photo/);
    await control('Remove photo 1', 'button', { disabled: false });
    expect(await control(/Add photo/)).toBeDisabled();
    expect(uploads().length).toBeLessThan(12);
    expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(uploads().length);
  });

  test('from the camera need its permission, and a refusal points to Settings', async () => {
    Object.assign(person, { files: { 'shot.jpg': JPEG }, allowsCamera: false });
    await tap(/Take photo/);
    await see(/allow the camera for this app in Settings/);
    person.allowsCamera = true;
    await tap(/Take photo/);
    await control('Remove photo 1');
  });
});

describe('files', () => {
  test('a picked catalog file reaches the server byte for byte', async () => {
    const rows = 'Handle,Title,Variant Price,Variant Inventory Qty\ncreme,Crème Mica,4.35,5\n';
    person.files = { 'products.csv': Buffer.from(rows, 'latin1') };
    await launch({ path: '/staff/import', account: staff });
    await tap(/Choose a file/);
    await tap(/Import 1 product/);
    await tap('See your products');
    await see('Crème Mica');
  });

  test('a download goes to the share sheet, marked as UTF-8, and can be repeated', async () => {
    await stock({ title: 'Café Glitter' });
    await launch({ path: '/staff/import', account: staff });
    for (const count of [1, 2]) {
      await tap(/Download the catalog/);
      await eventually(() => sharing.shareAsync.mock.calls.length, count);
    }
    const [uri, { mimeType }] = sharing.shareAsync.mock.lastCall;
    expect(mimeType).toBe('text/csv');
    expect(String(disk.get(uri))).toMatch(/^\ufeff[^\ufeff]*Café Glitter/);
  });
});

test('a packing slip is printed, and only a real failure is reported', async () => {
  const { id, number } = await buy(shopper, (await stock()).variantId);
  const failure = (code, message) => Object.assign(new Error(message), { code });
  await launch({ path: `/staff/orders/${id}`, account: staff });

  printAsync.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE', 'Printing did not complete'));
  await tap(/Packing slip/);
  await eventually(() => printAsync.mock.lastCall, [{ html: expect.stringContaining(number) }]);
  await settle();
  expect(screen.queryByText('Printing did not complete')).toBeNull();

  printAsync.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED', 'Printing job failed'));
  await tap(/Packing slip/);
  await see('Printing job failed');
});

test("a shared product's link is where each phone looks for it", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { path, handle } = await stock();
  await launch({ path });
  await tap('Share');
  const [{ url, message }] = share.mock.lastCall;
  expect(Platform.OS === 'ios' ? url : message).toContain(`${store.url}/products/${handle}`);
});

test('Sentry starts only when the store has it, and is sent nothing personal', async () => {
  await launch();
  await settle();
  expect(Sentry.init).not.toHaveBeenCalled();

  const sentryDsn = 'https://key@sentry.example.com/1';
  network.onReply = (call, bytes) =>
    call === 'GET /api/store' ? JSON.stringify({ ...JSON.parse(bytes), sentryDsn }) : bytes;
  await launch({ account: shopper });
  await eventually(() => Sentry.init.mock.calls.length, 1);
  const [options] = Sentry.init.mock.lastCall;
  expect(options).toMatchObject({ dsn: sentryDsn, sendDefaultPii: false, maxBreadcrumbs: 0 });

  const { token, user } = shopper;
  const sent = options.beforeSend({
    user,
    request: { headers: { Authorization: `Bearer ${token}` } },
    contexts: { device: { name: "Ann's iPhone" } },
    exception: { values: [{ type: 'TypeError', value: `No cart for ${user.email} ${token}` }] },
  });
  expect(sent).toEqual({
    exception: { values: [{ type: 'TypeError', value: 'No cart for […] […]' }] },
  });
});
