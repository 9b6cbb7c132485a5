/** What a day brings to a store, as visits that the soak picks from at random. */
import { randomInt, randomUUID } from 'node:crypto';
import { PASSWORD } from './apiClient.js';
import { manyProducts } from './catalogFiles.js';
import { plainPhoto } from './photos.js';
import { postReview } from './reviewing.js';
import { addToCart, buy, checkOut, deliver } from './shopping.js';
import { runCommand } from './serverProcess.js';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const PRODUCTS = 2000;
const REGULARS = 40;
const SORTS = ['relevance', 'newest', 'price_asc', 'price_desc'];

const anyOf = (items) => items[randomInt(items.length)];
const anyColor = () =>
  randomInt(2 ** 24)
    .toString(16)
    .padStart(6, '0');
const anyPhoto = () => plainPhoto(`#${anyColor()}`, { width: 800, height: 600 });

async function stockShelves(server) {
  const file = join(server.env.DATA_DIR, 'catalog.csv');
  await writeFile(file, manyProducts(PRODUCTS).replaceAll(/,5$/gm, ',5000'));
  const { code, stderr } = await runCommand(['import', file], server.env);
  if (code !== 0) throw new Error(stderr);
}

/** @returns A function that makes one visit, and throws if the store answers it wrongly. */
export async function openForTrade(server) {
  await stockShelves(server);
  const { guest } = server;
  const staff = await server.signUpStaff();
  const idle = await Promise.all(Array.from({ length: REGULARS }, () => server.signUp()));
  const anyProduct = () => guest.get(`/products/mica-${randomInt(PRODUCTS)}`);

  /** A shopper makes one visit at a time. */
  const asRegular = (visit) => async () => {
    const shopper = idle.shift() ?? (await server.signUp());
    await visit(shopper, await anyProduct());
    idle.push(shopper);
  };

  async function browse() {
    const query = anyOf([`mica ${randomInt(PRODUCTS)}`, 'mcia', `range`, randomUUID().slice(0, 8)]);
    await guest.get(`/suggestions?${new URLSearchParams({ query })}`);
    await guest.get(`/products?${new URLSearchParams({ query, sort: anyOf(SORTS) })}`);
    await guest.get(`/products?nearColor=${anyColor()}&maxPriceCents=${randomInt(5000)}`);
    await guest.get(`/products/${(await anyProduct()).id}/reviews`);
  }

  async function dither(shopper, { id, variants: [{ id: variantId }] }) {
    await shopper.put(`/wishlist/${id}`);
    await addToCart(shopper, variantId);
    await shopper.put('/cart', { uuid: randomUUID(), edits: [{ op: 'remove', variantId }] });
    await shopper.delete(`/wishlist/${id}`);
    await shopper.get('/notices');
  }

  async function order(shopper, { variants }) {
    const paid = await buy(shopper, variants[0].id);
    if (randomInt(5) > 0) await deliver(staff, paid);
    else await staff.post(`/staff/orders/${paid.id}/cancel`);
    await shopper.get('/orders');
  }

  async function abandonCheckout() {
    const shopper = await server.signUp();
    await addToCart(shopper, (await anyProduct()).variants[0].id);
    await checkOut(shopper);
  }

  async function reviewAndLeave() {
    const [shopper, product] = [await server.signUp(), await anyProduct()];
    await deliver(staff, await buy(shopper, product.variants[0].id));
    await postReview(shopper, product);
    if (randomInt(2)) await shopper.call('DELETE', '/me', { password: PASSWORD });
  }

  async function askForHelp(shopper) {
    const photo = await shopper.post('/thread-photos', await anyPhoto());
    const message = { subject: 'other', text: 'Is this the shade?', photoIds: [photo.id] };
    const { id } = await shopper.post('/threads', message);
    await staff.post(`/staff/threads/${id}/messages`, { text: 'It is.' });
  }

  async function keepShop() {
    const { id, variants } = await anyProduct();
    const { url } = await staff.post('/staff/images', await anyPhoto());
    await staff.patch(`/staff/products/${id}`, {
      imageUrls: [url],
      tags: [`lot ${randomInt(99)}`],
    });
    await staff.post(`/staff/variants/${variants[0].id}/stock`, { change: 24 });
    for (const page of ['dashboard', 'orders', 'packing/pick-list'])
      await staff.get(`/staff/${page}`);
  }

  const visits = [
    [60, browse],
    [20, asRegular(dither)],
    [12, asRegular(order)],
    [2, abandonCheckout],
    [2, reviewAndLeave],
    [2, asRegular(askForHelp)],
    [2, keepShop],
  ].flatMap(([share, visit]) => Array(share).fill(visit));
  return () => anyOf(visits)();
}
