import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { MONTHS } from '../../components/months';
import { Text } from '../../components/Text';
import { useOwned } from '../../state/stash';

const ELEVEN_MONTHS_MS = 334 * 24 * 3_600_000;

/** "March", with the year once the month alone could mislead. @param {string} time */
export function monthOf(time) {
  const date = new Date(time);
  const month = MONTHS[date.getMonth()];
  return Date.now() - date.getTime() < ELEVEN_MONTHS_MS ? month : `${month} ${date.getFullYear()}`;
}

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
