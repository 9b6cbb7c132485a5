/** @import { Message, Thread } from '../../../server/rules/shapes/thread.js' */
import { MAX_MESSAGE_PHOTOS, replyRules, SUBJECTS } from '../../../server/rules/threads.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { formatTime } from '../../components/dates';
import { Field } from '../../components/Field';
import { Column, Row, Stitch } from '../../components/Layout';
import { Page } from '../../components/Page';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { radius, space, themedStyles, useIsWide } from '../../components/theme';
import { useToken } from '../../state/session';
import { useReplyToThreadMutation } from '../../state/threads';
import { usePageNavigation, usePageTitle } from '../navigation';
import { PhotoField } from '../photos/PhotoField';
import { STATUS_TAGS } from './ThreadRow';
import { useMessageForm } from './useMessageForm';

/**
 * A thread and its reply box, from the shopper's side or the staff's.
 * @param {{ thread: Thread, asStaff?: boolean, onRefresh: () => unknown, action?: React.ReactNode }} props
 */
export function Conversation({ thread, asStaff = false, onRefresh, action }) {
  const { id, orderId } = thread;
  const navigation = usePageNavigation();
  const isWide = useIsWide();
  const [reply] = useReplyToThreadMutation();
  const { form, photos, problem, sendButton } = useMessageForm(replyRules, (draft) =>
    reply({ ...draft, id, asStaff }).unwrap(),
  );
  usePageTitle(SUBJECTS[thread.subject]);
  const ownSide = asStaff ? 'staff' : 'user';
  const names = { user: asStaff ? thread.shopperName : 'you', staff: 'the store' };
  const send = (
    <>
      <Callout tone="bad" text={problem} />
      <Button label="Send reply" {...sendButton} />
    </>
  );

  return (
    <Page onRefresh={onRefresh} footer={!isWide && send}>
      <Row justify="space-between" wrap>
        <Tag {...STATUS_TAGS[thread.status]} />
        {orderId && (
          <Button
            kind="quiet"
            small
            icon="receipt-outline"
            label={`Order ${thread.orderNumber}`}
            onPress={() => navigation.navigate(asStaff ? 'StaffOrder' : 'Order', { id: orderId })}
          />
        )}
        {action}
      </Row>
      <Column gap="l">
        {thread.messages.map((message) => (
          <Bubble
            key={message.id}
            message={message}
            author={names[message.from]}
            isOwn={message.from === ownSide}
          />
        ))}
      </Column>
      <Callout
        icon="time-outline"
        text={
          !asStaff &&
          thread.status === 'open' &&
          "We have your message, and will let you know when we've replied."
        }
      />
      <Stitch />
      <Column>
        <Field label="Your reply" multiline {...form.field('text')} />
        <PhotoField field={photos} max={MAX_MESSAGE_PHOTOS} />
        {isWide && send}
      </Column>
    </Page>
  );
}

/** @param {{ message: Message, author: string, isOwn: boolean }} props */
function Bubble({ message, author, isOwn }) {
  const styles = useStyles();
  const token = useToken();
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Column gap="s" style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
        <Text selectable>{message.text}</Text>
        <PhotoStrip photos={message.photos} author={author} token={token} />
      </Column>
      <Text variant="small" color="muted">
        From {author} · {formatTime(message.sentAt)}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  bubble: { maxWidth: '88%', padding: space.m, borderRadius: radius.m },
  own: { borderBottomRightRadius: space.xs, backgroundColor: tint('accent') },
  theirs: { borderBottomLeftRadius: space.xs, backgroundColor: colors.sunken },
}));
