/** @import { Promotion } from '../../../server/rules/shapes/promotion.js' */
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { phaseOf } from '../../../server/rules/promotions.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useConfirm } from '../../components/Confirm';
import { DateField } from '../../components/DateField';
import { formatTime } from '../../components/dates';
import { Field, FieldNote } from '../../components/Field';
import { Row, Section } from '../../components/Layout';
import { Loadable } from '../../components/Loadable';
import { MoneyField } from '../../components/MoneyField';
import { Page } from '../../components/Page';
import { RadioList } from '../../components/Select';
import { Text } from '../../components/Text';
import {
  useChangePromotionMutation,
  useCreatePromotionMutation,
  useNotifyPromotionMutation,
  usePromotionQuery,
} from '../../state/promotions';
import { toastShown, useAttempt } from '../../state/toast';
import { useDiscardQuestion, usePageNavigation, usePageTitle } from '../navigation';
import { useForm } from '../useForm';
import { changedFields } from './catalog/changedFields';
import { faultsOf, toDraft, toFields } from './catalog/promotionDraft';

const OFFERS = /** @type {const} */ ([
  { value: 'percent', label: 'A percent off' },
  { value: 'fixed', label: 'An amount off' },
  { value: 'none', label: 'An announcement', hint: 'News on Home, such as a drop, with no code' },
]);

const AUDIENCES = [
  { value: true, label: 'Public', hint: 'Everyone sees the code in the banner on Home' },
  { value: false, label: 'Private', hint: 'Only for those you give the code to' },
];

/** @param {import('../navigation').PageProps} props */
export function PromotionEditorPage({ route }) {
  const id = route.params?.id ?? 'new';
  const query = usePromotionQuery(id, { skip: id === 'new' });
  usePageTitle(id === 'new' ? 'New promotion' : (query.data?.code ?? query.data?.headline));
  if (id === 'new') return <PromotionForm />;
  return <Loadable query={query}>{(saved) => <PromotionForm saved={saved} />}</Loadable>;
}

/** @param {{ saved?: Promotion }} props */
function PromotionForm({ saved }) {
  const navigation = usePageNavigation();
  const [create] = useCreatePromotionMutation();
  const [change] = useChangePromotionMutation();
  const dispatch = useDispatch();
  const [before, setBefore] = useState(() => toDraft(saved));
  const form = useForm({
    initial: before,
    async onSubmit(draft) {
      const fields = faultsOf(draft);
      if (Object.keys(fields).length > 0) throw { fields };
      const changes = changedFields(toFields(before), toFields(draft));
      const saving = saved ? change({ id: saved.id, ...changes }) : create(toFields(draft));
      const { id } = await saving.unwrap();
      dispatch(toastShown({ text: 'Promotion saved' }));
      setBefore(draft);
      if (!saved) navigation.replace('PromotionEditor', { id });
    },
  });
  useDiscardQuestion(form.hasUnsavedChanges);
  const { offer } = form.values;
  const isDiscount = offer !== 'none';

  const footer = (
    <>
      <Callout
        tone="bad"
        text={
          form.error ||
          (Object.values(form.errors).some(Boolean) && 'Check the fields marked in red.')
        }
      />
      <Button label="Save promotion" busy={form.isBusy} onPress={form.submit} />
    </>
  );

  return (
    <Page footer={footer}>
      {saved && <Notification promotion={saved} hasUnsavedChanges={form.hasUnsavedChanges} />}
      <Section title="Offer">
        <RadioList label="Offer" options={OFFERS} {...form.choice('offer')} />
        {isDiscount && (
          <>
            <Field
              label="Code"
              placeholder="SPARKLE10"
              autoCapitalize="characters"
              autoCorrect={false}
              {...form.field('code')}
            />
            <Row gap="m" align="flex-start">
              {offer === 'percent' ? (
                <Field fill label="Percent off" inputMode="numeric" {...form.field('value')} />
              ) : (
                <MoneyField fill label="Amount off" {...form.field('value')} />
              )}
              <MoneyField
                fill
                label="Minimum subtotal"
                placeholder="None"
                {...form.field('minSubtotalCents')}
              />
            </Row>
            <Row gap="m" align="flex-start">
              <Field
                fill
                label="Total uses"
                placeholder="No limit"
                inputMode="numeric"
                {...form.field('maxUses')}
              />
              <Field
                fill
                label="Uses per shopper"
                placeholder="No limit"
                inputMode="numeric"
                {...form.field('maxUsesPerShopper')}
              />
            </Row>
          </>
        )}
        <Field
          label="Headline"
          hint={`${isDiscount ? 'Optional. ' : ''}Shown in the banner and the notification.`}
          {...form.field('headline')}
        />
      </Section>
      <Section title="Dates">
        <Row gap="m" align="flex-start">
          <DateField fill label="First day" {...form.field('startsAt')} />
          <DateField fill label="Last day" {...form.field('endsAt')} />
        </Row>
        <FieldNote hint="Both are whole days in the store's time zone." />
      </Section>
      {isDiscount && (
        <Section title="Who sees it">
          <RadioList label="Who sees it" options={AUDIENCES} {...form.choice('showInBanner')} />
          <FieldNote error={form.errors.showInBanner} />
        </Section>
      )}
    </Page>
  );
}

/** @param {{ promotion: Promotion, hasUnsavedChanges: boolean }} props */
function Notification({ promotion, hasUnsavedChanges }) {
  const [notify, { isLoading }] = useNotifyPromotionMutation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { id, notifiedAt, showInBanner } = promotion;
  if (notifiedAt)
    return <Callout tone="good" text={`Its notification was sent on ${formatTime(notifiedAt)}.`} />;
  if (phaseOf(promotion, new Date().toISOString()) === 'ended')
    return <Callout text="This promotion has ended." />;

  async function send() {
    const warning = showInBanner
      ? ''
      : ' This code is private, and the notification gives it to all of them.';
    const text = `It goes to every shopper who opted in, and can be sent only once.${warning}`;
    if (await confirm({ title: 'Send the notification?', text, yes: 'Send now' }))
      attempt(notify(id), 'Notification on its way');
  }

  return (
    <Section title="Spread the word">
      <Text variant="small" color="muted">
        {hasUnsavedChanges
          ? 'Save your changes first.'
          : 'Tell the shoppers who opted in to promotions.'}
      </Text>
      <Button
        kind="secondary"
        icon="notifications-outline"
        label="Send notification"
        busy={isLoading}
        disabled={hasUnsavedChanges}
        onPress={send}
      />
    </Section>
  );
}
