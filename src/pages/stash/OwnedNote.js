import moment from 'moment';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useOwned } from '../../state/stash';

/** "March", with the year once the month alone could mislead. @param {string} time */
export const monthOf = (time) =>
  moment(time).format(moment().diff(time, 'months') < 11 ? 'MMMM' : 'MMMM YYYY');

/**
 * Draws nothing for what the shopper does not own.
 * @param {{ productId: string, variantId?: string, variants?: { id: string, label: string }[] }} props
 *   With `variants`, it names the one they own when that is not `variantId`.
 */
export function OwnedNote({ productId, variantId, variants }) {
  const owned = useOwned(productId, variantId);
  if (!owned) return null;
  const other = variants?.find(({ id }) => id === owned.variantId && id !== variantId);
  const what = other?.label ?? 'this';
  return (
    <Row gap="xs">
      <Icon name="checkmark-circle" size={14} color="good" />
      <Text variant="caption" color="good" style={{ flexShrink: 1 }}>
        {owned.boughtAt
          ? `You bought ${what} in ${monthOf(owned.boughtAt)}`
          : `You have ${what} in your stash`}
      </Text>
    </Row>
  );
}
