import { HomePage } from '../src/pages/HomePage';
import { NotFoundPage } from '../src/pages/NotFoundPage';
import { SHOPPER_PAGES } from './shopperPages';

/**
 * Its pages have the plain addresses, such as `/products/<id>`, that links and notices use.
 * @type {import('./PageStack').Screen}
 */
export const HomeScreen = {
  label: 'Home',
  path: '',
  icons: ['home-outline', 'home'],
  pages: {
    Home: { path: '', Page: HomePage, title: '', hasOwnHeader: true },
    ...SHOPPER_PAGES,
    NotFound: { path: '*', Page: NotFoundPage, title: 'Not found' },
  },
};
