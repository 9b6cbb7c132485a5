/** @import { StoreSettings } from '../../../server/rules/shapes/store.js' */
import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { storeRules } from '../../../server/rules/store.js';
import { Chip } from '../../components/Choice';
import { Icon } from '../../components/Icon';
import { Column, Row, Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { SideBySide } from '../../components/SideBySide';
import { useIsWide } from '../../components/theme';
import {
  useChangeStoreSettingsMutation,
  useStoreDetailsQuery,
  useStoreSettingsQuery,
} from '../../state/storeDetails';
import { toastShown } from '../../state/toast';
import { useDiscardQuestion, usePageNavigation } from '../navigation';
import { useForm } from '../useForm';
import { SaveBar } from './SaveBar';
import { PoliciesSection, ShippingSection, StoreSection } from './settings/sections';
import { toChanges, toValues } from './settings/settingsForm';

// prettier-ignore
const LINKS = [
  { page: 'Tax', title: 'Sales tax', detail: 'Where you collect, and at what rate', icon: 'calculator-outline' },
  { page: 'Synonyms', title: 'Synonyms', detail: 'Words that mean the same', icon: 'search-outline' },
  { page: 'Team', title: 'Staff accounts', detail: 'Who can run the store', icon: 'people-outline' },
  { page: 'StaffLog', title: 'Staff log', detail: 'Who refunded, hid, sent or repriced', icon: 'document-text-outline' },
  { page: 'FailedJobs', title: 'Failed jobs', detail: 'Work that the store gave up on', icon: 'construct-outline' },
  { page: 'Outbox', title: 'Test outbox', detail: 'Mail and pushes that stayed here', icon: 'mail-outline', isForSandbox: true },
];

export function SettingsPage() {
  return (
    <Loadable query={useStoreSettingsQuery()}>{(saved) => <SettingsForm saved={saved} />}</Loadable>
  );
}

/** @param {{ saved: StoreSettings }} props */
function SettingsForm({ saved }) {
  const isWide = useIsWide();
  const dispatch = useDispatch();
  const [change] = useChangeStoreSettingsMutation();
  const unedited = useRef(toValues(saved));
  const form = useForm({
    initial: toValues(saved),
    rules: storeRules,
    async onSubmit(values) {
      await change(toChanges(values, unedited.current)).unwrap();
      unedited.current = values;
      dispatch(toastShown({ text: 'Settings saved' }));
    },
  });
  useDiscardQuestion(form.hasUnsavedChanges);

  return (
    <Page width="wide" footer={<SaveBar label="Save settings" form={form} />}>
      {!isWide && <LinkChips />}
      <SideBySide
        main={
          <>
            <StoreSection form={form} />
            <PoliciesSection form={form} />
          </>
        }
        aside={
          <>
            {isWide && (
              <Section title="More">
                <Links />
              </Section>
            )}
            <ShippingSection form={form} />
          </>
        }
      />
    </Page>
  );
}

function useLinks() {
  const navigation = usePageNavigation();
  const isSandbox = useStoreDetailsQuery().data?.payments === 'sandbox';
  return LINKS.filter((link) => isSandbox || !link.isForSandbox).map(
    ({ page, title, detail, icon }) => ({
      title,
      detail,
      icon,
      onPress: () => navigation.navigate(page),
    }),
  );
}

function Links() {
  return (
    <Column gap="none">
      {useLinks().map((link) => (
        <ListRow key={link.title} {...link} />
      ))}
    </Column>
  );
}

/** Small enough to leave the form in view on a phone. */
function LinkChips() {
  return (
    <Row wrap>
      {useLinks().map(({ title, icon, onPress }) => (
        <Chip
          key={title}
          role="link"
          label={title}
          before={<Icon name={icon} size={18} color="accent" />}
          onPress={onPress}
          style={{ flexGrow: 1, flexBasis: '45%', justifyContent: 'flex-start' }}
        />
      ))}
    </Row>
  );
}
