import { useAnnouncement } from '../platform/screenReader';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

const ICONS = {
  muted: 'information-circle-outline',
  accent: 'sparkles-outline',
  good: 'checkmark-circle-outline',
  warn: 'warning-outline',
  bad: 'alert-circle-outline',
};

/**
 * A message inside a page. Nothing is drawn without `text`, so a form's error can be passed as it is.
 * @param {{ text?: string | null | false, tone?: import('./Tag').Tone, icon?: string, children?: React.ReactNode }} props
 */
export function Callout({ text, tone = 'muted', icon = ICONS[tone], children }) {
  const { tint } = useTheme();
  useAnnouncement(tone === 'bad' && text);
  if (!text) return null;
  return (
    <Row
      align="flex-start"
      role={tone === 'bad' ? 'alert' : 'status'}
      style={{ padding: space.m, borderRadius: radius.m, backgroundColor: tint(tone) }}
    >
      <Icon name={icon} size={20} color={tone} />
      <Column gap="xs" align="flex-start" fill>
        <Text variant="small">{text}</Text>
        {children}
      </Column>
    </Row>
  );
}
