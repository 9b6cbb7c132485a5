import { Type } from '@sinclair/typebox';
import { shopperRoute } from '../../http/route.js';
import { Id, listOf, nullable, PageQuery } from '../../rules/shapes/common.js';
import { WishlistItem } from '../../rules/shapes/lists.js';
import { readWishlist, removeFromWishlist, saveToWishlist, wishedProductIds } from './wishlist.js';

const Wishlist = listOf(WishlistItem);

/** @type {import('../feature.js').Feature} */
export const wishlist = {
  routes: [
    shopperRoute(
      'GET /wishlist',
      { summary: 'Your wishlist, newest first', query: PageQuery, reply: Wishlist },
      ({ shop, user, query }) => readWishlist(shop, user.id, query),
    ),
    shopperRoute(
      'GET /wishlist-ids',
      {
        summary: 'Every product on your wishlist, for drawing hearts',
        reply: Type.Object({ productIds: Type.Array(Id) }),
      },
      async ({ shop, user }) => ({ productIds: await wishedProductIds(shop, user.id) }),
    ),
    shopperRoute(
      'PUT /wishlist/:productId',
      {
        summary: 'Save a product, or one of its variants',
        body: Type.Object({ variantId: Type.Optional(nullable(Id)) }),
        reply: Wishlist,
      },
      ({ shop, user, params, body }) =>
        saveToWishlist(shop, user.id, params.productId, body.variantId ?? null),
    ),
    shopperRoute(
      'DELETE /wishlist/:productId',
      { summary: 'Take a product off your wishlist', reply: Wishlist },
      ({ shop, user, params }) => removeFromWishlist(shop, user.id, params.productId),
    ),
  ],
};
