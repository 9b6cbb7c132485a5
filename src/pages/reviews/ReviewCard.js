/** @import { Review } from '../../../server/rules/shapes/reviews.js' */
import { formatDate } from '../../components/dates';
import { Column, Row } from '../../components/Layout';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useToken } from '../../state/session';

/** @param {{ review: Review, action?: React.ReactNode }} props */
export function ReviewCard({ review, action }) {
  const token = useToken();
  const { rating, title, body, authorName, photos, hidden, createdAt, updatedAt } = review;
  const byline = [authorName, formatDate(createdAt), updatedAt !== createdAt && 'edited'];
  return (
    <Column gap="s" role="article" style={{ paddingVertical: space.m }}>
      <Row>
        <Column gap="xs" align="flex-start" fill>
          <Stars rating={rating} />
          <Text variant="small" color="muted">
            {byline.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {action}
      </Row>
      {title ? <Text variant="strong">{title}</Text> : null}
      <Text selectable>{body}</Text>
      <PhotoStrip photos={photos} author={authorName} token={hidden ? token : undefined} />
    </Column>
  );
}
