import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { space, useIsWide } from './theme';

/**
 * A page's footer. Its main button fills a phone's width, and keeps to the right of a wide window.
 * @param {Omit<Parameters<typeof Button>[0], 'children'> & {
 *   note?: string | false, problem?: string | false, children?: React.ReactNode,
 * }} props A `problem` takes the note's place. `children` stand before the button.
 */
export function ActionBar({ note, problem, children, ...button }) {
  const isWide = useIsWide();
  return (
    <Row wrap justify="flex-end" style={{ columnGap: space.l }}>
      {problem || note ? (
        <Text
          variant="small"
          color={problem ? 'bad' : 'muted'}
          role="status"
          style={isWide ? { flex: 1 } : { width: '100%' }}
        >
          {problem || note}
        </Text>
      ) : null}
      {children}
      <Button {...button} style={{ alignSelf: 'flex-start', flexGrow: isWide ? 0 : 1 }} />
    </Row>
  );
}
