import { Pressable } from 'react-native';

/**
 * @typedef {Omit<import('react-native').PressableProps, 'style' | 'children'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>, children?: React.ReactNode,
 * }} TouchableProps
 */

/**
 * The base of every control: a button, unless `role` says otherwise, that dims when pressed.
 * @param {TouchableProps} props
 */
export function Touchable({ style, disabled, ...rest }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
      {...rest}
    />
  );
}
