import { addressLines } from '../../server/rules/address.js';
import { Text } from './Text';

/** @param {{ address: import('../../server/rules/shapes/order.js').PostalAddress }} props */
export function AddressText({ address }) {
  const [name, ...rest] = addressLines(address);
  return (
    <Text selectable>
      <Text variant="strong">{name}</Text>
      {`\n${rest.join('\n')}`}
    </Text>
  );
}
