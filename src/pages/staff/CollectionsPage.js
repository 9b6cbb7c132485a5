/** @import { StaffCollection } from '../../../server/rules/shapes/catalog.js' */
import { Fragment, useRef, useState } from 'react';
import { counted } from '../../../server/rules/wording.js';
import { Button, IconButton } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row, Stitch } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  useRemoveCollectionMutation,
  useReorderCollectionsMutation,
  useStaffCollectionsQuery,
} from '../../state/staffCatalog';
import { useAttempt } from '../../state/toast';
import { CollectionForm } from './catalog/CollectionForm';
import { moved } from './catalog/moved';
import { useListAction } from './useListAction';

/** @param {import('../navigation').PageProps} props */
export function CollectionsPage({ navigation }) {
  const query = useStaffCollectionsQuery();
  const [reorder, reordering] = useReorderCollectionsMutation();
  const [removeCollection] = useRemoveCollectionMutation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [edited, setEdited] = useState(/** @type {StaffCollection | undefined} */ (undefined));
  const [isOpen, setIsOpen] = useState(false);
  const afterClosing = useRef(/** @type {(() => unknown) | undefined} */ (undefined));

  function open(/** @type {StaffCollection | undefined} */ collection) {
    setEdited(collection);
    setIsOpen(true);
  }

  const addButton = useListAction({
    label: 'Add collection',
    icon: 'add',
    onPress: () => open(undefined),
  });

  /** @param {() => unknown} [next] */
  function close(next) {
    afterClosing.current = next;
    setIsOpen(false);
  }

  async function remove(/** @type {StaffCollection} */ { id, title }) {
    const question = {
      title: `Delete ${title}?`,
      text: 'Its products stay in the store.',
      yes: 'Delete',
      isDangerous: true,
    };
    if (await confirm(question)) attempt(removeCollection(id), `Deleted ${title}`);
  }

  const items = query.data?.items ?? [];
  const editedAt = items.findIndex(({ id }) => id === edited?.id);
  /** @type {(from: number, by: number) => void} */
  const move = (from, by) => attempt(reorder(moved(items, from, by).map(({ id }) => id)));

  function renderList() {
    if (items.length === 0) {
      return (
        <EmptyState
          icon="albums-outline"
          title="No collections yet"
          text="Group your products, such as Glitter or Molds. Each collection gets a tile on Home."
        />
      );
    }
    const isBusy = reordering.isLoading || query.isFetching;
    return (
      <Column gap="none">
        <Text variant="small" color="muted">
          Home shows them in this order.
        </Text>
        {items.map((collection, at) => (
          <Fragment key={collection.id}>
            {at > 0 && <Stitch />}
            <Row gap="none">
              <Touchable role="link" onPress={() => open(collection)} style={{ flex: 1 }}>
                <ListRow
                  title={collection.title}
                  detail={counted(collection.productCount, 'product')}
                  before={<Photo url={collection.imageUrl} width={52} />}
                />
              </Touchable>
              <IconButton
                icon="arrow-up"
                label={`Move ${collection.title} up`}
                disabled={isBusy || at === 0}
                onPress={() => move(at, -1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move ${collection.title} down`}
                disabled={isBusy || at === items.length - 1}
                onPress={() => move(at, 1)}
              />
            </Row>
          </Fragment>
        ))}
      </Column>
    );
  }

  return (
    <Page width="wide" onRefresh={query.refetch} footer={addButton}>
      <Loadable query={query}>{renderList}</Loadable>
      <Sheet
        title={edited ? 'Edit collection' : 'New collection'}
        isOpen={isOpen}
        onClose={() => close()}
        onClosed={() => afterClosing.current?.()}
      >
        <CollectionForm key={edited?.id} collection={edited} onSaved={() => close()} />
        {edited && (
          <Row justify="space-between" wrap>
            <Button
              kind="quiet"
              label="See its products"
              onPress={() =>
                close(() => navigation.navigate('ProductList', { collectionId: edited.id }))
              }
            />
            {editedAt > 0 && (
              <Button
                kind="quiet"
                label="Move to the top"
                onPress={() => close(() => move(editedAt, -editedAt))}
              />
            )}
            <Button
              kind="danger"
              small
              label="Delete collection"
              onPress={() => close(() => remove(edited))}
            />
          </Row>
        )}
      </Sheet>
    </Page>
  );
}
