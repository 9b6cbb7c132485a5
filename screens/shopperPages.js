import { AddressPage } from '../src/pages/AddressPage';
import { AddressesPage } from '../src/pages/AddressesPage';
import { BlockedAuthorsPage } from '../src/pages/BlockedAuthorsPage';
import { CheckoutPage } from '../src/pages/CheckoutPage';
import { CollectionPage } from '../src/pages/CollectionPage';
import { ContactPage } from '../src/pages/ContactPage';
import { DeleteAccountPage } from '../src/pages/DeleteAccountPage';
import { NoticesPage } from '../src/pages/NoticesPage';
import { OrderConfirmationPage } from '../src/pages/OrderConfirmationPage';
import { OrderPage } from '../src/pages/OrderPage';
import { OrdersPage } from '../src/pages/OrdersPage';
import { PolicyPage } from '../src/pages/PolicyPage';
import { ProductPage } from '../src/pages/ProductPage';
import { ProfilePage } from '../src/pages/ProfilePage';
import { ReviewsPage } from '../src/pages/ReviewsPage';
import { ShopByColorPage } from '../src/pages/ShopByColorPage';
import { SignInPage } from '../src/pages/SignInPage';
import { StashPage } from '../src/pages/StashPage';
import { ThreadPage } from '../src/pages/ThreadPage';
import { ThreadsPage } from '../src/pages/ThreadsPage';
import { WriteReviewPage } from '../src/pages/WriteReviewPage';

/**
 * Each shopper's tab can open any of these, so that following a link never changes tabs.
 * @type {import('./PageStack').PageTable}
 */
export const SHOPPER_PAGES = {
  AllProducts: { path: 'products', Page: CollectionPage, title: 'All products' },
  Collection: { path: 'collections/:slug', Page: CollectionPage, title: '' },
  // Shopify also links to a product through its collection.
  CollectionProduct: { path: 'collections/:slug/products/:id', Page: ProductPage, title: '' },
  ShopByColor: { path: 'color', Page: ShopByColorPage, title: 'Shop by color' },
  Product: { path: 'products/:id', Page: ProductPage, title: '' },
  Reviews: { path: 'products/:id/reviews', Page: ReviewsPage, title: 'Reviews' },
  WriteReview: {
    path: 'products/:id/review',
    Page: WriteReviewPage,
    title: 'Write review',
    access: 'shopper',
  },
  Checkout: { path: 'checkout', Page: CheckoutPage, title: 'Checkout', access: 'shopper' },
  OrderConfirmation: {
    path: 'orders/:id/confirmation',
    Page: OrderConfirmationPage,
    title: 'Order confirmation',
    access: 'shopper',
  },
  Orders: { path: 'orders', Page: OrdersPage, title: 'Orders', access: 'shopper' },
  Order: { path: 'orders/:id', Page: OrderPage, title: 'Order', access: 'shopper' },
  Addresses: { path: 'addresses', Page: AddressesPage, title: 'Addresses', access: 'shopper' },
  Address: { path: 'addresses/:id', Page: AddressPage, title: 'Address', access: 'shopper' },
  Stash: { path: 'stash', Page: StashPage, title: 'My stash', access: 'shopper' },
  BlockedAuthors: {
    path: 'blocked',
    Page: BlockedAuthorsPage,
    title: 'Blocked reviewers',
    access: 'shopper',
  },
  Contact: { path: 'contact', Page: ContactPage, title: 'Contact us' },
  Threads: { path: 'messages', Page: ThreadsPage, title: 'Messages', access: 'shopper' },
  Thread: { path: 'messages/:id', Page: ThreadPage, title: 'Message', access: 'shopper' },
  Notices: { path: 'notices', Page: NoticesPage, title: 'Notices', access: 'shopper' },
  SignIn: { path: 'sign-in', Page: SignInPage, title: 'Sign in' },
  Profile: { path: 'profile', Page: ProfilePage, title: 'Profile', access: 'shopper' },
  DeleteAccount: { path: 'delete-account', Page: DeleteAccountPage, title: 'Delete account' },
  Policy: { path: 'policies/:name', Page: PolicyPage, title: '' },
};
