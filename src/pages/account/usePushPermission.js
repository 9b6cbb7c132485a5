/** @import { PushPermission } from '../../platform/push' */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { askPushPermission, readPushPermission } from '../../platform/push';
import { pushPermissionAsked } from '../../state/pushEpics';
import { useAttempt } from '../../state/toast';

/** Read again on each return to the app, as the shopper may have been to Settings. */
export function usePushPermission() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const [permission, setPermission] = useState(/** @type {PushPermission} */ ('unavailable'));
  const [wasAsked, setWasAsked] = useState(false);

  useEffect(() => {
    const read = () => readPushPermission().then(setPermission);
    read();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => listener?.remove();
  }, []);

  async function ask() {
    const answer = await attempt(askPushPermission());
    if (!answer) return;
    setPermission(answer);
    setWasAsked(true);
    dispatch(pushPermissionAsked());
  }
  return { permission, wasAsked, ask };
}
