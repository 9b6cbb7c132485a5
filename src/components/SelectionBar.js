import { Button } from './Button';
import { Row } from './Layout';
import { PageFooter } from './Page';
import { Text } from './Text';
import { useIsWide } from './theme';

/** Props for a `Button` in the bar. */
export const BAR_BUTTON = /** @type {const} */ ({
  kind: 'secondary',
  small: true,
  style: { flexGrow: 1 },
});

/**
 * What can be done with a list's selected rows.
 * @param {{ count: string, onClear: () => void, children: React.ReactNode }} props `count` is like "3 orders".
 */
export function SelectionBar({ count, onClear, children }) {
  const onPhone = !useIsWide() && { width: /** @type {const} */ ('100%') };
  return (
    <PageFooter width="wide">
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Row gap="m" justify="space-between" style={onPhone}>
          <Text variant="strong" role="status">{`${count} selected`}</Text>
          <Button kind="quiet" small label="Clear" onPress={onClear} />
        </Row>
        <Row wrap style={[{ flexShrink: 1 }, onPhone]}>
          {children}
        </Row>
      </Row>
    </PageFooter>
  );
}
