import { AccountScreen } from './AccountScreen';
import { CartScreen } from './CartScreen';
import { HomeScreen } from './HomeScreen';
import { SearchScreen } from './SearchScreen';
import { StaffScreen } from './StaffScreen';
import { WishlistScreen } from './WishlistScreen';

export const SCREENS = [
  HomeScreen,
  SearchScreen,
  WishlistScreen,
  CartScreen,
  AccountScreen,
  StaffScreen,
];

/** @param {import('./PageStack').Screen} screen */
export const tabNameOf = ({ label }) => `${label}Tab`;

/** The screen that an address such as `/search/products/1` belongs to. @param {string} address */
export const screenAt = (address) =>
  SCREENS.find(({ path }) => path === address.split('/')[1]) ?? HomeScreen;
