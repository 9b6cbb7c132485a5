import { StyleSheet } from 'react-native';
import { isPlaceholderLabel } from '../../../server/rules/variantChoice.js';
import { Column, Row } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space, useIsWide } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { usePageNavigation } from '../navigation';

const PHOTO_WIDTH = 104;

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
  const link = item.available && {
    href: `/products/${item.productId}`,
    onPress: () =>
      navigation.navigate('Product', { id: item.productId, variant: item.variantId ?? undefined }),
  };
  const photo = <Photo url={item.imageUrl} width={PHOTO_WIDTH} style={!link && styles.faded} />;
  const words = (
    <Column gap="xs" align="flex-start">
      <Text variant="strong" numberOfLines={3}>
        {item.title}
      </Text>
      {!isPlaceholderLabel(item.label) && (
        <Text variant="small" color="muted">
          {item.label}
        </Text>
      )}
      {children}
      {!item.available && <Tag label="No longer available" />}
    </Column>
  );
  return (
    <Row
      gap="l"
      align={isWide ? 'center' : 'flex-start'}
      role="group"
      aria-label={item.title}
      style={styles.frame}
    >
      {/* The words are the link that a keyboard or a screen reader finds. */}
      {link ? (
        <Touchable {...link} aria-hidden tabIndex={-1}>
          {photo}
        </Touchable>
      ) : (
        photo
      )}
      <Frame gap="s" fill>
        <Column fill={isWide}>{link ? <Touchable {...link}>{words}</Touchable> : words}</Column>
        <Row wrap justify="space-between">
          {actions}
        </Row>
      </Frame>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: space.l },
  faded: { opacity: 0.5 },
});
