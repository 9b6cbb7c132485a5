/** @import { DateRange, SalesReport } from '../../../server/rules/shapes/fulfilment.js' */
import { fieldErrors } from '../../../server/rules/fields.js';
import { formatCents } from '../../../server/rules/money.js';
import { dateRangeRules } from '../../../server/rules/reports.js';
import { Button } from '../../components/Button';
import { ChipTabs } from '../../components/ChipTabs';
import { DateField } from '../../components/DateField';
import { EmptyState } from '../../components/EmptyState';
import { Figure } from '../../components/Figure';
import { Column, Row, Section } from '../../components/Layout';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { pageWidths } from '../../components/theme';
import { saveFile } from '../../platform/files';
import { useSalesFileMutation, useSalesReportQuery } from '../../state/reports';
import { useStoreDetailsQuery } from '../../state/storeDetails';
import { useAttempt } from '../../state/toast';
import { useForm } from '../useForm';
import { usualPeriods } from './reports/periods';
import { StateTable } from './reports/StateTable';
import { useListAction } from './useListAction';

/** @param {import('../navigation').PageProps} props */
export function ReportsPage({ navigation, route }) {
  const { from = '', to = '' } = route.params ?? {};
  return (
    <Loadable query={useStoreDetailsQuery()}>
      {({ timeZone }) => {
        const periods = usualPeriods(timeZone);
        const shown = fieldErrors(dateRangeRules, { from, to }) ? periods[0] : { from, to };
        return (
          <Report
            range={{ from: shown.from, to: shown.to }}
            periods={periods}
            onChange={(range) => navigation.setParams({ from: range.from, to: range.to })}
          />
        );
      }}
    </Loadable>
  );
}

/** @param {{ range: DateRange, periods: ReturnType<typeof usualPeriods>, onChange: (range: DateRange) => void }} props */
function Report({ range, periods, onChange }) {
  const report = useSalesReportQuery(range, { refetchOnMountOrArgChange: true });
  const [fetchFile, { isLoading }] = useSalesFileMutation();
  const attempt = useAttempt();

  async function download() {
    const name = `sales-${range.from}-to-${range.to}.csv`;
    await saveFile(name, await fetchFile(range).unwrap(), 'text/csv');
  }

  const downloadButton = useListAction({
    label: 'Download CSV',
    icon: 'download-outline',
    disabled: isLoading,
    onPress: () => attempt(download()),
  });
  const chosen = periods.find(({ from, to }) => from === range.from && to === range.to);

  return (
    <Page width="wide" onRefresh={report.refetch} footer={downloadButton}>
      <Column>
        <ChipTabs
          label="Period"
          options={periods.map(({ label }) => ({ value: label, label }))}
          value={chosen?.label}
          onChange={(label) => onChange(periods.find((period) => period.label === label) ?? range)}
        />
        <RangeForm key={range.from + range.to} range={range} onChange={onChange} />
      </Column>
      {/* Another period's figures must never stand under these dates. */}
      <Loadable query={{ ...report, data: report.currentData }}>
        {(sales) =>
          sales.total.orders === 0 ? (
            <EmptyState
              icon="bar-chart-outline"
              title="No sales in these days"
              text="Choose another period to see sales and tax by state."
            />
          ) : (
            <>
              <Headlines total={sales.total} />
              <Section title="Sales and tax by state">
                <StateTable report={sales} />
                <Text variant="small" color="muted">
                  Orders count on the day they were paid, in the store's time zone. A refund counts
                  against its order, whenever it was made. An order whose dispute was lost is left
                  out. Net sales include shipping.
                </Text>
              </Section>
            </>
          )
        }
      </Loadable>
    </Page>
  );
}

/** @param {{ range: DateRange, onChange: (range: DateRange) => void }} props */
function RangeForm({ range, onChange }) {
  const form = useForm({
    initial: range,
    rules: dateRangeRules,
    onSubmit: async (typed) => onChange(typed),
  });
  return (
    <Column gap="s" style={{ maxWidth: pageWidths.form }}>
      <Row align="flex-start">
        <DateField fill label="First day" {...form.field('from')} />
        <DateField fill label="Last day" {...form.field('to')} />
      </Row>
      {form.hasUnsavedChanges && (
        <Button kind="secondary" small label="Show these days" onPress={form.submit} />
      )}
    </Column>
  );
}

/** @param {Pick<SalesReport, 'total'>} props */
function Headlines({ total }) {
  const figures = {
    'Net sales': formatCents(total.netSalesCents),
    'Net tax': formatCents(total.netTaxCents),
    Refunded: formatCents(total.refundedCents),
    Orders: total.orders,
  };
  return (
    <Row wrap align="stretch">
      {Object.entries(figures).map(([label, value]) => (
        <Figure key={label} label={label} value={value} minWidth={150} />
      ))}
    </Row>
  );
}
