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
import { useStoreDetailsQuery } from '../../state/storeDetails';
import { useDiscardQuestion, useOpenPath, usePageNavigation, usePageTitle } from '../navigation';
import { CollectionPicker } from './catalog/CollectionPicker';
import { useUploadPhotos } from './catalog/useUploadPhotos';
import { FactsFields } from './productEditor/FactsFields';
import { PhotosSection } from './productEditor/PhotosSection';
import { SellingSection } from './productEditor/SellingSection';
import { StatusSection } from './productEditor/StatusSection';
import { TagsFields } from './productEditor/TagsFields';
import { useProductForm } from './productEditor/useProductForm';
import { VariantsSection } from './productEditor/VariantsSection';

/** A new product starts blank, or as a `copy` of another. @param {import('../navigation').PageProps} props */
export function ProductEditorPage({ route }) {
  const id = route.params?.id ?? 'new';
  const isNew = id === 'new';
  const storedId = isNew ? route.params?.copy : id;
  const query = useStaffProductQuery(storedId ?? '', {
    skip: !storedId,
    refetchOnMountOrArgChange: true,
  });
  usePageTitle(isNew ? 'New product' : query.data?.title);
  return (
    <Loadable query={useStoreDetailsQuery()}>
      {({ timeZone }) =>
        storedId ? (
          <Loadable query={query}>
            {(stored) => (
              <Editor
                timeZone={timeZone}
                {...(isNew ? { original: stored } : { product: stored })}
              />
            )}
          </Loadable>
        ) : (
          <Editor timeZone={timeZone} />
        )
      }
    </Loadable>
  );
}

/** @param {{ product?: StaffProduct, original?: StaffProduct, timeZone: string }} props */
function Editor({ product, original, timeZone }) {
  const isWide = useIsWide();
  const form = useProductForm(product, timeZone, original);
  const uploads = useUploadPhotos((url) =>
    form.set(({ imageUrls }) => ({ imageUrls: [...new Set([...imageUrls, url])] })),
  );
  useDiscardQuestion(form.hasUnsavedChanges || uploads.waiting > 0);

  const facts = (
    <Section title="Craft facts">
      <FieldNote hint="Shoppers see, and filter by, only those that you fill in." />
      <FactsFields value={form.draft.facts} onChange={(next) => form.set({ facts: next })} />
    </Section>
  );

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
            {isWide && facts}
          </>
        }
        aside={
          <>
            <StatusSection form={form} timeZone={timeZone} />
            <Section title="Collections">
              <CollectionPicker
                value={form.draft.collectionIds}
                error={form.errors.collectionIds}
                onChange={(collectionIds) => form.set({ collectionIds })}
              />
            </Section>
            <Section title="Tags">
              <TagsFields
                value={form.draft.tags}
                error={form.errors.tags}
                onChange={(tags) => form.set({ tags })}
              />
            </Section>
            {!isWide && facts}
            <SellingSection form={form} />
            {!isWide && product && <DuplicateButton id={product.id} />}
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
      {isWide && product && <DuplicateButton id={product.id} />}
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

/** @param {{ id: string }} props */
function DuplicateButton({ id }) {
  const navigation = usePageNavigation();
  const duplicate = () => navigation.navigate('ProductEditor', { id: 'new', copy: id });
  return <Button kind="quiet" icon="copy-outline" label="Duplicate" onPress={duplicate} />;
}
