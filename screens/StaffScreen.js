import { StaffMenuButton, StaffSidebarLayout } from './StaffMenu';
import { STAFF_PAGES, STAFF_SECTIONS } from './staffPages';

/** @type {import('./PageStack').Screen} */
export const StaffScreen = {
  label: 'Staff',
  path: 'staff',
  icons: ['storefront-outline', 'storefront'],
  pages: STAFF_PAGES,
  isForStaff: true,
  sidebarPages: Object.keys(STAFF_SECTIONS),
  Layout: StaffSidebarLayout,
  HeaderAction: StaffMenuButton,
};
