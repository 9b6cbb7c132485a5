/** @import { Product, Variant } from '../../server/rules/shapes/catalog.js' */
/** @import { Block } from '../components/Skeleton' */
/** @import { ApiError } from '../state/http' */
import { useWindowDimensions } from 'react-native';
import { openingVariant } from '../../server/rules/variantChoice.js';
import { BelowTheFold } from '../components/BelowTheFold';
import { Button } from '../components/Button';
import { CrashBoundary } from '../components/CrashBoundary';
import { EmptyState } from '../components/EmptyState';
import { Column, Row } from '../components/Layout';
import { Loadable } from '../components/Loadable';
import { Page } from '../components/Page';
import { Skeleton } from '../components/Skeleton';
import { pageWidths, space, useIsWide } from '../components/theme';
import { reportCrash } from '../platform/crashReports';
import { useProductQuery } from '../state/catalog';
import { ColorMatches } from './browse/ColorMatches';
import { lazyComponent } from './lazyComponent';
import { usePageNavigation, usePageTitle } from './navigation';
import { BuyBar } from './product/BuyBar';
import { CraftFacts } from './product/CraftFacts';
import { Description } from './product/Description';
import { Gallery } from './product/Gallery';
import { ProductHeading } from './product/ProductHeading';
import { BuyingNotes, StockNote } from './product/BuyingNotes';
import { ShareButton } from './product/ShareButton';
import { VariantPicker } from './product/VariantPicker';
import { HeartButton } from './wishlist/HeartButton';

const NewestReviews = lazyComponent('NewestReviews', () => import('./reviews/NewestReviews'));

const MAX_PHOTO_WIDTH = 560;
const SPLIT_FROM_WIDTH = 700;

/** From a tablet's width up, the photo stands beside the details. */
const useIsSplit = () => useWindowDimensions().width >= SPLIT_FROM_WIDTH;

function usePhotoWidth() {
  const content = Math.min(useWindowDimensions().width, pageWidths.wide) - 2 * space.l;
  return Math.min(MAX_PHOTO_WIDTH, useIsSplit() ? Math.round(content / 2) : content);
}

/** @param {import('./navigation').PageProps} props */
export function ProductPage({ navigation, route: { params = {} } }) {
  const query = useProductQuery(params.id ?? '');
  const photoWidth = usePhotoWidth();
  const isSplit = useIsSplit();
  usePageTitle(query.data?.title, { inHeader: false });

  /** @type {(width: number) => Block[]} */
  function outline(width) {
    const [x, y] = isSplit ? [photoWidth + space.xxxl, 0] : [0, photoWidth + space.l];
    return [
      [0, 0, photoWidth, photoWidth],
      [x, y, (width - x) * 0.8, 28],
      [x, y + 44, 120, 22],
      [x, y + 92, width - x, 44],
    ];
  }

  // This also sets aside a copy that was loaded before the product was withdrawn.
  if (/** @type {ApiError | undefined} */ (query.error)?.status === 404) {
    return (
      <EmptyState
        icon="leaf-outline"
        title="No longer available"
        text="We couldn't find that product in the store."
      >
        <Button label="See all products" onPress={() => navigation.navigate('AllProducts')} />
      </EmptyState>
    );
  }
  return (
    <Loadable query={query} skeleton={<Skeleton width="wide" blocks={outline} />}>
      {(product) => (
        <ProductDetails
          product={product}
          variant={openingVariant(product, params.variant)}
          onRefresh={query.refetch}
        />
      )}
    </Loadable>
  );
}

/** @param {{ product: Product, variant: Variant, onRefresh: () => unknown }} props */
function ProductDetails({ product, variant, onRefresh }) {
  const navigation = usePageNavigation();
  const isSplit = useIsSplit();
  const photoWidth = usePhotoWidth();
  const Columns = isSplit ? Row : Column;
  const isWide = useIsWide();
  const buyBar = <BuyBar key={variant.id} product={product} variant={variant} />;
  const about = (
    <>
      <Description text={product.description} />
      <CraftFacts product={product} variant={variant} />
    </>
  );

  return (
    <Page width="wide" footer={!isSplit && buyBar} onRefresh={onRefresh}>
      <Columns
        gap={isSplit ? 'xxxl' : 'l'}
        align={isSplit ? 'flex-start' : 'stretch'}
        style={{ marginTop: -space.m }}
      >
        <Column>
          <Gallery product={product} variant={variant} width={photoWidth}>
            <ShareButton product={product} variant={variant} />
            <HeartButton productId={product.id} title={product.title} variantId={variant.id} />
          </Gallery>
        </Column>
        <Column gap="xl" fill={isSplit}>
          <Column gap="l">
            <ProductHeading product={product} variant={variant} />
            <VariantPicker
              product={product}
              variant={variant}
              onChoose={({ id }) => navigation.setParams({ variant: id })}
            />
            <StockNote product={product} variant={variant} />
            {isSplit && buyBar}
            <BuyingNotes product={product} variant={variant} />
          </Column>
          {isWide && about}
        </Column>
      </Columns>
      <BelowTheFold>
        {!isWide && about}
        <ColorMatches product={product} variant={variant} />
        <CrashBoundary onCrash={reportCrash}>
          <NewestReviews productId={product.id} />
        </CrashBoundary>
      </BelowTheFold>
    </Page>
  );
}
