import { lazyComponent } from '../src/pages/lazyComponent';
import { SHOPPER_PAGES } from './shopperPages';

/** @type {import('./PageStack').Screen} */
export const AccountScreen = {
  label: 'Account',
  path: 'account',
  icons: ['person-outline', 'person'],
  pages: {
    Account: {
      path: '',
      title: 'Account',
      Page: lazyComponent('AccountPage', () => import('../src/pages/AccountPage')),
    },
    ...SHOPPER_PAGES,
  },
};
