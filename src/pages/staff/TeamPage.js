/** @import { Team } from '../../../server/rules/shapes/account.js' */
import { useDispatch } from 'react-redux';
import { emailRule } from '../../../server/rules/account.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useConfirm } from '../../components/Confirm';
import { formatTime } from '../../components/dates';
import { Column, Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { SideBySide } from '../../components/SideBySide';
import { Text } from '../../components/Text';
import { useAccountQuery } from '../../state/account';
import { useDashboardQuery } from '../../state/reports';
import { useStoreDetailsQuery } from '../../state/storeDetails';
import {
  useInviteStaffMutation,
  useRevokeStaffMutation,
  useTeamQuery,
  useWithdrawInvitationMutation,
} from '../../state/team';
import { toastShown, useAttempt } from '../../state/toast';
import { EmailField } from '../account/fields';
import { usePageNavigation } from '../navigation';
import { useForm } from '../useForm';

export function TeamPage() {
  const query = useTeamQuery();
  return (
    <Loadable query={query}>
      {({ members, invitations }) => (
        <Page width="wide" onRefresh={query.refetch}>
          <SideBySide
            main={
              <>
                <Members members={members} />
                {invitations.length > 0 && <Invitations invitations={invitations} />}
              </>
            }
            aside={<InvitationForm />}
          />
        </Page>
      )}
    </Loadable>
  );
}

/** @param {Pick<Team, 'members'>} props */
function Members({ members }) {
  // As a query, so that staff who remove themselves leave the staff area at once.
  const ownId = useAccountQuery().data?.id;
  const [revoke] = useRevokeStaffMutation();
  const confirm = useConfirm();
  const attempt = useAttempt();

  /** @param {Team['members'][number]} member */
  async function removeMember({ id, displayName }) {
    const agreed = await confirm({
      title: id === ownId ? 'Leave the staff?' : `Remove ${displayName}?`,
      text: "Staff access ends at once. The account stays, as a shopper's.",
      yes: 'Remove from staff',
      isDangerous: true,
    });
    if (agreed) await attempt(revoke(id), 'Removed from staff');
  }

  return (
    <Section title="On the staff">
      <Column gap="none">
        {members.map((member) => (
          <ListRow
            key={member.id}
            icon="person-circle-outline"
            title={member.id === ownId ? `${member.displayName} (you)` : member.displayName}
            detail={member.email}
            after={
              members.length > 1 && (
                <Button
                  kind="quiet"
                  small
                  label="Remove"
                  aria-label={`Remove ${member.email}`}
                  onPress={() => removeMember(member)}
                />
              )
            }
          />
        ))}
      </Column>
    </Section>
  );
}

/** @param {Pick<Team, 'invitations'>} props */
function Invitations({ invitations }) {
  const [withdraw] = useWithdrawInvitationMutation();
  const attempt = useAttempt();
  const navigation = usePageNavigation();
  const isSandbox = useStoreDetailsQuery().data?.payments === 'sandbox';
  const lacksMail = useDashboardQuery().data?.setUp.mail === false;
  return (
    <Section title="Invited">
      <Callout
        text={isSandbox && lacksMail && 'Mail is not connected yet, so pass each code on yourself.'}
      >
        <Button
          kind="quiet"
          small
          flush
          label="Find it in the test outbox"
          onPress={() => navigation.navigate('Outbox')}
        />
      </Callout>
      <Column gap="none">
        {invitations.map(({ id, email, expiresAt }) => (
          <ListRow
            key={id}
            icon="mail-unread-outline"
            title={email}
            detail={`The code works until ${formatTime(expiresAt)}`}
            after={
              <Button
                kind="quiet"
                small
                label="Withdraw"
                aria-label={`Withdraw the invitation of ${email}`}
                onPress={() => attempt(withdraw(id), 'Invitation withdrawn')}
              />
            }
          />
        ))}
      </Column>
    </Section>
  );
}

function InvitationForm() {
  const dispatch = useDispatch();
  const [invite] = useInviteStaffMutation();
  const form = useForm({
    initial: { email: '' },
    rules: { email: emailRule },
    async onSubmit(values) {
      await invite(values).unwrap();
      form.reset();
      dispatch(toastShown({ text: 'Invitation sent' }));
    },
  });
  return (
    <Section title="Invite someone">
      <Text variant="small" color="muted">
        We email them a code, which they accept with a new password. Staff can do everything here,
        refunds and this page included.
      </Text>
      <EmailField autoComplete="off" {...form.field('email')} onSubmitEditing={form.submit} />
      <Callout tone="bad" text={form.error} />
      <Button label="Send invitation" busy={form.isBusy} onPress={form.submit} />
    </Section>
  );
}
