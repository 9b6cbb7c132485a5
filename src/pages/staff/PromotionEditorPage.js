/** @import { Promotion } from '../../../server/rules/shapes/promotion.js' */
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { DateField } from '../../components/DateField';
import { FieldNote } from '../../components/Field';
import { Column, Row, Section } from '../../components/Layout';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { RadioList } from '../../components/Select';
import { SideBySide } from '../../components/SideBySide';
import { useIsWide } from '../../components/theme';
import {
  useChangePromotionMutation,
  useCreatePromotionMutation,
  usePromotionQuery,
} from '../../state/promotions';
import { useStoreDetailsQuery } from '../../state/storeDetails';
import { toastShown } from '../../state/toast';
import { useDiscardQuestion, usePageNavigation, usePageTitle } from '../navigation';
import { useForm } from '../useForm';
import { changedFields } from './changedFields';
import { BannerPreview } from './promotions/BannerPreview';
import { Notification } from './promotions/Notification';
import { OfferSection } from './promotions/OfferSection';
import { faultsOf, toDraft, toFields } from './promotions/promotionDraft';
import { Standing } from './promotions/Standing';
import { SaveBar } from './SaveBar';

const AUDIENCES = [
  { value: true, label: 'Public', hint: 'Everyone sees the code in the banner on Home' },
  { value: false, label: 'Private', hint: 'Only for those you give the code to' },
];

/** @param {import('../navigation').PageProps} props */
export function PromotionEditorPage({ route }) {
  const id = route.params?.id ?? 'new';
  const query = usePromotionQuery(id, { skip: id === 'new' });
  usePageTitle(id === 'new' ? 'New promotion' : (query.data?.code ?? query.data?.headline));
  return (
    <Loadable query={useStoreDetailsQuery()}>
      {({ timeZone }) =>
        id === 'new' ? (
          <PromotionForm timeZone={timeZone} />
        ) : (
          <Loadable query={query}>
            {(saved) => <PromotionForm saved={saved} timeZone={timeZone} />}
          </Loadable>
        )
      }
    </Loadable>
  );
}

/** @param {{ saved?: Promotion, timeZone: string }} props */
function PromotionForm({ saved, timeZone }) {
  const isWide = useIsWide();
  const navigation = usePageNavigation();
  const [create] = useCreatePromotionMutation();
  const [change] = useChangePromotionMutation();
  const dispatch = useDispatch();
  const [before, setBefore] = useState(() => toDraft(saved, timeZone));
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
  const isDiscount = form.values.offer !== 'none';

  function showEnded(/** @type {Promotion} */ ended) {
    const draft = toDraft(ended, timeZone);
    setBefore(draft);
    form.reset(draft);
  }

  const standing = saved && (
    <Column gap="s">
      <Standing promotion={saved} onEnded={showEnded} />
      <Notification promotion={saved} hasUnsavedChanges={form.hasUnsavedChanges} />
    </Column>
  );

  return (
    <Page width="wide" footer={<SaveBar label="Save promotion" form={form} />}>
      {!isWide && standing}
      <SideBySide
        main={<OfferSection form={form} />}
        aside={
          <>
            {isWide && standing}
            <Section title="Dates">
              <Row gap="m" align="flex-start">
                <DateField fill label="First day" {...form.field('startsAt')} />
                <DateField fill label="Last day" {...form.field('endsAt')} />
              </Row>
              <FieldNote hint="Both are whole days in the store's time zone." />
            </Section>
            {isDiscount && (
              <Section title="Who sees it">
                <RadioList
                  label="Who sees it"
                  options={AUDIENCES}
                  {...form.choice('showInBanner')}
                />
                <FieldNote error={form.errors.showInBanner} />
              </Section>
            )}
            <BannerPreview draft={form.values} />
          </>
        }
      />
    </Page>
  );
}
