/** @import { SalesFigures, SalesReport } from '../../../../server/rules/shapes/fulfilment.js' */
/** @import { TableColumn } from '../../../components/TableRow' */
import { Fragment } from 'react';
import { ScrollView } from 'react-native';
import { formatCents } from '../../../../server/rules/money.js';
import { REPORT_COLUMNS } from '../../../../server/rules/reports.js';
import { STATE_NAMES } from '../../../../server/rules/states.js';
import { counted } from '../../../../server/rules/wording.js';
import { Column, Row, Stitch } from '../../../components/Layout';
import { TableRow } from '../../../components/TableRow';
import { Text } from '../../../components/Text';
import { space, useIsWide } from '../../../components/theme';

/** @typedef {SalesFigures & { state: string }} Line */

const TOTAL = 'Total';
/** Narrower than this, the amounts would wrap, so the table scrolls sideways. */
const MIN_TABLE_WIDTH = 1020;

/** @type {(text: (line: Line) => string | number) => TableColumn<Line>['cell']} */
const boldInTotal = (text) => (line) => (
  <Text variant={line.state === TOTAL ? 'label' : 'small'}>{text(line)}</Text>
);

/** @type {TableColumn<Line>[]} */
const COLUMNS = [
  { title: 'State', cell: boldInTotal((line) => line.state), width: 40 },
  { title: 'Orders', cell: boldInTotal((line) => line.orders), width: 48, isNumber: true },
  ...REPORT_COLUMNS.map(([name, title]) => ({
    title,
    cell: boldInTotal((line) => formatCents(line[name])),
    isNumber: true,
  })),
];

/** @param {{ report: SalesReport }} props */
export function StateTable({ report }) {
  const isWide = useIsWide();
  const lines = [...report.states, { state: TOTAL, ...report.total }];
  if (!isWide) return report.states.map((line) => <StateSummary key={line.state} line={line} />);
  // Amounts of $100,000 and more need wider columns.
  const extraWidth = Math.max(0, formatCents(report.total.totalCents).length - 9) * 90;
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <Column gap="none" style={{ flexGrow: 1, width: MIN_TABLE_WIDTH + extraWidth }}>
        <TableRow columns={COLUMNS} />
        {lines.map((line) => (
          <Fragment key={line.state}>
            <Stitch />
            <TableRow columns={COLUMNS} item={line} />
          </Fragment>
        ))}
      </Column>
    </ScrollView>
  );
}

/** @param {{ line: Line }} props */
function StateSummary({ line }) {
  return (
    <Row align="flex-start" style={{ paddingVertical: space.xs }}>
      <Column gap="none" fill>
        <Text variant="strong">{STATE_NAMES[line.state] ?? line.state}</Text>
        <Text variant="small" color="muted">
          {counted(line.orders, 'order')}
          {line.refundedCents > 0 && ` · ${formatCents(line.refundedCents)} refunded`}
        </Text>
      </Column>
      <Column gap="none" align="flex-end">
        <Text variant="strong">{formatCents(line.netSalesCents)}</Text>
        <Text variant="small" color="muted">
          {formatCents(line.netTaxCents)} tax
        </Text>
      </Column>
    </Row>
  );
}
