/** @import { SalesTrend } from '../../../../server/rules/shapes/fulfilment.js' */
/** @import { Loading } from '../../../components/Loadable' */
/** @import { TableColumn } from '../../../components/TableRow' */
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { formatCents } from '../../../../server/rules/money.js';
import { TREND_DAYS } from '../../../../server/rules/reports.js';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { ChipTabs } from '../../../components/ChipTabs';
import { formatDate } from '../../../components/dates';
import { Column, Section } from '../../../components/Layout';
import { Loadable } from '../../../components/Loadable';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { TableRow } from '../../../components/TableRow';
import { Text } from '../../../components/Text';
import { SalesChart } from './SalesChart';

const PERIODS = TREND_DAYS.map((days) => ({ value: days, label: `${days} days` }));

/** @type {TableColumn<SalesTrend['days'][number]>[]} */
const COLUMNS = [
  { title: 'Day', cell: ({ day }) => formatDate(day) },
  { title: 'Orders', cell: ({ orders }) => orders, isNumber: true },
  { title: 'Net total', cell: ({ netTotalCents }) => formatCents(netTotalCents), isNumber: true },
];

/** @type {(width: number) => import('../../../components/Skeleton').Block[]} */
const outline = (width) => [
  [0, 0, 160, 36],
  [0, 56, width, 180],
];

/** @param {{ trend: Loading<SalesTrend>, days: number, onChangeDays: (days: number) => void }} props */
export function Sales({ trend, days, onChangeDays }) {
  const [isTableOpen, setIsTableOpen] = useState(false);
  return (
    <Section
      title="Sales"
      action={<Button kind="quiet" small label="By day" onPress={() => setIsTableOpen(true)} />}
    >
      <ChipTabs label="Period" options={PERIODS} value={days} onChange={onChangeDays} />
      <Loadable query={trend} skeleton={<Skeleton blocks={outline} />}>
        {({ days: figures }) => (
          <>
            <Column gap="none">
              <Text variant="hero" role="none">
                {formatCents(sumBy(figures, 'netTotalCents'))}
              </Text>
              <Text variant="small" color="muted">
                {counted(sumBy(figures, 'orders'), 'order')} in {figures.length} days, with tax and
                shipping, less refunds
              </Text>
            </Column>
            <SalesChart days={figures} />
            <Sheet title="Sales by day" isOpen={isTableOpen} onClose={() => setIsTableOpen(false)}>
              <Column gap="none">
                <TableRow columns={COLUMNS} />
                {[...figures].reverse().map((day) => (
                  <TableRow key={day.day} columns={COLUMNS} item={day} />
                ))}
              </Column>
            </Sheet>
          </>
        )}
      </Loadable>
    </Section>
  );
}
