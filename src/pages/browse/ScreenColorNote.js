import { Text } from '../../components/Text';

export function ScreenColorNote() {
  return (
    <Text variant="small" color="muted">
      Screen colors are approximate. Shimmer and light change a shade.
    </Text>
  );
}
