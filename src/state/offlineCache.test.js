import AsyncStorage from '@react-native-async-storage/async-storage';
import { forgetReplies, recallReply, rememberReply } from './offlineCache';

const ORDERS = { url: '/orders' };
const product = (id) => ({ url: `/products/${id}` });

beforeEach(() => AsyncStorage.clear());

test.each([
  ['small', 1000, 10],
  ['large', 60, 100_000],
])('many %s replies push out the oldest, but never the orders', async (_, count, size) => {
  await rememberReply('ann', ORDERS, ['1001']);
  for (let id = 0; id < count; id += 1) await rememberReply('ann', product(id), 'x'.repeat(size));

  expect(await recallReply('ann', ORDERS)).toEqual(['1001']);
  expect(await recallReply('ann', product(0))).toBeNull();
  expect(await recallReply('ann', product(count - 1))).toHaveLength(size);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.length).toBeLessThan(500);
  expect(stored.flat().join('').length).toBeLessThan(2_000_000);
});

test('a reply that has grown too large to keep does not leave its old copy', async () => {
  await rememberReply('ann', product(1), 'old');
  await rememberReply('ann', product(1), 'x'.repeat(1_000_000));
  expect(await recallReply('ann', product(1))).toBeNull();
});

test("an account sees its own replies and a guest's, and nobody else sees its own", async () => {
  await rememberReply(undefined, product(1), 'public');
  await rememberReply('ann', ORDERS, ['1001']);
  expect(await recallReply('ann', product(1))).toBe('public');
  expect(await recallReply('ben', ORDERS)).toBeNull();
  expect(await recallReply(undefined, ORDERS)).toBeNull();

  await forgetReplies('ann');
  expect(await recallReply('ann', ORDERS)).toBeNull();
  expect(await recallReply('ann', product(1))).toBe('public');
});

test('a damaged index is started afresh', async () => {
  await AsyncStorage.setItem('cache.1.index', '[["cut short');
  await rememberReply('ann', ORDERS, ['1001']);
  expect(await recallReply('ann', ORDERS)).toEqual(['1001']);
});

test('a full disk fails nothing', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await rememberReply('ann', ORDERS, ['1001']);
  expect(await recallReply('ann', ORDERS)).toBeNull();
});
