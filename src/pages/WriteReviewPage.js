import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Loadable } from '../components/Loadable';
import { Skeleton } from '../components/Skeleton';
import { useProductQuery } from '../state/catalog';
import { useOwnReviewQuery } from '../state/reviews';
import { useUser } from '../state/session';
import { ReviewForm } from './reviews/ReviewForm';

/** @param {import('./navigation').PageProps} props */
export function WriteReviewPage({ navigation, route: { params = {} } }) {
  const id = params.id ?? '';
  const user = useUser();
  const productQuery = useProductQuery(id);
  // The order may have been delivered since the product's page asked.
  const ownQuery = useOwnReviewQuery(id, { refetchOnMountOrArgChange: true });
  const skeleton = <Skeleton width="form" />;

  return (
    <Loadable query={productQuery} skeleton={skeleton}>
      {(product) => (
        <Loadable query={ownQuery} skeleton={skeleton}>
          {({ canReview, review }) =>
            canReview || review ? (
              <ReviewForm product={product} review={review} />
            ) : (
              <EmptyState
                icon="cube-outline"
                title={user?.isStaff ? "Staff can't write reviews" : 'Reviews open on delivery'}
                text="Reviews come only from shoppers whose order has arrived."
              >
                <Button
                  label="See the product"
                  onPress={() => navigation.popTo('Product', { id })}
                />
              </EmptyState>
            )
          }
        </Loadable>
      )}
    </Loadable>
  );
}
