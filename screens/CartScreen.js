import { lazyComponent } from '../src/pages/lazyComponent';
import { SHOPPER_PAGES } from './shopperPages';

/** @type {import('./PageStack').Screen} */
export const CartScreen = {
  label: 'Cart',
  path: 'cart',
  icons: ['bag-handle-outline', 'bag-handle'],
  pages: {
    Cart: {
      path: '',
      title: 'Cart',
      Page: lazyComponent('CartPage', () => import('../src/pages/CartPage')),
    },
    ...SHOPPER_PAGES,
  },
};
