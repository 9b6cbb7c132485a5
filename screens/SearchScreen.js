import { SearchPage } from '../src/pages/SearchPage';
import { SHOPPER_PAGES } from './shopperPages';

/** @type {import('./PageStack').Screen} */
export const SearchScreen = {
  label: 'Search',
  path: 'search',
  icons: ['search-outline', 'search'],
  pages: {
    Search: { path: '', Page: SearchPage, title: 'Search' },
    ...SHOPPER_PAGES,
  },
};
