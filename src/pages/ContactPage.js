import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Text } from '../components/Text';
import { useUser } from '../state/session';
import { useStoreDetailsQuery } from '../state/storeDetails';
import { ContactForm } from './messages/ContactForm';

/** @param {import('./navigation').PageProps} props */
export function ContactPage({ navigation, route: { params } }) {
  const user = useUser();
  const { data: store } = useStoreDetailsQuery();
  const otherWays = [store?.contactEmail, store?.contactPhone].filter(Boolean).join(' or ');
  const contactDetails = otherWays ? (
    <Text variant="small" color="muted" selectable>
      You can also reach us at {otherWays}.
    </Text>
  ) : null;

  if (user) {
    return (
      <ContactForm aboutOrderId={params?.orderId} askedSubject={params?.subject}>
        {contactDetails}
      </ContactForm>
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="We're glad to help"
      text="Sign in, so that our reply can find you."
    >
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      {contactDetails}
    </EmptyState>
  );
}
