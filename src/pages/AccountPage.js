/** @import { User } from '../../server/rules/shapes/account.js' */
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { useConfirm } from '../components/Confirm';
import { Column, Row, Section } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { radius, space, themedStyles, useIsWide } from '../components/theme';
import { useAccountQuery } from '../state/account';
import { api } from '../state/api';
import { useHasUnsentEdits } from '../state/cart/useCart';
import { useUnreadCount } from '../state/notices';
import { signedOut, useUser } from '../state/session';
import { useUnreadThreadCount } from '../state/threads';
import { HelpSection } from './account/HelpSection';
import { NotificationsSection } from './account/NotificationsSection';
import { SignInForm } from './account/SignInForm';
import { usePageNavigation } from './navigation';

export function AccountPage() {
  const user = useUser();
  if (user) return <Overview user={user} />;
  return (
    <SignInForm>
      <HelpSection />
    </SignInForm>
  );
}

/** @param {{ user: User }} props */
function Overview({ user }) {
  const dispatch = useDispatch();
  const isWide = useIsWide();
  const { data: account, refetch } = useAccountQuery();
  const Halves = isWide ? Row : Column;

  function refresh() {
    dispatch(api.util.invalidateTags(['Notices', 'Threads']));
    return refetch();
  }

  return (
    <Page width={isWide ? 'wide' : 'reading'} onRefresh={refresh}>
      <Greeting user={user} />
      <Halves gap={isWide ? 'xxxl' : 'xl'} align="stretch">
        <Column gap="xl" fill={isWide}>
          <Section title="Shopping">
            <Column gap="none">
              <PageLink page="Orders" title="Orders" icon="cube-outline" />
              <PageLink page="Stash" title="My stash" icon="color-palette-outline" />
              <PageLink page="Addresses" title="Addresses" icon="location-outline" />
              <PageLink
                page="Threads"
                title="Messages"
                icon="chatbubbles-outline"
                unread={useUnreadThreadCount()}
              />
              <PageLink
                page="Notices"
                title="Notices"
                icon="notifications-outline"
                unread={useUnreadCount()}
              />
            </Column>
          </Section>
          <NotificationsSection user={user} account={account} />
        </Column>
        <Column gap="xl" fill={isWide}>
          <Section title="You">
            <Column gap="none">
              <PageLink page="Profile" title="Profile" icon="person-circle-outline" />
              <PageLink page="BlockedAuthors" title="Blocked reviewers" icon="ban-outline" />
            </Column>
          </Section>
          <HelpSection />
          <SignOutButton />
        </Column>
      </Halves>
    </Page>
  );
}

/** @param {{ user: User }} props */
function Greeting({ user: { displayName, email, isStaff } }) {
  const styles = useStyles();
  return (
    <Row gap="l">
      <View style={styles.patch} aria-hidden>
        <View style={styles.stitching}>
          <Text variant="title" role="none" color="onAccent" maxFontSizeMultiplier={1.3}>
            {[...displayName][0]?.toUpperCase()}
          </Text>
        </View>
      </View>
      <Column gap="none" fill>
        <Text variant="heading">{displayName}</Text>
        <Text variant="small" color="muted">
          {email}
        </Text>
      </Column>
      {isStaff && <Tag label="Staff" tone="accent" />}
    </Row>
  );
}

/** @param {{ page: string, title: string, icon: string, unread?: number }} props */
function PageLink({ page, title, icon, unread = 0 }) {
  const navigation = usePageNavigation();
  return (
    <ListRow
      title={title}
      icon={icon}
      after={unread > 0 && <Tag label={`${unread > 99 ? '99+' : unread} new`} tone="accent" />}
      onPress={() => navigation.navigate(page)}
    />
  );
}

const UNSENT_EDITS = {
  title: 'Sign out and lose cart changes?',
  text: "Some changes to your cart haven't reached the store yet. Stay signed in until you're back online to keep them.",
  yes: 'Sign out anyway',
  no: 'Stay signed in',
  isDangerous: true,
};

function SignOutButton() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const hasUnsentEdits = useHasUnsentEdits();

  async function signOut() {
    if (!hasUnsentEdits || (await confirm(UNSENT_EDITS))) dispatch(signedOut());
  }
  return <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />;
}

const useStyles = themedStyles(({ colors }) => ({
  patch: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.accent },
  stitching: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.onAccent,
  },
}));
