import { StyleSheet } from 'react-native';
import { Card, Column, Row } from './Layout';
import { Page } from './Page';
import { useIsWide } from './theme';

/**
 * A page with a summary: beside it in a wide window, and below it on a phone, where the
 * `action` is pinned under the thumb.
 * @param {{
 *   summary: React.ReactNode, action?: React.ReactNode, afterword?: React.ReactNode,
 *   onRefresh?: () => unknown, children: React.ReactNode,
 * }} props `afterword` follows the summary.
 */
export function SummaryPage({ summary, action, afterword, children, ...page }) {
  const isWide = useIsWide();
  // One tree for both layouts, so that turning a tablet loses nothing typed.
  return (
    <Page width={isWide ? 'wide' : 'reading'} footer={!isWide && action} {...page}>
      <Row
        gap={isWide ? 'xxxl' : 'xl'}
        align={isWide ? 'flex-start' : 'stretch'}
        style={!isWide && styles.stacked}
      >
        <Column gap="xl" fill={isWide}>
          {children}
        </Column>
        <Column style={isWide && styles.aside}>
          <Card gap="l">
            {summary}
            {isWide && action}
          </Card>
          {afterword}
        </Column>
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column' }, aside: { width: 400 } });
