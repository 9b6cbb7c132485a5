import { lazyPage } from './lazyPage';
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
      ...lazyPage('CartPage', () => import('../src/pages/CartPage')),
    },
    ...SHOPPER_PAGES,
  },
};
