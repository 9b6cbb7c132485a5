import { lazyPage } from './lazyPage';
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
      ...lazyPage('SearchPage', () => import('../src/pages/SearchPage')),
    },
    ...SHOPPER_PAGES,
  },
};
