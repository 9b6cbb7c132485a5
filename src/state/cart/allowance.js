/** A product is the same for everyone, so what a shopper has left of its limit is asked apart. */
/** @import { Buyable } from '../../../server/rules/buyAgain.js' */
/** @import { Quote } from '../../../server/rules/shapes/cart.js' */
/** @import { Product } from '../../../server/rules/shapes/catalog.js' */
/** @import { Query } from '../api' */
/** @import { Dispatch } from '../store' */
import { useDispatch } from 'react-redux';
import { api, post } from '../api';
import { useLoadProduct } from '../catalog';
import { useIsOffline } from '../connection';
import { useUser } from '../session';

const { endpoints, useAllowanceQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    allowance: /** @type {Query<string, number | null>} */ (
      build.query({
        query: (variantId) => post('/quote', { lines: [{ variantId, qty: 1 }] }),
        transformResponse: (/** @type {Quote} */ { lines }) => lines[0].allowance,
        providesTags: ['Orders', 'Catalog'],
      })
    ),
  }),
});

/** @type {(product: Product) => Buyable} */
export function useBuyable(product) {
  const skip = !useUser() || product.maxPerShopper === null;
  const { currentData: allowance } = useAllowanceQuery(product.variants[0].id, { skip });
  return { ...product, allowance };
}

/** Fetches a product and its allowance afresh. @returns {(id: string) => Promise<Buyable>} */
export function useLoadBuyable() {
  const dispatch = /** @type {Dispatch} */ (useDispatch());
  const loadProduct = useLoadProduct();
  const isOffline = useIsOffline();
  return async (id) => {
    const product = await loadProduct(id);
    if (isOffline || product.maxPerShopper === null) return product;
    const { data: allowance } = await dispatch(
      endpoints.allowance.initiate(product.variants[0].id, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    return { ...product, allowance };
  };
}
