import { CrashBoundary } from '../src/components/CrashBoundary';
import { EmptyState } from '../src/components/EmptyState';
import { SignInForm } from '../src/pages/account/SignInForm';
import { reportCrash } from '../src/platform/crashReports';
import { useUser } from '../src/state/session';

/**
 * Shows sign-in in place of a page that needs it, so the shopper is where they were afterwards.
 * @param {{ access?: 'shopper' | 'staff', children: React.ReactNode }} props
 */
export function Guard({ access, children }) {
  const user = useUser();
  if (access && !user) return <SignInForm />;
  if (access === 'staff' && !user?.isStaff) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="Staff only"
        text="This account is not on the store's staff."
      />
    );
  }
  return <CrashBoundary onCrash={reportCrash}>{children}</CrashBoundary>;
}
