/** @import { User } from '../../server/rules/shapes/account.js' */
import { useDispatch } from 'react-redux';
import { BelowTheFold } from '../components/BelowTheFold';
import { Column, Section } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { useItems } from '../components/PagedList';
import { SideBySide } from '../components/SideBySide';
import { useAccountQuery } from '../state/account';
import { api } from '../state/api';
import { useOrdersInfiniteQuery } from '../state/orders';
import { useUser } from '../state/session';
import { Greeting } from './account/Greeting';
import { HelpSection } from './account/HelpSection';
import { NotificationsSection } from './account/NotificationsSection';
import { Shortcuts } from './account/Shortcuts';
import { SignInForm } from './account/SignInForm';
import { SignOutButton } from './account/SignOutButton';
import { usePageNavigation, useRefetchOnReturn } from './navigation';
import { OrderCard } from './orders/OrderCard';

const UNDER_WAY = ['paid', 'fulfilling', 'shipped'];

export function AccountPage() {
  const user = useUser();
  if (user) return <Overview user={user} />;
  return (
    <SignInForm>
      <BelowTheFold>
        <HelpSection />
      </BelowTheFold>
    </SignInForm>
  );
}

/** @param {{ user: User }} props */
function Overview({ user }) {
  const dispatch = useDispatch();
  const navigation = usePageNavigation();
  const { data: account, refetch } = useAccountQuery();
  const orders = useOrdersInfiniteQuery();
  useRefetchOnReturn(orders.refetch);
  const coming = useItems(orders)?.find(({ status }) => UNDER_WAY.includes(status));
  const open = (/** @type {string} */ page) => () => navigation.navigate(page);

  function refresh() {
    dispatch(api.util.invalidateTags(['Notices', 'Orders', 'Threads']));
    return refetch();
  }

  return (
    <Page width="wide" onRefresh={refresh}>
      <SideBySide
        main={
          <>
            <Greeting user={user} />
            <Shortcuts />
            {coming && (
              <Section title="Coming to you">
                <OrderCard order={coming} />
              </Section>
            )}
            <NotificationsSection user={user} account={account} />
          </>
        }
        aside={
          <BelowTheFold>
            <Section title="You">
              <Column gap="none">
                <ListRow title="Addresses" icon="location-outline" onPress={open('Addresses')} />
                <ListRow title="Profile" icon="person-circle-outline" onPress={open('Profile')} />
                <ListRow
                  title="Blocked reviewers"
                  icon="ban-outline"
                  onPress={open('BlockedAuthors')}
                />
              </Column>
            </Section>
            <HelpSection />
            <SignOutButton />
          </BelowTheFold>
        }
      />
    </Page>
  );
}
