import { lazyComponent } from '../src/pages/lazyComponent';
import { SHOPPER_PAGES } from './shopperPages';

/** @type {import('./PageStack').Screen} */
export const SearchScreen = {
  label: 'Search',
  path: 'search',
  icons: ['search-outline', 'search'],
  pages: {
    Search: {
      path: '',
      title: 'Search',
      Page: lazyComponent('SearchPage', () => import('../src/pages/SearchPage')),
    },
    ...SHOPPER_PAGES,
  },
};
