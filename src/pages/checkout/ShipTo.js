/** @import { Address } from '../../../server/rules/shapes/address.js' */
import { addressLines } from '../../../server/rules/address.js';
import { Callout } from '../../components/Callout';
import { Choice } from '../../components/Choice';
import { Section } from '../../components/Layout';
import { RadioList } from '../../components/Select';
import { AddressFields } from '../cart/AddressFields';
import { NEW_ADDRESS } from './useCheckoutForm';

/** @param {{ addresses: Address[], checkout: ReturnType<typeof import('./useCheckoutForm').useCheckoutForm> }} props */
export function ShipTo({ addresses, checkout: { form, saved, choose, addressFault } }) {
  const options = addresses.map((address) => ({
    value: address.id,
    label: address.name,
    hint: addressLines(address).slice(1).join(', '),
  }));
  return (
    <Section title="Ship to">
      {options.length > 0 && (
        <RadioList
          label="Shipping address"
          options={[...options, { value: NEW_ADDRESS, label: 'A new address' }]}
          value={saved?.id ?? NEW_ADDRESS}
          onChange={choose}
        />
      )}
      {!saved && (
        <>
          <AddressFields form={form} />
          <Choice label="Save this address" {...form.choice('isSaved')} />
        </>
      )}
      <Callout tone="warn" text={addressFault} />
    </Section>
  );
}
