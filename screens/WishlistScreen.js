import { lazyComponent } from '../src/pages/lazyComponent';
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
      Page: lazyComponent('WishlistPage', () => import('../src/pages/WishlistPage')),
    },
    ...SHOPPER_PAGES,
  },
};
