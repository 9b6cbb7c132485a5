import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { addToCart } from '../server/testing/shopping.js';
import { leaveAndReturn, moveKeyboard, pressBack } from './doubles/system';
import { control, eventually, expectQty, fill, gone, openTab, see, tap } from './support/hands';
import { textOf } from './support/nativeFaults';
import { launch, settle } from './support/phone';
import { JPEG } from './support/pictures';
import { shopper, staff, stock } from './support/store';

if (Platform.OS === 'android') {
  test('Back closes a sheet, then the page, then goes to the tab before', async () => {
    await stock();
    await launch({ path: '/products' });
    await tap(/^Sort/);
    await see('Sort by');
    await pressBack();
    await gone('Sort by');
    await openTab('Cart');
    await pressBack();
    await see('All products');
    await pressBack();
    await gone('All products');
  });

  test('Back asks before losing what was typed', async () => {
    await launch({ path: '/account/contact', account: shopper });
    await fill({ Message: 'A question that took a while' });
    await pressBack();
    await tap('Keep editing');
    await gone('Keep editing');
    expect(screen.getByDisplayValue('A question that took a while')).toBeOnTheScreen();
  });
}

test('a question that follows a sheet waits until the sheet has gone', async () => {
  await staff.post('/staff/collections', { title: 'Molds' });
  await launch({ path: '/staff/collections', account: staff });
  await tap(/Molds/, 'link');
  const { onDismiss } = screen.UNSAFE_getByType('Modal').props;
  await tap(/Delete collection/);
  await gone('Edit collection');
  if (Platform.OS === 'ios') {
    // iOS would ignore a modal presented before it has reported the last one dismissed.
    expect(screen.queryByText('Delete Molds?')).toBeNull();
    await act(async () => void onDismiss());
  }
  await see('Delete Molds?');
});

test('returning to the app refreshes the page and the cart', async () => {
  const { path, variantId } = await stock({ priceCents: 1100 });
  await launch({ path, account: shopper });
  await see('$11.00');
  await settle();
  await leaveAndReturn(async () => {
    await staff.patch(`/staff/variants/${variantId}`, { priceCents: 1300 });
    await addToCart(shopper, variantId, 2);
  });
  await see('$13.00');
  await control('Cart, 2', 'tab');
});

test('photos open across the screen, turn and zoom', async () => {
  const { url } = await staff.post('/staff/images', JPEG);
  const { path } = await stock({ imageUrls: [url, 'https://cdn.example.com/second.jpg'] });
  await launch({ path });
  await tap('Enlarge photo');
  await tap('Next photo');
  await see('2 / 2');
  await tap('Zoom in');
  await control('Zoom out');
  await tap('Close');
  await eventually(() => screen.queryAllByRole('button', { name: 'Zoom out' }).length, 0);
});

describe('the keyboard', () => {
  test('takes the place of the tabs', async () => {
    await launch({ path: '/account' });
    await moveKeyboard('Show');
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
    await moveKeyboard('Hide');
    await control('Home', 'tab');
  });

  test('lifts a sheet by its own height', async () => {
    await stock();
    await launch({ path: '/products' });
    await tap(/^Filter/);
    const room = screen
      .UNSAFE_getByType('Modal')
      .findAll(({ type, props }) => type === 'View' && props.onLayout)[0];
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    fireEvent(room, 'layout', { persist() {}, nativeEvent: { layout } });
    await moveKeyboard('Show');
    await eventually(() => StyleSheet.flatten(room.props.style).paddingBottom, 300);
    await moveKeyboard('Hide');
  });
});

test("a screen reader says a form's error", async () => {
  await launch({ path: '/account/contact', account: shopper });
  await fill({ Message: 'Too short' });
  await tap('Send message');
  const error = textOf(await see(/at least 10 characters/));
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(error, {
    queue: true,
  });
});

describe('a tap draws only what it changes', () => {
  const texts = () => screen.UNSAFE_root.findAll(({ type }) => type === 'Text');

  /** The words that React drew again: an element that it skips keeps the very same props. */
  async function redrawnBy(tapping) {
    await settle();
    const before = new Map(texts().map((text) => [text, text.props]));
    await tapping();
    await settle();
    return texts()
      .filter((text) => before.has(text) && before.get(text) !== text.props)
      .map(textOf);
  }

  test('a heart', async () => {
    for (const title of ['Ruby Flakes', 'Jade Flakes', 'Opal Flakes']) await stock({ title });
    await launch({ path: '/products', account: shopper });
    await see('Jade Flakes');
    const redrawn = await redrawnBy(async () => {
      await tap('Save Jade Flakes to wishlist');
      await control('Remove Jade Flakes from wishlist');
    });
    // The heart's own glyph, here and on Home behind.
    expect(redrawn.map((text) => text.length)).toEqual([1, 1]);
  });

  test('Add to cart', async () => {
    const { path, title } = await stock({ description: 'Fine as dust.' });
    await launch({ path, account: shopper });
    await see('Fine as dust.');
    const redrawn = await redrawnBy(() => tap('Add to cart'));
    await control('Cart, 1', 'tab');
    expect(redrawn).not.toContain(title);
    expect(redrawn).not.toContain('Fine as dust.');
  });

  test("a cart line's stepper", async () => {
    for (const title of ['Red Ink', 'Blue Ink']) {
      await addToCart(shopper, (await stock({ title })).variantId);
    }
    await launch({ account: shopper });
    await openTab('Cart');
    await expectQty('Red Ink', 1);
    const redrawn = await redrawnBy(() => tap('Increase quantity of Red Ink'));
    expect(redrawn.filter((text) => text.endsWith('Ink'))).toEqual(['Red Ink']);
  });
});
