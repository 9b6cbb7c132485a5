import { StaffMenuButton, StaffSidebarLayout } from './StaffMenu';
import { STAFF_PAGES } from './staffPages';

/** @type {import('./PageStack').Screen} */
export const StaffScreen = {
  label: 'Staff',
  path: 'staff',
  icons: ['storefront-outline', 'storefront'],
  pages: STAFF_PAGES,
  isForStaff: true,
  Layout: StaffSidebarLayout,
  HeaderAction: StaffMenuButton,
};
