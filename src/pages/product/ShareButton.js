/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
import { useDispatch } from 'react-redux';
import { DiscButton } from '../../components/DiscButton';
import { SERVER_URL } from '../../platform/server';
import { shareLink } from '../../platform/share';
import { toastShown } from '../../state/toast';

/** @param {{ product: Product, variant: Variant }} props */
export function ShareButton({ product, variant }) {
  const dispatch = useDispatch();

  async function share() {
    const choice = product.variants.length > 1 ? `?variant=${variant.id}` : '';
    const url = `${SERVER_URL}/products/${encodeURIComponent(product.handle)}${choice}`;
    try {
      const outcome = await shareLink(product.title, url);
      if (outcome === 'copied') dispatch(toastShown({ text: 'Link copied' }));
    } catch {
      dispatch(toastShown({ text: `Couldn't share. The link is ${url}`, isError: true }));
    }
  }

  return <DiscButton icon="share-outline" label="Share" onPress={share} />;
}
