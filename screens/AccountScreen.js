import { AccountPage } from '../src/pages/AccountPage';
import { SHOPPER_PAGES } from './shopperPages';

/** @type {import('./PageStack').Screen} */
export const AccountScreen = {
  label: 'Account',
  path: 'account',
  icons: ['person-outline', 'person'],
  pages: {
    Account: { path: '', Page: AccountPage, title: 'Account' },
    ...SHOPPER_PAGES,
  },
};
