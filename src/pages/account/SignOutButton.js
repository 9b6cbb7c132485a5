import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { useHasUnsentEdits } from '../../state/cart/useCart';
import { useSignOut } from '../../state/signOut';

const UNSENT_EDITS = {
  title: 'Sign out and lose cart changes?',
  text: "Some changes to your cart haven't reached the store yet. Stay signed in until you're back online to keep them.",
  yes: 'Sign out anyway',
  no: 'Stay signed in',
  isDangerous: true,
};

export function SignOutButton() {
  const signOut = useSignOut();
  const confirm = useConfirm();
  const hasUnsentEdits = useHasUnsentEdits();

  async function onPress() {
    if (!hasUnsentEdits || (await confirm(UNSENT_EDITS))) await signOut();
  }
  return <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={onPress} />;
}
