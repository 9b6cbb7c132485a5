import { View } from 'react-native';
import { radius, useTheme } from './theme';

/**
 * A dot of color, edged so that white and black show on any ground.
 * @param {{ colorHex: string, size?: number, name?: string }} props
 *   Leave out `name` when text beside it already gives it.
 */
export function Swatch({ colorHex, size = 16, name }) {
  const { isDark } = useTheme();
  return (
    <View
      {...(name ? { role: 'img', 'aria-label': name } : { 'aria-hidden': true })}
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: isDark ? '#ffffff40' : '#00000026',
        backgroundColor: colorHex,
      }}
    />
  );
}
