import { useEffectEvent, useLayoutEffect } from 'react';
import { Button } from '../../components/Button';
import { space, useIsWide } from '../../components/theme';
import { usePageNavigation } from '../navigation';

/**
 * A list's main button. It stands beside the title in a wide window; on a phone it is returned,
 * for the footer.
 * @param {{ label: string, icon: string, disabled?: boolean, onPress: () => unknown }} action
 */
export function useListAction(action) {
  const { label, icon, disabled } = action;
  const navigation = usePageNavigation();
  const isWide = useIsWide();
  const press = useEffectEvent(action.onPress);

  useLayoutEffect(() => {
    if (!isWide) return;
    navigation.setOptions({
      headerRight: () => (
        <Button
          small
          label={label}
          icon={icon}
          disabled={disabled}
          onPress={() => press()}
          style={{ marginRight: space.m }}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, isWide, label, icon, disabled]);

  return !isWide && <Button {...action} />;
}
