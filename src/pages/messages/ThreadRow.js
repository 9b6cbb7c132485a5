/** @import { ThreadStatus, ThreadSummary } from '../../../server/rules/shapes/thread.js' */
import { SUBJECTS } from '../../../server/rules/threads.js';
import { formatAge } from '../../components/dates';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

/** @type {Record<ThreadStatus, { label: string, tone: import('../../components/Tag').Tone }>} */
export const STATUS_TAGS = {
  open: { label: 'Open', tone: 'warn' },
  answered: { label: 'Answered', tone: 'good' },
  closed: { label: 'Closed', tone: 'muted' },
};

/** @param {{ thread: ThreadSummary, onPress: () => void }} props */
export function ThreadRow({ thread, onPress }) {
  const { subject, orderNumber, status, isUnread, lastText, lastSentAt } = thread;
  const details = [orderNumber && `Order ${orderNumber}`, formatAge(lastSentAt)];
  return (
    <Touchable
      href={`/messages/${thread.id}`}
      onPress={onPress}
      style={{ paddingVertical: space.m }}
    >
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="strong">{SUBJECTS[subject]}</Text>
          {isUnread ? <Tag label="New reply" tone="accent" /> : <Tag {...STATUS_TAGS[status]} />}
        </Row>
        <Text numberOfLines={2}>{lastText}</Text>
        <Text variant="small" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Touchable>
  );
}
