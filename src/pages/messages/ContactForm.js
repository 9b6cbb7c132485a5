/** @import { Subject } from '../../../server/rules/shapes/thread.js' */
import { useState } from 'react';
import { firstMessageRules, MAX_MESSAGE_PHOTOS, SUBJECTS } from '../../../server/rules/threads.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { formatDate } from '../../components/dates';
import { Field } from '../../components/Field';
import { Column } from '../../components/Layout';
import { Page } from '../../components/Page';
import { useItems } from '../../components/PagedList';
import { RadioList, Select } from '../../components/Select';
import { Text } from '../../components/Text';
import { useOrdersInfiniteQuery } from '../../state/orders';
import { useStartThreadMutation } from '../../state/threads';
import { usePageNavigation } from '../navigation';
import { PhotoField } from '../photos/PhotoField';
import { useMessageForm } from './useMessageForm';

const SUBJECT_OPTIONS = Object.entries(SUBJECTS).map(([value, label]) => ({
  value: /** @type {Subject} */ (value),
  label,
}));

/** @param {{ aboutOrderId?: string, askedSubject?: string, children: React.ReactNode }} props */
export function ContactForm({ aboutOrderId, askedSubject, children }) {
  const navigation = usePageNavigation();
  const orders = useItems(useOrdersInfiniteQuery()) ?? [];
  const [startThread] = useStartThreadMutation();
  const [orderId, setOrderId] = useState(aboutOrderId ?? null);
  const [subject, setSubject] = useState(
    SUBJECT_OPTIONS.find(({ value }) => value === askedSubject)?.value ??
      (aboutOrderId ? 'order' : 'product'),
  );
  const { form, photos, problem, sendButton } = useMessageForm(firstMessageRules, async (draft) => {
    const { id } = await startThread({ ...draft, subject, orderId }).unwrap();
    navigation.replace('Thread', { id });
  });

  const orderOptions = [
    { value: null, label: 'No order' },
    ...orders.map(({ id, number, createdAt }) => ({
      value: id,
      label: `Order ${number}`,
      hint: formatDate(createdAt),
    })),
  ];
  return (
    <Page
      width="form"
      footer={
        <>
          <Callout tone="bad" text={problem} />
          <Button label="Send message" {...sendButton} />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="label" aria-hidden>
          Subject
        </Text>
        <RadioList
          label="Subject"
          options={SUBJECT_OPTIONS}
          value={subject}
          onChange={setSubject}
        />
      </Column>
      {orders.length > 0 && (
        <Select
          label="About an order"
          placeholder="An earlier order"
          options={orderOptions}
          value={orderId}
          onChange={setOrderId}
        />
      )}
      <Field label="Message" multiline placeholder="How can we help?" {...form.field('text')} />
      <PhotoField
        field={photos}
        max={MAX_MESSAGE_PHOTOS}
        hint="Only you and the store see these."
      />
      {children}
    </Page>
  );
}
