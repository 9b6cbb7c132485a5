/** @import { ImportReport } from '../../../../server/rules/shapes/imports.js' */
import { importRules, stockKeptLine } from '../../../../server/rules/imports.js';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Choice } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsOffline } from '../../../state/connection';
import { useStartImportMutation } from '../../../state/imports';
import { useForm } from '../../useForm';
import { ReportLayout } from './ReportLayout';

/** @param {{ id: string, fileName: string, report: ImportReport, onLeave: () => void }} props */
export function Preview({ id, fileName, report, onLeave }) {
  const [start] = useStartImportMutation();
  const isOffline = useIsOffline();
  const form = useForm({
    initial: { untrackedStock: '', updateStock: false },
    rules: importRules,
    onSubmit: ({ untrackedStock, updateStock }) =>
      start({ id, updateStock, untrackedStock: Number(untrackedStock) || undefined }).unwrap(),
  });
  const { productsAdded, productsChanged, uncounted, stockKept } = report;
  const affected = productsAdded + productsChanged;
  const asksAboutStock = uncounted + stockKept > 0;
  const hasWork = affected > 0 || asksAboutStock;
  const label = affected > 0 ? `Import ${counted(affected, 'product')}` : 'Update stock';

  return (
    <ReportLayout
      title={hasWork ? 'Ready to import' : 'Nothing would change'}
      fileName={fileName}
      report={report}
      actions={
        <>
          {hasWork && (
            <Button label={label} busy={form.isBusy} disabled={isOffline} onPress={form.submit} />
          )}
          <Button
            kind={hasWork ? 'quiet' : 'primary'}
            label={hasWork ? 'Not now' : 'Done'}
            onPress={onLeave}
          />
        </>
      }
    >
      {asksAboutStock && (
        <Section title="Stock">
          {uncounted > 0 && (
            <>
              <Text>{`The file has no stock count for ${counted(uncounted, 'variant')}. How many of each do you have?`}</Text>
              <Field
                label="Starting count"
                hint="Left blank, they show as sold out until you count them."
                inputMode="numeric"
                maxLength={7}
                onSubmitEditing={form.submit}
                {...form.field('untrackedStock')}
              />
            </>
          )}
          {stockKept > 0 && (
            <Choice
              label="Replace stock with the file's counts"
              hint={`${stockKeptLine(report)} Leave this off if you have sold any since the file was made.`}
              {...form.choice('updateStock')}
            />
          )}
        </Section>
      )}
      <Callout tone="bad" text={form.error} />
    </ReportLayout>
  );
}
