/** react-native-web presses buttons from the keyboard, and leaves these keys undone. */
const MISSING_KEYS = new Map([
  ['link', 'Enter'],
  ['checkbox', ' '],
  ['radio', ' '],
  ['switch', ' '],
  ['tab', ' '],
]);

/** @type {typeof import('./pressing').pressingProps} */
export function pressingProps({ role = 'button', href, onPress, disabled }) {
  if (disabled) return {};
  if (href) {
    return {
      href,
      /** @param {import('react-native').GestureResponderEvent & React.MouseEvent} event */
      onPress(event) {
        const opensElsewhere = event.metaKey || event.ctrlKey || event.shiftKey;
        if (opensElsewhere) return;
        event.preventDefault();
        onPress?.(event);
      },
    };
  }
  return {
    /** @param {React.KeyboardEvent<HTMLElement>} event */
    onKeyDown(event) {
      if (event.key !== MISSING_KEYS.get(role)) return;
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    },
  };
}
