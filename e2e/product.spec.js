import sharp from 'sharp';
import { addProduct, buy } from '../server/testing/shopping.js';
import { DESKTOP, expect, goOffline, openAs, seen, test } from './support/test.js';

async function uploadPhoto(staff, background) {
  const picture = sharp({ create: { width: 400, height: 400, channels: 3, background } });
  return (await staff.post('/staff/images', await picture.png().toBuffer())).url;
}

const keyOf = (url) => new RegExp(url.split('-')[0]);

test('choosing a variant changes the price, stock, photo and address', async ({ page, staff }) => {
  const [teal, gold] = [await uploadPhoto(staff, 'teal'), await uploadPhoto(staff, 'gold')];
  const mica = await addProduct(staff, {
    title: 'Pearl Mica',
    imageUrls: [teal],
    optionNames: ['Color', 'Size'],
    variants: [
      { options: ['Teal', '1 oz'], priceCents: 400, stock: 20, imageUrl: teal },
      { options: ['Gold', '1 oz'], priceCents: 450, stock: 0, imageUrl: gold },
      {
        options: ['Gold', '2 oz'],
        priceCents: 750,
        compareAtCents: 1000,
        stock: 3,
        imageUrl: gold,
        facts: { netAmount: 2, netUnit: 'oz' },
      },
    ],
  });
  await page.goto(`/products/${mica.handle}`);
  const photo = page.getByRole('img', { name: 'Pearl Mica' });
  await expect(photo).toHaveAttribute('src', keyOf(teal));
  await expect(seen(page, '20 in stock')).toBeVisible();

  await page.getByRole('radio', { name: 'Gold · sold out' }).click();
  await expect(page.getByRole('button', { name: 'Notify me' })).toBeVisible();
  await page.getByRole('radio', { name: '2 oz' }).click();
  await expect(page).toHaveURL(new RegExp(`variant=${mica.variants[2].id}`));
  await page.reload();
  await expect(photo).toHaveAttribute('src', keyOf(gold));
  for (const text of ['$7.50', '25% off', '$3.75 per oz', 'Only 3 left']) {
    await expect(seen(page, text)).toBeVisible();
  }
});

test('a photo that could not load offline arrives with the connection', async ({ page, staff }) => {
  const { id, title } = await addProduct(staff, { imageUrls: [await uploadPhoto(staff, 'teal')] });
  await page.goto(`/products/${id}`);
  const photo = page.getByRole('img', { name: title });
  await expect(photo).toBeVisible();
  await goOffline(page);
  // A wider window needs a larger copy.
  await page.setViewportSize(DESKTOP);
  await expect(photo).toBeHidden();
  await page.context().setOffline(false);
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a photo that fails while connected is tried once more', async ({ page, staff }) => {
    const imageUrls = [await uploadPhoto(staff, 'teal')];
    const { id, title } = await addProduct(staff, { imageUrls });
    await page.route('**/images/**', (route) => route.abort(), { times: 1 });
    await page.goto(`/products/${id}`);
    const photo = page.getByRole('img', { name: title });
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  });
});

test('many shades open in a sheet that can be searched', async ({ page, staff }) => {
  const variants = Array.from({ length: 30 }, (_, shade) => ({
    options: [`Shade ${shade}`],
    priceCents: 500 + shade,
    stock: 9,
  }));
  const ink = await addProduct(staff, { optionNames: ['Color'], variants });
  await page.goto(`/products/${ink.id}`);
  await page.getByRole('button', { name: 'See all 30' }).click();
  await page.getByRole('textbox', { name: 'Find by name' }).fill('27');
  await page.getByRole('radio', { name: 'Shade 27' }).click();
  await expect(seen(page, '$5.27')).toBeVisible();
});

test('the quantity stops at the per-shopper limit, counting the cart', async ({ page, staff }) => {
  const ink = await addProduct(staff, { maxPerShopper: 2, groundOnly: true });
  await page.goto(`/products/${ink.id}`);
  await expect(seen(page, 'Ships by ground only')).toBeVisible();
  const more = page.getByRole('button', { name: 'Increase quantity' });
  await more.click();
  await expect(more).toBeDisabled();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(seen(page, 'Limit 2 per shopper · 2 in your cart')).toBeVisible();
  await page.getByRole('button', { name: 'Go to cart' }).click();
  await expect(page).toHaveURL(/\/cart$/);
});

test('earlier orders lower the limit before anything is in the cart', async ({
  page,
  staff,
  shopper,
}) => {
  const { id, variants } = await addProduct(staff, { maxPerShopper: 3 });
  const order = await buy(shopper, variants[0].id, { qty: 2 });
  await openAs(page, shopper, `/products/${id}`);
  await expect(seen(page, 'Limit 3 per shopper · 2 already bought')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Increase quantity' })).toBeDisabled();

  await buy(shopper, variants[0].id);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Limit reached' })).toBeDisabled();
  await page.goto(`/orders/${order.id}`);
  await page.getByRole('button', { name: 'Buy again' }).click();
  await expect(page.getByRole('dialog')).toContainText("You've reached the limit per shopper");
});

test('photos swipe, and zoom in a viewer', async ({ page, staff }) => {
  const imageUrls = [await uploadPhoto(staff, 'teal'), await uploadPhoto(staff, 'gold')];
  const { id, title } = await addProduct(staff, { imageUrls });
  await page.goto(`/products/${id}`);
  await page.getByRole('button', { name: 'Enlarge photo' }).click();
  const viewer = page.getByRole('dialog', { name: `Photos of ${title}` });
  const enlarged = viewer.getByRole('img', { name: 'photo 1' });
  const widthOf = async () => (await enlarged.boundingBox()).width;
  const fitted = page.viewportSize().width;
  await expect.poll(widthOf).toBe(fitted);
  await viewer.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(widthOf).toBeGreaterThan(2 * fitted);
  await viewer.getByRole('button', { name: 'Close' }).click();
  await expect(viewer).toBeHidden();

  const { x, y, width, height } = await page.getByRole('img', { name: title }).boundingBox();
  // On a busy machine the carousel can miss a drag that comes just after the viewer closes.
  await expect(async () => {
    await page.mouse.move(x + width - 20, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
    await page.mouse.up();
    await expect(seen(page, '2 / 2')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 20_000 });
  await expect(viewer).toBeHidden();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(viewer.getByText('2 / 2')).toBeVisible();
});

test("a mold's facts include the resin for a number of pours", async ({ page, staff }) => {
  const facts = { lengthIn: 4, widthIn: 4, depthIn: 0.5, volumeMl: 100, suits: ['resin', 'soap'] };
  const mold = await addProduct(staff, { title: 'Coaster Mold', facts });
  await page.goto(`/products/${mold.id}`);
  await expect(seen(page, '4 × 4 × 0.5 in')).toBeVisible();
  await expect(seen(page, 'Skin-safe')).toBeHidden();
  await page.getByRole('button', { name: 'Increase pours' }).click();
  await expect(seen(page, '220 ml (7.5 fl oz)')).toBeVisible();
});

test("Share copies the product's link", async ({ page, context, store, staff }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Whether a desktop browser has a share sheet depends on its system.
  await page.addInitScript(() => delete Navigator.prototype.share);
  const { id, handle } = await addProduct(staff);
  await page.goto(`/products/${id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(seen(page, 'Link copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toBe(`${store.url}/products/${handle}`);
});
