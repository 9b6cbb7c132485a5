/** @import { CatalogImport, ImportReport } from '../../../../server/rules/shapes/imports.js' */
import { ActivityIndicator } from 'react-native';
import { uncountedLine } from '../../../../server/rules/imports.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { Card, Column } from '../../../components/Layout';
import { Loadable } from '../../../components/Loadable';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme';
import { useCatalogImport } from '../../../state/imports';
import { useOpenPath } from '../../navigation';
import { ChooseFileButton } from './ChooseFileButton';
import { PhotoCopying } from './PhotoCopying';
import { Preview } from './Preview';
import { ProgressBar } from './ProgressBar';
import { ReportLayout } from './ReportLayout';

/** @typedef {{ onLeave: () => void, onReplace: (id: string) => void }} Exits */

/** @param {Exits & { id: string }} props */
export function ImportSteps({ id, ...exits }) {
  const query = useCatalogImport(id);
  const { onLeave } = exits;
  return (
    <Loadable query={query}>
      {(upload) => {
        const { status, report, refusal, fileName } = upload;
        if (refusal) return <Refused fileName={fileName} refusal={refusal} {...exits} />;
        if (!report || status === 'importing') return <Working upload={upload} onLeave={onLeave} />;
        return status === 'ready' ? (
          <Preview id={id} fileName={fileName} report={report} onLeave={onLeave} />
        ) : (
          <Finished fileName={fileName} report={report} onLeave={onLeave} />
        );
      }}
    </Loadable>
  );
}

/** @param {{ upload: CatalogImport, onLeave: () => void }} props */
function Working({ upload: { status, fileName, done, total }, onLeave }) {
  const { colors } = useTheme();
  const isChecking = status === 'checking';
  return (
    <Page>
      <EmptyState
        icon={isChecking ? 'search-outline' : 'cube-outline'}
        title={isChecking ? 'Checking every row' : 'Importing'}
        text={`The store stays open while it works on ${fileName}, and you can leave this page.`}
      >
        {isChecking ? (
          <ActivityIndicator color={colors.accent} aria-label="Checking the file" />
        ) : (
          <ProgressBar things="products" done={done} total={total} />
        )}
        <Button kind="quiet" label="All imports" onPress={onLeave} />
      </EmptyState>
    </Page>
  );
}

/** @param {Exits & { fileName: string, refusal: string }} props */
function Refused({ fileName, refusal, onLeave, onReplace }) {
  const [cause, ...faults] = refusal.split('\n');
  return (
    <Page
      footer={
        <>
          <ChooseFileButton label="Choose the corrected file" onUploaded={onReplace} />
          <Button kind="quiet" label="Not now" onPress={onLeave} />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="title">This file can't be imported yet</Text>
        <Text color="muted">{fileName}</Text>
      </Column>
      <Callout tone="bad" text={cause} />
      {faults.length > 0 && (
        <Card>
          {faults.map((fault, place) => (
            <Text key={place} variant="small" selectable>
              {fault}
            </Text>
          ))}
        </Card>
      )}
    </Page>
  );
}

/** @param {{ fileName: string, report: ImportReport, onLeave: () => void }} props */
function Finished({ fileName, report, onLeave }) {
  const openPath = useOpenPath();
  const advice = report.startingStock
    ? ''
    : ' To give them a starting count, import the file again.';
  return (
    <ReportLayout
      title="Your catalog is in"
      fileName={fileName}
      report={report}
      actions={
        <>
          <Button label="See your products" onPress={() => openPath('/staff/products')} />
          <Button kind="quiet" label="All imports" onPress={onLeave} />
        </>
      }
    >
      {report.uncounted > 0 && (
        <Callout tone={advice ? 'warn' : 'muted'} text={uncountedLine(report) + advice} />
      )}
      {report.hasImageLinks && <PhotoCopying />}
    </ReportLayout>
  );
}
