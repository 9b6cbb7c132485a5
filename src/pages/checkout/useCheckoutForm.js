/** @import { Address } from '../../../server/rules/shapes/address.js' */
/** @import { Store } from '../../../server/rules/shapes/store.js' */
/** @import { ApiError } from '../../state/http' */
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { addressRules, cleanAddress, groundOnlyFault } from '../../../server/rules/address.js';
import { blocksCheckout } from '../../../server/rules/cart.js';
import { stateCodeOf } from '../../../server/rules/states.js';
import { useAddAddressMutation } from '../../state/addresses';
import { useCart, useCartActions } from '../../state/cart/useCart';
import { quantitiesOf, useQuoteQuery } from '../../state/checkout';
import { useUser } from '../../state/session';
import { addressValues } from '../cart/AddressFields';
import { useForm } from '../useForm';

export const NEW_ADDRESS = 'new';
export const SHIPPING_METHOD = 'standard';

/**
 * Where the order goes, what the server says that it costs there, and placing it at that price.
 * @param {{ store?: Store, addresses?: Address[], begin: ReturnType<typeof import('./usePayment').usePayment>['begin'] }} parts
 */
export function useCheckoutForm({ store, addresses, begin }) {
  const { lines, offer } = useCart();
  const { reload } = useCartActions();
  const user = useUser();
  const [addAddress] = useAddAddressMutation();
  const [chosenId, choose] = useState('');
  const saved =
    chosenId === NEW_ADDRESS
      ? undefined
      : (addresses?.find(({ id }) => id === chosenId) ?? addresses?.[0]);

  const form = useForm({
    initial: { ...addressValues({ name: user?.displayName }), isSaved: true },
    rules: saved ? {} : addressRules(store ?? {}),
    onSubmit: ({ isSaved, ...typed }) => place(cleanAddress(saved ?? typed), !saved && isSaved),
  });
  const state = stateCodeOf((saved ?? form.values).state);
  const quote = useQuoteQuery(
    addresses && lines.length > 0
      ? { lines: quantitiesOf(lines), promoCode: offer?.code, state }
      : skipToken,
    { refetchOnMountOrArgChange: true },
  );

  /** @type {(address: ReturnType<typeof cleanAddress>, shouldSave: boolean) => Promise<void>} */
  async function place(address, shouldSave) {
    if (!quote.currentData) return;
    const { totals, promoError } = quote.currentData;
    try {
      await begin({
        address,
        shippingMethod: SHIPPING_METHOD,
        promoCode: promoError ? undefined : offer?.code,
        expectedTotalCents: totals.totalCents,
      });
    } catch (error) {
      const { status, message } = /** @type {ApiError} */ (error);
      if (status === 409 || status === 422) {
        reload();
        quote.refetch();
      }
      // A saved address has no fields to show a fault beside.
      throw saved ? new Error(message) : error;
    }
    if (shouldSave) addAddress(address);
  }

  return {
    form,
    quote,
    saved,
    choose,
    hasState: Boolean(state),
    addressFault: state ? groundOnlyFault(state, lines) : null,
    blockedLines: lines.filter(blocksCheckout),
  };
}
