import { Linking } from 'react-native';
import { Column, Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useStoreDetailsQuery } from '../../state/storeDetails';
import { useAttempt } from '../../state/toast';
import { usePageNavigation } from '../navigation';
import { PolicyLinks } from './PolicyLinks';

/** What guests can open too. */
export function HelpSection() {
  const navigation = usePageNavigation();
  const attempt = useAttempt();
  const { contactEmail, contactPhone } = useStoreDetailsQuery().data ?? {};
  const open = (/** @type {string} */ url) => () => attempt(Linking.openURL(url));
  return (
    <Section title="Help">
      <Column gap="none">
        <ListRow
          title="Contact us"
          icon="chatbubble-ellipses-outline"
          onPress={() => navigation.navigate('Contact')}
        />
        {contactEmail ? (
          <ListRow
            title="Email us"
            detail={contactEmail}
            icon="mail-outline"
            onPress={open(`mailto:${contactEmail}`)}
          />
        ) : null}
        {contactPhone ? (
          <ListRow
            title="Call us"
            detail={contactPhone}
            icon="call-outline"
            onPress={open(`tel:${contactPhone.replace(/[^\d+]/g, '')}`)}
          />
        ) : null}
        <PolicyLinks />
      </Column>
    </Section>
  );
}
