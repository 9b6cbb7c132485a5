/** @import { ModeName } from './signInModes' */
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Column, Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { PhotoFan } from '../../components/PhotoFan';
import { Text } from '../../components/Text';
import { space, useIsWide } from '../../components/theme';
import { useAuthenticateMutation, userOf } from '../../state/account';
import { useCollectionsQuery } from '../../state/catalog';
import { signedIn, useHasSessionExpired } from '../../state/session';
import { usePageNavigation } from '../navigation';
import { useFieldOrder } from '../useFieldOrder';
import { useForm } from '../useForm';
import { CodeField, EmailField, NameField, PasswordField } from './fields';
import { MODES } from './signInModes';

const TALL_SCREEN = 720;
const BLANK = { displayName: '', email: '', code: '', password: '' };

/**
 * Every way into an account, as modes of one form, so the email is typed once.
 * @param {{ firstMode?: ModeName, onSignedIn?: () => void, children?: React.ReactNode }} props
 */
export function SignInForm({ firstMode = 'sign-in', onSignedIn, children }) {
  const [modeName, setModeName] = useState(firstMode);
  const {
    title,
    text,
    action,
    call,
    rules,
    next,
    links: [other, aside],
  } = MODES[modeName];
  const dispatch = useDispatch();
  const isWide = useIsWide();
  const hasExpired = useHasSessionExpired() && modeName === 'sign-in';
  const [authenticate] = useAuthenticateMutation();

  const form = useForm({
    initial: BLANK,
    rules,
    async onSubmit(values) {
      const asked = Object.fromEntries(Object.entries(values).filter(([name]) => name in rules));
      const { token, user } = await authenticate({ call, form: asked }).unwrap();
      if (next) return switchTo(next);
      dispatch(signedIn({ token, user: userOf(user) }));
      onSignedIn?.();
    },
  });

  /** @param {ModeName} name */
  function switchTo(name) {
    form.reset({ ...BLANK, email: form.values.email });
    setModeName(name);
  }

  const fieldProps = useFieldOrder(
    Object.keys(BLANK).filter((name) => name in rules),
    form.submit,
  );
  const field = (/** @type {keyof typeof BLANK} */ name) => ({
    ...form.field(name),
    ...fieldProps(name),
  });
  const Frame = isWide ? Card : Column;

  return (
    // Each mode starts at the top, where its instructions are.
    <Page key={modeName} width="form">
      <Frame gap="xl" style={isWide && { padding: space.xxl }}>
        <Column gap="s">
          <ShopWindow />
          <Text variant="title" aria-level={2} align="center">
            {title}
          </Text>
          <Text color="muted" align="center">
            {text}
          </Text>
        </Column>
        <Column gap="l">
          <Callout
            tone="warn"
            text={hasExpired && 'Your session has ended. Sign in again; your cart is safe.'}
          />
          {'displayName' in rules && <NameField {...field('displayName')} />}
          <EmailField {...field('email')} />
          {'code' in rules && <CodeField {...field('code')} />}
          {'password' in rules && (
            <PasswordField
              label={'code' in rules ? 'New password' : 'Password'}
              isNew={modeName !== 'sign-in'}
              {...field('password')}
            />
          )}
          <Callout tone="bad" text={form.error} />
          <Button label={action} busy={form.isBusy} onPress={form.submit} />
          {modeName === 'sign-up' && <Agreement />}
          <Button kind="secondary" label={other[0]} onPress={() => switchTo(other[1])} />
          {aside && (
            <Button kind="quiet" small label={aside[0]} onPress={() => switchTo(aside[1])} />
          )}
        </Column>
      </Frame>
      {children}
    </Page>
  );
}

/** Always three frames, so that the form does not move when the pictures arrive. */
function ShopWindow() {
  // The screen's height, because a keyboard can shrink the window under a focused field.
  const isTall = Dimensions.get('screen').height >= TALL_SCREEN;
  const covers = useCollectionsQuery().data?.items.flatMap(({ coverUrl }) => coverUrl ?? []) ?? [];
  if (!isTall) return null;
  return <PhotoFan urls={[0, 1, 2].map((place) => covers[place])} width={64} />;
}

function Agreement() {
  const navigation = usePageNavigation();
  const open = (/** @type {string} */ name) => () => navigation.navigate('Policy', { name });
  return (
    <Column gap="none" align="center">
      <Text variant="small" color="muted" align="center">
        By creating an account, you agree to our terms and privacy policy.
      </Text>
      <Row gap="l">
        <Button kind="quiet" small role="link" label="Terms" onPress={open('terms')} />
        <Button kind="quiet" small role="link" label="Privacy policy" onPress={open('privacy')} />
      </Row>
    </Column>
  );
}
