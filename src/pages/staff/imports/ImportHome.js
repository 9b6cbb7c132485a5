/** @import { ImportSummary } from '../../../../server/rules/shapes/imports.js' */
import { Button } from '../../../components/Button';
import { formatAge } from '../../../components/dates';
import { Card, Column, Row, Section } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Loadable } from '../../../components/Loadable';
import { Page } from '../../../components/Page';
import { SideBySide } from '../../../components/SideBySide';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../components/theme';
import { useIsOffline } from '../../../state/connection';
import { useExportCatalogMutation, useRecentImportsQuery } from '../../../state/imports';
import { useAttempt } from '../../../state/toast';
import { usePageNavigation } from '../../navigation';
import { ChooseFileButton } from './ChooseFileButton';
import { PhotoCopying } from './PhotoCopying';

const SOURCES = {
  Shopify: 'Open Products, choose Export, and export all products as CSV.',
  WooCommerce: 'Open Products, choose Export, and generate a CSV with all columns.',
  Etsy: 'In Settings, open Options, then Download Data, and download your listings.',
};

/** @type {Record<ImportSummary['status'], Parameters<typeof Tag>[0]>} */
const STATUS_TAGS = {
  checking: { label: 'Checking' },
  ready: { label: 'Not imported', tone: 'warn' },
  importing: { label: 'Importing', tone: 'accent' },
  done: { label: 'Imported', tone: 'good' },
  refused: { label: 'Has problems', tone: 'bad' },
};

/** @param {{ onOpen: (id: string) => void }} props */
export function ImportHome({ onOpen }) {
  const isWide = useIsWide();
  const navigation = usePageNavigation();
  const recent = useRecentImportsQuery();
  const chooseFile = <ChooseFileButton label="Choose a file" onUploaded={onOpen} />;
  return (
    <Page width="wide" footer={!isWide && chooseFile} onRefresh={recent.refetch}>
      <SideBySide
        main={
          <>
            <Section title="Bring your catalog">
              <Text color="muted">
                Choose the product file from your old store. You'll see what would change before
                anything does.
              </Text>
              <Card gap="none">
                {Object.entries(SOURCES).map(([name, steps]) => (
                  <ListRow key={name} icon="storefront-outline" title={name} detail={steps} />
                ))}
              </Card>
              <Row gap="l" wrap>
                {isWide && chooseFile}
                <Button
                  kind="quiet"
                  flush
                  label="No file? Add a product by hand"
                  onPress={() => navigation.navigate('ProductEditor', { id: 'new' })}
                />
              </Row>
            </Section>
            <Loadable query={recent} skeleton={null}>
              {({ items }) => items.length > 0 && <RecentImports imports={items} onOpen={onOpen} />}
            </Loadable>
          </>
        }
        aside={
          <>
            <PhotoCopying />
            <Export />
          </>
        }
      />
    </Page>
  );
}

/** @param {{ imports: ImportSummary[], onOpen: (id: string) => void }} props */
function RecentImports({ imports, onOpen }) {
  return (
    <Section title="Recent files">
      <Column gap="none">
        {imports.map(({ id, fileName, status, staffName, createdAt }) => (
          <ListRow
            key={id}
            title={fileName}
            detail={`${staffName}, ${formatAge(createdAt)}`}
            after={<Tag {...STATUS_TAGS[status]} />}
            onPress={() => onOpen(id)}
          />
        ))}
      </Column>
    </Section>
  );
}

function Export() {
  const [download, { isLoading }] = useExportCatalogMutation();
  const attempt = useAttempt();
  const isOffline = useIsOffline();
  return (
    <Section title="Export">
      <Text color="muted">
        Every product in Shopify's format, with its colors and craft facts. Edit it in a spreadsheet
        and import it again to change many at once.
      </Text>
      <Button
        kind="secondary"
        icon="download-outline"
        label="Download the catalog"
        busy={isLoading}
        disabled={isOffline}
        onPress={() => attempt(download())}
        style={{ alignSelf: 'flex-start' }}
      />
    </Section>
  );
}
