/** @import { ImportReport } from '../../../../server/rules/shapes/imports.js' */
import { counted } from '../../../../server/rules/wording.js';
import { Figure } from '../../../components/Figure';
import { Column, Row, Section } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { SideBySide } from '../../../components/SideBySide';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../components/theme';
import { FindingList } from './FindingList';

/**
 * What a file would do, or did. `children` are what staff can do about it.
 * @param {{
 *   title: string, fileName: string, report: ImportReport, actions: React.ReactNode, children: React.ReactNode,
 * }} props
 */
export function ReportLayout({ title, fileName, report, actions, children }) {
  const isWide = useIsWide();
  const variants = `${counted(report.variantsAdded, 'new variant')} and ${counted(report.variantsChanged, 'changed variant')}`;
  return (
    <Page width="wide" footer={!isWide && actions}>
      <SideBySide
        main={
          <>
            <Column gap="xs">
              <Text variant="title">{title}</Text>
              <Text color="muted">{`${fileName}, a file from ${report.format}`}</Text>
            </Column>
            <Column gap="s">
              <Row wrap align="stretch">
                <Figure value={report.productsAdded} label="New" />
                <Figure value={report.productsChanged} label="Changed" />
                <Figure value={report.productsUnchanged} label="Unchanged" />
              </Row>
              <Text variant="small" color="muted">{`These products have ${variants}.`}</Text>
            </Column>
            {children}
            {isWide && (
              <Row gap="l" wrap>
                {actions}
              </Row>
            )}
          </>
        }
        aside={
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
