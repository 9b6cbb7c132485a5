import { useState } from 'react';
import { deletionRules } from '../../server/rules/account.js';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { useConfirm } from '../components/Confirm';
import { EmptyState } from '../components/EmptyState';
import { Section } from '../components/Layout';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { useDeleteAccountMutation } from '../state/account';
import { useIsOffline } from '../state/connection';
import { useUser } from '../state/session';
import { useSignOut } from '../state/signOut';
import { useStoreDetailsQuery } from '../state/storeDetails';
import { PasswordField } from './account/fields';
import { useForm } from './useForm';

const LAST_QUESTION = {
  title: 'Delete your account for good?',
  text: "We can't bring it back.",
  yes: 'Delete for good',
  no: 'Keep my account',
  isDangerous: true,
};

/**
 * Open to guests, because app stores ask for a public page that explains deletion.
 * @param {import('./navigation').PageProps} props
 */
export function DeleteAccountPage({ navigation }) {
  const user = useUser();
  const signOut = useSignOut();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const storeName = useStoreDetailsQuery().data?.name ?? 'store';
  const [deleteAccount] = useDeleteAccountMutation();
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({
    initial: { password: '' },
    rules: deletionRules,
    async onSubmit(values) {
      if (!(await confirm(LAST_QUESTION))) return;
      await deleteAccount(values).unwrap();
      form.reset();
      setIsDeleted(true);
      await signOut();
    },
  });

  if (isDeleted && !user) {
    return (
      <EmptyState
        icon="checkmark"
        title="Your account is deleted"
        text="Thank you for making things with us. You're welcome back any time."
      >
        <Button label="Done" onPress={() => navigation.popToTop()} />
      </EmptyState>
    );
  }

  const action = user ? (
    <Button
      kind="danger"
      label="Delete my account"
      busy={form.isBusy}
      disabled={isOffline}
      onPress={form.submit}
    />
  ) : (
    <Button label="Sign in to continue" onPress={() => navigation.navigate('SignIn')} />
  );

  return (
    <Page width="form" footer={action}>
      <Text>
        You can delete your {storeName} account here. It takes effect at once, on every device.
      </Text>
      <Section title="What is removed">
        <Text>
          Your profile, addresses, cart, wishlist, stash, restock alerts, messages, reviews, photos
          and notices, and the tokens that let us notify your phones.
        </Text>
      </Section>
      <Section title="What we keep">
        <Text>
          Your orders, with the address that each was sent to, for our tax records. An order that is
          paid for still ships.
        </Text>
      </Section>
      {user && (
        <PasswordField
          hint={`The password of ${user.email}.`}
          {...form.field('password')}
          onSubmitEditing={form.submit}
        />
      )}
      <Callout tone="bad" text={form.error} />
      <Callout text={isOffline && "You're offline. Connect to delete your account."} />
    </Page>
  );
}
