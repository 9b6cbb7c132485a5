import { WishlistPage } from '../src/pages/WishlistPage';
import { SHOPPER_PAGES } from './shopperPages';

/** @type {import('./PageStack').Screen} */
export const WishlistScreen = {
  label: 'Wishlist',
  path: 'wishlist',
  icons: ['heart-outline', 'heart'],
  pages: {
    Wishlist: { path: '', Page: WishlistPage, title: 'Wishlist' },
    ...SHOPPER_PAGES,
  },
};
