import { Icon } from './Icon';
import { Row } from './Layout';

const RATINGS = [1, 2, 3, 4, 5];

/** @param {{ rating: number, size?: number }} props */
export function Stars({ rating, size = 16 }) {
  const nearestHalf = Math.round(rating * 2) / 2;
  const iconFor = (/** @type {number} */ star) => {
    if (nearestHalf >= star) return 'star';
    return nearestHalf > star - 1 ? 'star-half' : 'star-outline';
  };
  return (
    <Row
      gap="none"
      role="img"
      accessible
      aria-label={`${Number(rating.toFixed(1))} out of 5 stars`}
    >
      {RATINGS.map((star) => (
        <Icon key={star} name={iconFor(star)} size={size} color="star" />
      ))}
    </Row>
  );
}
