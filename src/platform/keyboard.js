import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS says so ahead, which lets the page move together with the keyboard.
const [SHOWN, HIDDEN] = /** @type {import('react-native').KeyboardEventName[]} */ (
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide']
);

/** Whether the on-screen keyboard is up. Never in a browser. */
export function useIsKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOWN, () => setIsOpen(true)),
      Keyboard.addListener(HIDDEN, () => setIsOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}
