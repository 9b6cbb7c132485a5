import { useUser } from '../state/session';
import { SignInForm } from './account/SignInForm';

export function AccountPage() {
  return useUser() ? null : <SignInForm />; // PENDING
}
