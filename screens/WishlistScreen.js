import { lazyPage } from './lazyPage';
import { SHOPPER_PAGES } from './shopperPages';

/** @type {import('./PageStack').Screen} */
export const WishlistScreen = {
  label: 'Wishlist',
  path: 'wishlist',
  icons: ['heart-outline', 'heart'],
  pages: {
    Wishlist: {
      path: '',
      title: 'Wishlist',
      ...lazyPage('WishlistPage', () => import('../src/pages/WishlistPage')),
    },
    ...SHOPPER_PAGES,
  },
};
