import { CrashBoundary } from '../src/components/CrashBoundary';
import { EmptyState } from '../src/components/EmptyState';
import { lazyComponent } from '../src/pages/lazyComponent';
import { reportCrash } from '../src/platform/crashReports';
import { useUser } from '../src/state/session';

export const SignInForm = lazyComponent(
  'SignInForm',
  () => import('../src/pages/account/SignInForm'),
);

/**
 * Shows sign-in in place of a page that needs it, so the shopper is where they were afterwards.
 * @param {{ access?: 'shopper' | 'staff', children: React.ReactNode }} props
 */
export function Guard({ access, children }) {
  const user = useUser();
  if (access === 'staff' && user && !user.isStaff) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="Staff only"
        text="This account is not on the store's staff."
      />
    );
  }
  const isLockedOut = Boolean(access) && !user;
  return (
    <CrashBoundary key={String(isLockedOut)} onCrash={reportCrash}>
      {isLockedOut ? <SignInForm /> : children}
    </CrashBoundary>
  );
}
