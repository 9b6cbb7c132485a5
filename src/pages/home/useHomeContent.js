import { useCollectionsQuery } from '../../state/catalog';
import { useBannerQuery } from '../../state/promotions';
import { useFirstProductsQuery } from '../../state/search';

const NEWEST = { sort: /** @type {const} */ ('newest'), limit: 12 };

export const useHomeContent = () => ({
  newest: useFirstProductsQuery(NEWEST),
  collections: useCollectionsQuery(),
  banner: useBannerQuery(),
});
