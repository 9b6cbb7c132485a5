import { ProductPage } from '../src/pages/ProductPage';
import { lazyComponent } from '../src/pages/lazyComponent';

const CollectionPage = lazyComponent('CollectionPage', () => import('../src/pages/CollectionPage'));

/**
 * Each shopper's tab can open any of these, so that following a link never changes tabs.
 * The website's first download holds only Home and the product page, where most links lead.
 * @type {import('./PageStack').PageTable}
 */
// prettier-ignore
export const SHOPPER_PAGES = {
  AllProducts: { path: 'products', title: 'All products', Page: CollectionPage },
  Collection: { path: 'collections/:slug', title: '', Page: CollectionPage },
  // Shopify also links to a product through its collection.
  CollectionProduct: { path: 'collections/:slug/products/:id', title: '', Page: ProductPage },
  ShopByColor: { path: 'color', title: 'Shop by color', Page: lazyComponent('ShopByColorPage', () => import('../src/pages/ShopByColorPage')) },
  Product: { path: 'products/:id', title: '', Page: ProductPage },
  Reviews: { path: 'products/:id/reviews', title: 'Reviews', width: 'reading', Page: lazyComponent('ReviewsPage', () => import('../src/pages/ReviewsPage')) },
  WriteReview: { path: 'products/:id/review', title: 'Write review', access: 'shopper', width: 'form', Page: lazyComponent('WriteReviewPage', () => import('../src/pages/WriteReviewPage')) },
  Checkout: { path: 'checkout', title: 'Checkout', access: 'shopper', Page: lazyComponent('CheckoutPage', () => import('../src/pages/CheckoutPage')) },
  OrderConfirmation: { path: 'orders/:id/confirmation', title: 'Order confirmation', access: 'shopper', Page: lazyComponent('OrderConfirmationPage', () => import('../src/pages/OrderConfirmationPage')) },
  Orders: { path: 'orders', title: 'Orders', access: 'shopper', width: 'reading', Page: lazyComponent('OrdersPage', () => import('../src/pages/OrdersPage')) },
  Order: { path: 'orders/:id', title: 'Order', access: 'shopper', Page: lazyComponent('OrderPage', () => import('../src/pages/OrderPage')) },
  Addresses: { path: 'addresses', title: 'Addresses', access: 'shopper', width: 'form', Page: lazyComponent('AddressesPage', () => import('../src/pages/AddressesPage')) },
  Address: { path: 'addresses/:id', title: 'Address', access: 'shopper', width: 'form', Page: lazyComponent('AddressPage', () => import('../src/pages/AddressPage')) },
  Stash: { path: 'stash', title: 'My stash', access: 'shopper', Page: lazyComponent('StashPage', () => import('../src/pages/StashPage')) },
  BlockedAuthors: { path: 'blocked', title: 'Blocked reviewers', access: 'shopper', width: 'reading', Page: lazyComponent('BlockedAuthorsPage', () => import('../src/pages/BlockedAuthorsPage')) },
  Contact: { path: 'contact', title: 'Contact us', width: 'form', Page: lazyComponent('ContactPage', () => import('../src/pages/ContactPage')) },
  Threads: { path: 'messages', title: 'Messages', access: 'shopper', width: 'reading', Page: lazyComponent('ThreadsPage', () => import('../src/pages/ThreadsPage')) },
  Thread: { path: 'messages/:id', title: 'Message', access: 'shopper', width: 'reading', Page: lazyComponent('ThreadPage', () => import('../src/pages/ThreadPage')) },
  Notices: { path: 'notices', title: 'Notices', access: 'shopper', width: 'reading', Page: lazyComponent('NoticesPage', () => import('../src/pages/NoticesPage')) },
  SignIn: { path: 'sign-in', title: '', width: 'form', Page: lazyComponent('SignInPage', () => import('../src/pages/SignInPage')) },
  Profile: { path: 'profile', title: 'Profile', access: 'shopper', width: 'form', Page: lazyComponent('ProfilePage', () => import('../src/pages/ProfilePage')) },
  DeleteAccount: { path: 'delete-account', title: 'Delete account', width: 'form', Page: lazyComponent('DeleteAccountPage', () => import('../src/pages/DeleteAccountPage')) },
  Policy: { path: 'policies/:name', title: '', width: 'reading', Page: lazyComponent('PolicyPage', () => import('../src/pages/PolicyPage')) },
};
