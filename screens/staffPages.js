/** @import { PageComponent, PageEntry } from './PageStack' */
import { lazyComponent } from '../src/pages/lazyComponent';

/**
 * Shoppers on the web never download these.
 * @template {string} Name
 * @param {string} path
 * @param {string} title
 * @param {Name} name
 * @param {() => Promise<Record<Name, PageComponent>>} load
 * @returns {PageEntry}
 */
const page = (path, title, name, load) => ({
  path,
  title,
  access: 'staff',
  Page: lazyComponent(name, load),
});

// prettier-ignore
export const STAFF_PAGES = {
  Dashboard: page('', 'Dashboard', 'DashboardPage', () => import('../src/pages/staff/DashboardPage')),
  OrderBoard: page('orders', 'Order board', 'OrderBoardPage', () => import('../src/pages/staff/OrderBoardPage')),
  StaffOrder: page('orders/:id', 'Order', 'StaffOrderPage', () => import('../src/pages/staff/StaffOrderPage')),
  PickList: page('pick-list', 'Pick list', 'PickListPage', () => import('../src/pages/staff/PickListPage')),
  ProductList: page('products', 'Products', 'ProductListPage', () => import('../src/pages/staff/ProductListPage')),
  ProductEditor: page('products/:id', 'Product', 'ProductEditorPage', () => import('../src/pages/staff/ProductEditorPage')),
  ReceiveStock: page('stock', 'Receive stock', 'ReceiveStockPage', () => import('../src/pages/staff/ReceiveStockPage')),
  StockHistory: page('stock/:id', 'Stock history', 'StockHistoryPage', () => import('../src/pages/staff/StockHistoryPage')),
  Collections: page('collections', 'Collections', 'CollectionsPage', () => import('../src/pages/staff/CollectionsPage')),
  Promotions: page('promotions', 'Promotions', 'PromotionsPage', () => import('../src/pages/staff/PromotionsPage')),
  PromotionEditor: page('promotions/:id', 'Promotion', 'PromotionEditorPage', () => import('../src/pages/staff/PromotionEditorPage')),
  Inbox: page('inbox', 'Inbox', 'InboxPage', () => import('../src/pages/staff/InboxPage')),
  StaffThread: { ...page('inbox/:id', 'Message', 'StaffThreadPage', () => import('../src/pages/staff/StaffThreadPage')), width: /** @type {const} */ ('reading') },
  Moderation: page('reviews', 'Reviews', 'ModerationPage', () => import('../src/pages/staff/ModerationPage')),
  Reports: page('reports', 'Reports', 'ReportsPage', () => import('../src/pages/staff/ReportsPage')),
  Import: page('import', 'Import and export', 'ImportPage', () => import('../src/pages/staff/ImportPage')),
  Settings: page('settings', 'Settings', 'SettingsPage', () => import('../src/pages/staff/SettingsPage')),
  Tax: page('tax', 'Sales tax', 'TaxPage', () => import('../src/pages/staff/TaxPage')),
  Synonyms: page('synonyms', 'Search synonyms', 'SynonymsPage', () => import('../src/pages/staff/SynonymsPage')),
  Team: page('team', 'Staff accounts', 'TeamPage', () => import('../src/pages/staff/TeamPage')),
  StaffLog: page('log', 'Staff log', 'StaffLogPage', () => import('../src/pages/staff/StaffLogPage')),
  FailedJobs: page('jobs', 'Failed jobs', 'FailedJobsPage', () => import('../src/pages/staff/FailedJobsPage')),
  Outbox: page('outbox', 'Test outbox', 'OutboxPage', () => import('../src/pages/staff/OutboxPage')),
};

/** The staff menu, with each section's icon. */
export const STAFF_SECTIONS = {
  Dashboard: 'speedometer-outline',
  OrderBoard: 'cube-outline',
  ProductList: 'pricetags-outline',
  ReceiveStock: 'download-outline',
  Collections: 'albums-outline',
  Promotions: 'megaphone-outline',
  Inbox: 'chatbubbles-outline',
  Moderation: 'star-outline',
  Reports: 'bar-chart-outline',
  Import: 'swap-vertical-outline',
  Settings: 'settings-outline',
};

/**
 * The section that each of the other pages belongs to.
 * @type {Record<string, keyof typeof STAFF_SECTIONS | undefined>}
 */
export const SECTION_OF_PAGE = {
  StaffOrder: 'OrderBoard',
  PickList: 'OrderBoard',
  ProductEditor: 'ProductList',
  StockHistory: 'ProductList',
  PromotionEditor: 'Promotions',
  StaffThread: 'Inbox',
  Tax: 'Settings',
  Synonyms: 'Settings',
  Team: 'Settings',
  StaffLog: 'Settings',
  FailedJobs: 'Settings',
  Outbox: 'Settings',
};
