import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { space, useTheme } from './theme';

/** It never scrolls away, so large text must leave room for the page. */
const MAX_SCALE = 1.3;

/** A line across the top of the whole app. @param {{ icon: string, label: string, text: string, tone: import('./Tag').Tone }} props */
export function StatusStrip({ icon, label, text, tone }) {
  const { tint } = useTheme();
  return (
    <Row
      role="status"
      justify="center"
      wrap
      style={{ rowGap: 0, padding: space.xs, backgroundColor: tint(tone) }}
    >
      <Icon name={icon} size={14} color={tone} />
      <Text variant="caption" color={tone} maxFontSizeMultiplier={MAX_SCALE}>
        {label}
      </Text>
      <Text
        variant="caption"
        color={tone}
        maxFontSizeMultiplier={MAX_SCALE}
        style={{ fontWeight: '400' }}
      >
        {text}
      </Text>
    </Row>
  );
}
