import { SignInForm } from './account/SignInForm';
import { MODES } from './account/signInModes';
import { usePageTitle } from './navigation';

/** @param {import('./navigation').PageProps} props */
export function SignInPage({ navigation, route }) {
  usePageTitle('Sign in', { inHeader: false });
  const mode = /** @type {(keyof typeof MODES)[]} */ (Object.keys(MODES)).find(
    (name) => name === route.params?.mode,
  );
  return <SignInForm key={mode} firstMode={mode} onSignedIn={navigation.goBack} />;
}
