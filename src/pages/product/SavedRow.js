import { StyleSheet } from 'react-native';
import { isPlaceholderLabel } from '../../../server/rules/variantChoice.js';
import { Column, Row } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space, useIsWide } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { usePageNavigation } from '../navigation';

const PHOTO_WIDTH = 96;

/**
 * A product on one of the shopper's own lists. It leads to the product while that is on sale.
 * @param {{
 *   item: { productId: string, variantId: string | null, title: string, label: string, imageUrl: string | null, available: boolean },
 *   actions: React.ReactNode, children?: React.ReactNode,
 * }} props
 */
export function SavedRow({ item, actions, children }) {
  const navigation = usePageNavigation();
  const isWide = useIsWide();
  const Frame = isWide ? Row : Column;
  const open = () =>
    navigation.navigate('Product', { id: item.productId, variant: item.variantId ?? undefined });

  const summary = (
    <Row gap="l">
      <Photo url={item.imageUrl} width={PHOTO_WIDTH} style={!item.available && styles.faded} />
      <Column gap="xs" align="flex-start" fill>
        <Text variant="strong">{item.title}</Text>
        {!isPlaceholderLabel(item.label) && (
          <Text variant="small" color="muted">
            {item.label}
          </Text>
        )}
        {children}
        {!item.available && <Tag label="No longer available" />}
      </Column>
    </Row>
  );
  return (
    <Frame gap="m" role="group" aria-label={item.title} style={styles.frame}>
      <Column fill={isWide}>
        {item.available ? (
          <Touchable href={`/products/${item.productId}`} onPress={open}>
            {summary}
          </Touchable>
        ) : (
          summary
        )}
      </Column>
      <Row gap="xs" wrap justify="flex-end">
        {actions}
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: space.l },
  faded: { opacity: 0.5 },
});
