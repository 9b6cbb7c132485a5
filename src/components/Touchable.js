import { Pressable } from 'react-native';
import { pressingProps } from '../platform/pressing';

/**
 * @typedef {Omit<import('react-native').PressableProps, 'style' | 'children'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>, children?: React.ReactNode,
 *   href?: string,
 * }} TouchableProps `href` is where `onPress` leads, so that a browser can open it in a new tab.
 */

/**
 * The base of every control: a button, unless `role` or `href` says otherwise, that dims when pressed.
 * @param {TouchableProps} props
 */
export function Touchable({ href, role = href ? 'link' : 'button', style, ...rest }) {
  return (
    <Pressable
      role={role}
      style={(/** @type {{ pressed: boolean, hovered?: boolean }} */ { pressed, hovered }) => [
        style,
        hovered && { opacity: 0.88 },
        pressed && { opacity: 0.6 },
        rest.disabled && { opacity: 0.45 },
      ]}
      {...rest}
      {...pressingProps({ href, role, onPress: rest.onPress, disabled: rest.disabled })}
    />
  );
}
