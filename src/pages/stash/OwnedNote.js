import moment from 'moment';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useOwned } from '../../state/stash';

/** "You bought this in March", with the year once the month alone could mislead. @param {string | null} boughtAt */
export function describeOwned(boughtAt) {
  if (!boughtAt) return 'In your stash';
  const isRecent = moment().diff(boughtAt, 'months') < 11;
  return `You bought this in ${moment(boughtAt).format(isRecent ? 'MMMM' : 'MMMM YYYY')}`;
}

/** Draws nothing for what the shopper does not own. @param {{ productId: string, variantId?: string }} props */
export function OwnedNote({ productId, variantId }) {
  const owned = useOwned(productId, variantId);
  if (!owned) return null;
  return (
    <Row gap="xs">
      <Icon name="checkmark-circle" size={14} color="good" />
      <Text variant="caption" color="good" style={{ flexShrink: 1 }}>
        {describeOwned(owned.boughtAt)}
      </Text>
    </Row>
  );
}
