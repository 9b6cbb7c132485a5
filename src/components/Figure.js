import { Card } from './Layout';
import { Text } from './Text';
import { space } from './theme';

/**
 * A headline number. Several share a wrapping `Row`.
 * @param {{ label: string, value: string | number, minWidth?: number }} props
 */
export function Figure({ label, value, minWidth = 90 }) {
  const text = value.toLocaleString('en-US');
  return (
    <Card
      gap="xs"
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      style={{ flexGrow: 1, flexBasis: minWidth, padding: space.m }}
    >
      <Text variant="title" role="none" color={value === 0 ? 'muted' : 'text'}>
        {text}
      </Text>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Card>
  );
}
