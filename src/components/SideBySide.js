import { Column, Row } from './Layout';
import { useIsWide } from './theme';

/**
 * Two columns in a wide window, and one above the other on a phone.
 * @param {{ main: React.ReactNode, aside: React.ReactNode }} props
 */
export function SideBySide({ main, aside }) {
  const isWide = useIsWide();
  return (
    <Row gap={isWide ? 'xxl' : 'xl'} align="stretch" style={!isWide && { flexDirection: 'column' }}>
      <Column gap="xl" style={isWide && { flex: 3, minWidth: 0 }}>
        {main}
      </Column>
      <Column gap="xl" style={isWide && { flex: 2, minWidth: 0 }}>
        {aside}
      </Column>
    </Row>
  );
}
