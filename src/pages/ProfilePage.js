import { useState } from 'react';
import { formatDate } from '../components/dates';
import { Column, Section } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { useUser } from '../state/session';
import { EmailSheet, NameSheet, PasswordSheet } from './account/profileSheets';

/** @param {import('./navigation').PageProps} props */
export function ProfilePage({ navigation }) {
  const user = useUser();
  const [editing, setEditing] = useState('');
  if (!user) return null;

  const row = (/** @type {string} */ title) => ({ title, onPress: () => setEditing(title) });
  const sheet = (/** @type {string} */ title) => ({
    isOpen: editing === title,
    onClose: () => setEditing(''),
  });

  return (
    <Page width="form">
      <Section title="Your details">
        <Column gap="none">
          <ListRow {...row('Name')} icon="person-outline" detail={user.displayName} />
          <ListRow {...row('Email')} icon="mail-outline" detail={user.email} />
          <ListRow {...row('Password')} icon="key-outline" detail="Choose a new one" />
        </Column>
        <Text variant="small" color="muted">
          With us since {formatDate(user.createdAt)}.
        </Text>
      </Section>
      <Section title="Leaving">
        <ListRow
          title="Delete account"
          detail="See what is removed and what is kept"
          icon="trash-outline"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <NameSheet {...sheet('Name')} displayName={user.displayName} />
      <EmailSheet {...sheet('Email')} />
      <PasswordSheet {...sheet('Password')} />
    </Page>
  );
}
