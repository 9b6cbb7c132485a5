import { View } from 'react-native';
import { counted } from '../../server/rules/wording.js';
import { Chip } from '../components/Choice';
import { EmptyState } from '../components/EmptyState';
import { Column } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { PagedList } from '../components/PagedList';
import { Photo } from '../components/Photo';
import { Shelf } from '../components/Shelf';
import { useProductQuery } from '../state/catalog';
import { useReviewsInfiniteQuery } from '../state/reviews';
import { OwnReviewPrompt } from './reviews/OwnReviewPrompt';
import { BEST_FIRST, RatingSummary } from './reviews/RatingSummary';
import { ReviewCard } from './reviews/ReviewCard';
import { useReporting } from './reviews/useReporting';

/** @param {import('./navigation').PageProps} props */
export function ReviewsPage({ navigation, route: { params = {} } }) {
  const productId = params.id ?? '';
  const rating = BEST_FIRST.find((stars) => String(stars) === params.rating);
  const { data: product } = useProductQuery(productId);
  const query = useReviewsInfiniteQuery({ productId, rating });
  const reporting = useReporting();
  const summary = query.data?.pages[0];

  const header = (
    <Column gap="l">
      {product && (
        <ListRow
          title={product.title}
          before={<Photo url={product.imageUrls[0]} width={56} />}
          href={`/products/${product.id}`}
          onPress={() => navigation.popTo('Product', { id: productId })}
        />
      )}
      {summary && summary.ratingCount > 0 && <RatingSummary summary={summary} />}
      <OwnReviewPrompt productId={productId} />
      {summary && summary.ratingCount > 0 && (
        <View role="radiogroup" aria-label="Show reviews with">
          <Shelf gap="s">
            {[undefined, ...BEST_FIRST].map((stars) => (
              <Chip
                key={stars ?? 'all'}
                role="radio"
                label={stars ? counted(stars, 'star') : 'All'}
                selected={stars === rating}
                onPress={() => navigation.setParams({ rating: stars?.toString() })}
              />
            ))}
          </Shelf>
        </View>
      )}
    </Column>
  );

  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={(review) => <ReviewCard review={review} action={reporting.buttonFor(review)} />}
        empty={
          <EmptyState
            icon="star-outline"
            title={rating ? `No ${rating}-star reviews` : 'No reviews to show'}
            text="Shoppers can review a product once their order has arrived."
          />
        }
      />
      {reporting.sheet}
    </>
  );
}
