import { sandbox } from '../sandbox/feature.js';
import { accounts } from './accounts/feature.js';
import { addresses } from './addresses/feature.js';
import { audit } from './audit/feature.js';
import { backups } from './backups/feature.js';
import { cart } from './cart/feature.js';
import { catalog } from './catalog/feature.js';
import { checkout } from './checkout/feature.js';
import { crashReports } from './crashReports/feature.js';
import { fulfilment } from './fulfilment/feature.js';
import { images } from './images/feature.js';
import { imports } from './imports/feature.js';
import { notices } from './notices/feature.js';
import { orders } from './orders/feature.js';
import { payments } from './payments/feature.js';
import { photos } from './photos/feature.js';
import { promotions } from './promotions/feature.js';
import { refunds } from './refunds/feature.js';
import { reports } from './reports/feature.js';
import { restock } from './restock/feature.js';
import { reviews } from './reviews/feature.js';
import { search } from './search/feature.js';
import { stash } from './stash/feature.js';
import { stock } from './stock/feature.js';
import { store } from './store/feature.js';
import { system } from './system/feature.js';
import { tax } from './tax/feature.js';
import { threads } from './threads/feature.js';
import { website } from './website/feature.js';
import { wishlist } from './wishlist/feature.js';

/** The sandbox comes first, so that its guard sees every request. */
export const FEATURES = [
  sandbox,
  system,
  website,
  store,
  audit,
  accounts,
  notices,
  crashReports,
  images,
  catalog,
  stock,
  search,
  addresses,
  tax,
  promotions,
  cart,
  payments,
  checkout,
  orders,
  refunds,
  wishlist,
  photos,
  reviews,
  threads,
  stash,
  restock,
  imports,
  fulfilment,
  reports,
  backups,
];
