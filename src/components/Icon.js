import Ionicons from 'react-native-vector-icons/Ionicons';
import { useTheme } from './theme';

/**
 * Decoration only: the control around it carries the name.
 * @param {{ name: string, size?: number, color?: import('./theme').ColorName }} props
 *   `name` is an Ionicons name. Write it whole, as the website's font keeps only those in the source.
 */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  const box = { width: size, height: size, lineHeight: size };
  return <Ionicons name={name} size={size} color={colors[color]} style={box} aria-hidden />;
}
