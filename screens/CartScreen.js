import { CartPage } from '../src/pages/CartPage';
import { SHOPPER_PAGES } from './shopperPages';

/** @type {import('./PageStack').Screen} */
export const CartScreen = {
  label: 'Cart',
  path: 'cart',
  icons: ['bag-handle-outline', 'bag-handle'],
  pages: {
    Cart: { path: '', Page: CartPage, title: 'Cart' },
    ...SHOPPER_PAGES,
  },
};
