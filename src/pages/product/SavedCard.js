import { StyleSheet, View } from 'react-native';
import { isPlaceholderLabel } from '../../../server/rules/variantChoice.js';
import { useGrid } from '../../components/Grid';
import { Column } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { usePageNavigation } from '../navigation';

/**
 * A product on one of the shopper's own lists. It leads to the product while that is on sale.
 * @param {{
 *   item: { productId: string, variantId: string | null, title: string, label: string, imageUrl: string | null, available: boolean },
 *   isSoldOut?: boolean, corner: React.ReactNode, action: React.ReactNode, children?: React.ReactNode,
 * }} props `corner` is a control over the photo.
 */
export function SavedCard({ item, isSoldOut, corner, action, children }) {
  const { productId: id, variantId, title, label, available } = item;
  const navigation = usePageNavigation();
  const { cellWidth } = useGrid();
  const badge = available ? isSoldOut && 'Sold out' : 'No longer available';
  const face = (
    <>
      <View>
        <Photo
          url={item.imageUrl}
          width={cellWidth}
          style={[styles.photo, !available && styles.faded]}
        />
        <View style={styles.badge}>{badge && <Tag label={badge} />}</View>
      </View>
      <Column style={styles.words}>
        <Text variant="small" numberOfLines={2}>
          {title}
        </Text>
        {!isPlaceholderLabel(label) && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {label}
          </Text>
        )}
        {children}
      </Column>
    </>
  );
  return (
    <Column gap="s" justify="space-between" role="group" aria-label={title} style={styles.card}>
      {available ? (
        <Touchable
          href={`/products/${id}`}
          onPress={() => navigation.navigate('Product', { id, variant: variantId ?? undefined })}
        >
          {face}
        </Touchable>
      ) : (
        <View>{face}</View>
      )}
      <View style={styles.corner}>{corner}</View>
      {available && action}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { width: '100%', height: 'auto', aspectRatio: 1 },
  faded: { opacity: 0.5 },
  badge: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    bottom: space.s,
    alignItems: 'flex-start',
  },
  corner: { position: 'absolute', top: 2, right: 2 },
  words: { gap: 2, paddingTop: space.s, paddingHorizontal: 2 },
});
