/** @import { SheetProps } from './FormSheet' */
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  displayNameRule,
  emailChangeRules,
  emailCodeRules,
  passwordChangeRules,
} from '../../../server/rules/account.js';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import {
  useChangeEmailMutation,
  useChangePasswordMutation,
  useChangeProfileMutation,
  useSendEmailCodeMutation,
} from '../../state/account';
import { toastShown } from '../../state/toast';
import { useForm } from '../useForm';
import { CodeField, EmailField, NameField, PasswordField } from './fields';
import { FormSheet } from './FormSheet';

/** @param {SheetProps} sheet */
function useFinish({ onClose }) {
  const dispatch = useDispatch();
  return (/** @type {string} */ text) => {
    onClose();
    dispatch(toastShown({ text }));
  };
}

/** @param {SheetProps & { displayName: string }} props */
export function NameSheet({ displayName, ...sheet }) {
  const [changeProfile] = useChangeProfileMutation();
  const finish = useFinish(sheet);
  const form = useForm({
    initial: { displayName },
    rules: { displayName: displayNameRule },
    async onSubmit(values) {
      await changeProfile(values).unwrap();
      finish('Name changed');
    },
  });
  return (
    <FormSheet {...sheet} title="Change your name" action="Save name" form={form}>
      <NameField {...form.field('displayName')} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

/** @param {SheetProps} sheet */
export function EmailSheet(sheet) {
  const [sendCode] = useSendEmailCodeMutation();
  const [changeEmail] = useChangeEmailMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const finish = useFinish(sheet);
  const form = useForm({
    initial: { email: '', password: '', code: '' },
    rules: isCodeSent ? emailChangeRules : emailCodeRules,
    async onSubmit({ email, password, code }) {
      await (isCodeSent ? changeEmail({ email, code }) : sendCode({ email, password })).unwrap();
      setIsCodeSent(!isCodeSent);
      if (!isCodeSent) return;
      form.reset();
      finish('Email changed');
    },
  });
  const action = isCodeSent ? 'Change email' : 'Send code';
  return (
    <FormSheet {...sheet} title="Change your email" action={action} form={form}>
      <Text color="muted">
        {isCodeSent
          ? 'We sent a code to this address. It works for 30 minutes.'
          : "We'll send a code to the new address, to be sure that it's yours."}
      </Text>
      <EmailField label="New email" readOnly={isCodeSent} {...form.field('email')} />
      {isCodeSent ? (
        <>
          <CodeField {...form.field('code')} onSubmitEditing={form.submit} />
          <Button kind="quiet" small label="Start again" onPress={() => setIsCodeSent(false)} />
        </>
      ) : (
        <PasswordField {...form.field('password')} onSubmitEditing={form.submit} />
      )}
    </FormSheet>
  );
}

/** @param {SheetProps} sheet */
export function PasswordSheet(sheet) {
  const [changePassword] = useChangePasswordMutation();
  const finish = useFinish(sheet);
  const form = useForm({
    initial: { currentPassword: '', password: '' },
    rules: passwordChangeRules,
    async onSubmit(values) {
      await changePassword(values).unwrap();
      form.reset();
      finish('Password changed');
    },
  });
  return (
    <FormSheet {...sheet} title="Change your password" action="Change password" form={form}>
      <Text color="muted">Your other devices will be signed out.</Text>
      <PasswordField label="Current password" {...form.field('currentPassword')} />
      <PasswordField
        label="New password"
        isNew
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
