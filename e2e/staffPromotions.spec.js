import { button } from './support/cart.js';
import { field } from './support/forms.js';
import { expect, openAs, seen, test } from './support/test.js';

/** The browser's today may be the store's tomorrow. */
const LONG_AGO = '2020-01-01';

test('a promotion must be made public or private, shows on Home, and is sent once', async ({
  page,
  staff,
  newDevice,
}) => {
  await openAs(page, staff, '/staff/promotions');
  await button(page, 'Add promotion').click();
  await field(page, 'Code').fill('sparkle10');
  await field(page, 'Percent off').fill('10');
  await field(page, 'First day').fill(LONG_AGO);
  await field(page, 'Last day').fill('2099-01-05');
  await button(page, 'Last day: open the calendar').click();
  await button(page, 'January 31, 2099').click();
  await button(page, 'Save promotion').click();
  await expect(seen(page, 'Choose public or private.')).toBeVisible();

  await page.getByRole('radio', { name: /^Public/ }).click();
  await expect(page.getByRole('region', { name: 'Promotion' })).toHaveText(
    /10% off.*Through\sJanuary\s31.*SPARKLE10/,
  );
  await button(page, 'Tap to use SPARKLE10').click();
  await expect(seen(page, 'In your cart')).toBeHidden();
  await button(page, 'Save promotion').click();
  await button(page, 'Send notification').click();
  await button(page, 'Send now').click();
  await expect(seen(page, 'Its notification was sent')).toBeVisible();
  await expect(button(page, 'Send notification')).toBeHidden();
  expect((await staff.get('/staff/promotions')).items).toMatchObject([
    { code: 'SPARKLE10', kind: 'percent', value: 10, lastDay: '2099-01-31', showInBanner: true },
  ]);

  const shopper = await newDevice();
  await shopper.goto('/');
  await expect(seen(shopper, 'SPARKLE10').first()).toBeVisible();
});

test('an announcement needs a headline and no code', async ({ page, staff, store }) => {
  await openAs(page, staff, '/staff/promotions/new');
  await page.getByRole('radio', { name: /^An announcement/ }).click();
  await field(page, 'First day').fill(LONG_AGO);
  await button(page, 'Save promotion').click();
  await expect(seen(page, 'needs a headline')).toBeVisible();

  await field(page, 'Headline').fill('Aurora Flakes drop Friday');
  await button(page, 'Save promotion').click();
  await expect(button(page, 'Send notification')).toBeVisible();
  const { promotion } = await store.guest.get('/promotions/banner');
  expect(promotion).toMatchObject({ code: null, headline: 'Aurora Flakes drop Friday' });
});

for (const [phase, startsAt] of Object.entries({ running: LONG_AGO, scheduled: '2098-01-01' })) {
  test(`a ${phase} promotion is ended at once`, async ({ page, staff, store }) => {
    const { id } = await staff.post('/staff/promotions', {
      code: 'LEAKED',
      value: 50,
      showInBanner: true,
      startsAt,
      endsAt: '2099-01-01',
    });
    await openAs(page, staff, `/staff/promotions/${id}`);
    await button(page, 'End now').click();
    await button(page, 'End it').click();
    await expect(seen(page, 'Ended', { exact: true })).toBeVisible();
    await expect(field(page, 'Last day')).not.toHaveValue('2099-01-01');
    expect((await store.guest.get('/promotions/banner')).promotion).toBeNull();
  });
}
