/** @import { PostalAddress } from '../../../server/rules/shapes/order.js' */
import { Platform } from 'react-native';
import { Field } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { useFieldOrder } from '../useFieldOrder';

/**
 * Browsers, Android and iOS each have their own name for a city and a state.
 * @type {Record<'city' | 'state', object>}
 */
const AUTOFILL =
  Platform.OS === 'web'
    ? { city: { autoComplete: 'address-level2' }, state: { autoComplete: 'address-level1' } }
    : {
        city: { autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
        state: { autoComplete: 'postal-address-region', textContentType: 'addressState' },
      };

/** The values of an address form. @param {Partial<PostalAddress>} [address] */
export const addressValues = ({
  name = '',
  line1 = '',
  line2,
  city = '',
  state = '',
  zip = '',
} = {}) => ({
  name,
  line1,
  line2: line2 ?? '',
  city,
  state,
  zip,
});

/**
 * The fields of a `useForm` that has `addressValues` and `addressRules`.
 * @param {{
 *   form: { field: (name: keyof PostalAddress) => { value: string, onChangeText: (text: string) => void, error?: string } },
 * }} props
 */
export function AddressFields({ form }) {
  const inOrder = useFieldOrder(Object.keys(addressValues()));
  const field = (/** @type {keyof PostalAddress} */ name) => ({
    ...form.field(name),
    ...inOrder(name),
  });
  return (
    <Column>
      <Field label="Full name" autoComplete="name" autoCapitalize="words" {...field('name')} />
      <Field
        label="Street address"
        autoComplete="address-line1"
        autoCapitalize="words"
        {...field('line1')}
      />
      <Field
        label="Apartment or suite (optional)"
        autoComplete="address-line2"
        {...field('line2')}
      />
      <Field label="City" {...AUTOFILL.city} autoCapitalize="words" {...field('city')} />
      <Row gap="m" align="flex-start">
        <Field
          label="State"
          {...AUTOFILL.state}
          autoCapitalize="characters"
          autoCorrect={false}
          fill
          {...field('state')}
        />
        <Field
          label="ZIP code"
          autoComplete="postal-code"
          inputMode="numeric"
          fill
          {...field('zip')}
        />
      </Row>
    </Column>
  );
}
