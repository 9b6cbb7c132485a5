import { DiscButton } from '../../components/DiscButton';
import { useIsWished, useSetWish } from '../../state/wishlist';
import { useAsShopper } from '../useAsShopper';

/** @param {{ productId: string, title: string, variantId?: string }} props */
export function HeartButton({ productId, title, variantId }) {
  const isWished = useIsWished(productId);
  const setWish = useSetWish();
  const asShopper = useAsShopper();
  return (
    <DiscButton
      icon={isWished ? 'heart' : 'heart-outline'}
      color={isWished ? 'accent' : 'text'}
      label={isWished ? `Remove ${title} from wishlist` : `Save ${title} to wishlist`}
      onPress={() => asShopper(() => setWish({ productId, variantId, isWished: !isWished }))}
    />
  );
}
