import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { radius, themedStyles, TOUCH_SIZE } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useIsWished, useSetWish } from '../../state/wishlist';
import { useAsShopper } from '../useAsShopper';

/**
 * Stands on a disc of its own, so that it reads over any photo.
 * @param {{ productId: string, title: string, variantId?: string }} props
 */
export function HeartButton({ productId, title, variantId }) {
  const styles = useStyles();
  const isWished = useIsWished(productId);
  const setWish = useSetWish();
  const asShopper = useAsShopper();
  return (
    <Touchable
      aria-label={isWished ? `Remove ${title} from wishlist` : `Save ${title} to wishlist`}
      onPress={() => asShopper(() => setWish({ productId, variantId, isWished: !isWished }))}
      style={styles.target}
    >
      <View style={styles.disc}>
        <Icon
          name={isWished ? 'heart' : 'heart-outline'}
          size={20}
          color={isWished ? 'accent' : 'text'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 7, borderRadius: radius.round, backgroundColor: colors.surface },
}));
