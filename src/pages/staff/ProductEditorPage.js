/** @import { StaffProduct } from '../../../server/rules/shapes/catalog.js' */
import { isPublished } from '../../../server/rules/catalog.js';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Field, FieldNote } from '../../components/Field';
import { Column, Row, Section } from '../../components/Layout';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { SideBySide } from '../../components/SideBySide';
import { useIsWide } from '../../components/theme';
import { useStaffProductQuery } from '../../state/staffCatalog';
import { useStoreSettingsQuery } from '../../state/storeDetails';
import { useDiscardQuestion, useOpenPath, usePageTitle } from '../navigation';
import { useUploadPhotos } from './catalog/useUploadPhotos';
import { FactsFields } from './productEditor/FactsFields';
import { PhotosSection } from './productEditor/PhotosSection';
import { CollectionsSection, SellingSection, StatusSection } from './productEditor/SideSections';
import { TagsFields } from './productEditor/TagsFields';
import { useProductForm } from './productEditor/useProductForm';
import { VariantsSection } from './productEditor/VariantsSection';

/** @param {import('../navigation').PageProps} props */
export function ProductEditorPage({ route }) {
  const id = route.params?.id ?? 'new';
  const isNew = id === 'new';
  const query = useStaffProductQuery(id, { skip: isNew, refetchOnMountOrArgChange: true });
  usePageTitle(isNew ? 'New product' : query.data?.title);
  return (
    <Loadable query={useStoreSettingsQuery()}>
      {({ timeZone }) =>
        isNew ? (
          <Editor timeZone={timeZone} />
        ) : (
          <Loadable query={query}>
            {(product) => <Editor product={product} timeZone={timeZone} />}
          </Loadable>
        )
      }
    </Loadable>
  );
}

/** @param {{ product?: StaffProduct, timeZone: string }} props */
function Editor({ product, timeZone }) {
  const form = useProductForm(product, timeZone);
  const uploads = useUploadPhotos((url) =>
    form.set(({ imageUrls }) => ({ imageUrls: [...new Set([...imageUrls, url])] })),
  );
  useDiscardQuestion(form.hasUnsavedChanges || uploads.waiting > 0);

  return (
    <Page
      width="wide"
      footer={<Footer form={form} product={product} isUploading={uploads.waiting > 0} />}
    >
      <SideBySide
        main={
          <>
            <Column>
              <Field label="Title" autoCapitalize="words" {...form.field('title')} />
              <Field label="Description" multiline {...form.field('description')} />
            </Column>
            <PhotosSection form={form} uploads={uploads} />
            <VariantsSection form={form} product={product} />
          </>
        }
        aside={
          <>
            <StatusSection form={form} timeZone={timeZone} />
            <CollectionsSection form={form} />
            <Section title="Tags">
              <TagsFields
                value={form.draft.tags}
                error={form.errors.tags}
                onChange={(tags) => form.set({ tags })}
              />
            </Section>
            <Section title="Craft facts">
              <FieldNote hint="Shoppers see, and filter by, only those that you fill in." />
              <FactsFields value={form.draft.facts} onChange={(facts) => form.set({ facts })} />
            </Section>
            <SellingSection form={form} />
          </>
        }
      />
    </Page>
  );
}

/** @param {{ form: import('./productEditor/useProductForm').ProductForm, product?: StaffProduct, isUploading: boolean }} props */
function Footer({ form, product, isUploading }) {
  const isWide = useIsWide();
  const openPath = useOpenPath();
  if (form.hasClash) {
    return (
      <Callout tone="warn" text={`${form.problem} Choose, and your other changes are saved too.`}>
        <Row wrap>
          <Button
            small
            label="Keep theirs"
            disabled={form.isBusy}
            onPress={() => form.save('skip')}
          />
          <Button
            small
            kind="secondary"
            label="Use mine"
            disabled={form.isBusy}
            onPress={() => form.save('overwrite')}
          />
        </Row>
      </Callout>
    );
  }
  return (
    <ActionBar
      label="Save product"
      note={isWide && form.hasUnsavedChanges && 'Unsaved changes'}
      problem={form.problem}
      busy={form.isBusy}
      disabled={isUploading}
      onPress={() => form.save()}
    >
      {product && isPublished(product, new Date().toISOString()) && (
        <Button
          kind="quiet"
          label="View in store"
          onPress={() => openPath(`/products/${product.id}`)}
        />
      )}
    </ActionBar>
  );
}
