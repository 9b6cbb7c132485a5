/**
 * What a control needs beyond `onPress` to act as the platform's own do. Phones need nothing.
 * @param {Pick<import('react-native').PressableProps, 'role' | 'onPress' | 'disabled'> & { href?: string }} _control
 * @returns {object} Props for the `Pressable`.
 */
export const pressingProps = (_control) => ({});
