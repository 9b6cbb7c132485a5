/** @import { ImportReport } from '../../../../server/rules/shapes/imports.js' */
import { counted } from '../../../../server/rules/wording.js';
import { Card, Column, Row, Section } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../components/theme';
import { Columns } from './Columns';
import { FindingList } from './FindingList';

/**
 * What a file would do, or did. `children` are what staff can do about it.
 * @param {{
 *   title: string, fileName: string, report: ImportReport, actions: React.ReactNode, children: React.ReactNode,
 * }} props
 */
export function ReportLayout({ title, fileName, report, actions, children }) {
  const isWide = useIsWide();
  const variants = `${counted(report.variantsAdded, 'new variant')}, ${counted(report.variantsChanged, 'changed', 'changed')}`;
  return (
    <Page width="wide" footer={!isWide && actions}>
      <Columns
        first={
          <>
            <Column gap="xs">
              <Text variant="title">{title}</Text>
              <Text color="muted">{`${fileName}, a file from ${report.format}`}</Text>
            </Column>
            <Column gap="s">
              <Row align="stretch">
                <Figure count={report.productsAdded} label="New" />
                <Figure count={report.productsChanged} label="Changed" />
                <Figure count={report.productsUnchanged} label="Unchanged" />
              </Row>
              <Text variant="small" color="muted">{`Products, with ${variants}.`}</Text>
            </Column>
            {children}
            {isWide && <Column gap="s">{actions}</Column>}
          </>
        }
        second={
          report.findings.length > 0 && (
            <Section title="Details">
              {report.findings.map((findings) => (
                <FindingList key={findings.title} {...findings} />
              ))}
            </Section>
          )
        }
      />
    </Page>
  );
}

/** @param {{ count: number, label: string }} props */
function Figure({ count, label }) {
  return (
    <Card gap="none" align="center" fill style={{ paddingHorizontal: 0 }}>
      <Text variant="title" role="none" color={count > 0 ? 'accent' : 'muted'}>
        {count.toLocaleString('en-US')}
      </Text>
      <Text variant="label">{label}</Text>
    </Card>
  );
}
