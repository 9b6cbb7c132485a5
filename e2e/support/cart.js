import { expect } from './test.js';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const cartTab = (page) => page.getByRole('tab', { name: /^Cart/ });

/** A row of the totals, such as "Shipping". */
export const amount = (page, name) => page.getByRole('group', { name, exact: true });

/** A cart line's stepper. Its text also holds the glyphs of its two buttons. */
export const expectQty = (page, qty, title = 'Rose Gold Glitter') =>
  expect(page.getByRole('group', { name: `quantity of ${title}` }).getByText(/^\d+$/)).toHaveText(
    String(qty),
  );

export const increase = (page, title = 'Rose Gold Glitter') =>
  button(page, `Increase quantity of ${title}`);

export async function addFromProductPage(page, product, qty = 1) {
  await page.goto(`/products/${product.id}`);
  for (let more = 1; more < qty; more += 1) await button(page, 'Increase quantity').click();
  await button(page, 'Add to cart').click();
  await expect(cartTab(page)).toHaveAccessibleName(/\d/);
}

/** Waits until the server's cart has these quantities. */
export const expectOnServer = (shopper, quantities) =>
  expect
    .poll(async () => (await shopper.get('/cart')).lines.map(({ qty }) => qty))
    .toEqual(quantities);
