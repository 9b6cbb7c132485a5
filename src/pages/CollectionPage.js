import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useCollectionsQuery } from '../state/catalog';
import { NoProductsYet } from './browse/NoProductsYet';
import { ProductBrowser } from './browse/ProductBrowser';
import { usePageTitle } from './navigation';

/** One collection, or every product when there is no slug. @param {import('./navigation').PageProps} props */
export function CollectionPage({ route, navigation }) {
  const slug = route.params?.slug;
  const { data: collections } = useCollectionsQuery();
  const collection = collections?.items.find((one) => one.slug === slug);
  usePageTitle(collection?.title ?? (slug === 'all' ? 'All products' : undefined));

  // Shopify stores link to their whole catalog as `/collections/all`.
  if (!slug || (slug === 'all' && !collection)) return <ProductBrowser empty={<NoProductsYet />} />;

  const isGone = collections && !collection;
  return (
    <ProductBrowser
      fixed={{ collection: slug }}
      empty={
        <EmptyState
          icon="albums-outline"
          title={isGone ? "We couldn't find that collection" : 'Nothing here yet'}
          text={isGone ? 'It may have been renamed.' : 'This collection is still being filled.'}
        >
          <Button label="See all products" onPress={() => navigation.navigate('AllProducts')} />
        </EmptyState>
      }
    />
  );
}
