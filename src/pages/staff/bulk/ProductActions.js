/** @import { BulkEdit } from '../../../../server/rules/shapes/catalogEdits.js' */
import { Fragment, useState } from 'react';
import { useDispatch } from 'react-redux';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { BAR_BUTTON, SelectionBar } from '../../../components/SelectionBar';
import { Sheet } from '../../../components/Sheet';
import { useEditInBulkMutation } from '../../../state/staffCatalog';
import { toastShown, useAttempt } from '../../../state/toast';
import { CollectionsForm } from './CollectionsForm';
import { PricesForm } from './PricesForm';
import { TagsForm } from './TagsForm';

const STATUS_ACTIONS = /** @type {const} */ ([
  {
    status: 'active',
    label: 'Publish',
    done: 'Published',
    effect: 'Shoppers can see and buy them at once, scheduled drops included.',
  },
  {
    status: 'draft',
    label: 'Unpublish',
    done: 'Unpublished',
    effect: 'They become drafts, which only staff can see.',
  },
  {
    status: 'archived',
    label: 'Archive',
    done: 'Archived',
    effect: 'They leave the store, and stay in past orders and wishlists.',
  },
]);

const FORMS = { Collections: CollectionsForm, Tags: TagsForm, Prices: PricesForm };

/** @typedef {{ count: string, save: (edit: Omit<BulkEdit, 'ids'>) => Promise<unknown> }} BulkFormProps */

/** @param {{ ids: string[], onClear: () => void }} props */
export function ProductActions({ ids, onClear }) {
  const [editInBulk, { isLoading }] = useEditInBulkMutation();
  const [sheet, setSheet] = useState(/** @type {string | null} */ (null));
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const count = counted(ids.length, 'product');
  const close = () => setSheet(null);

  /** @param {(typeof STATUS_ACTIONS)[number]} action */
  async function changeStatus({ status, label, done, effect }) {
    if (!(await confirm({ title: `${label} ${count}?`, text: effect, yes: `${label} ${count}` })))
      return;
    if (await attempt(editInBulk({ ids, status }), `${done} ${count}`)) onClear();
  }

  /** The selection stays, since tags and prices often change together. @param {Omit<BulkEdit, 'ids'>} edit */
  async function save(edit) {
    await editInBulk({ ids, ...edit }).unwrap();
    dispatch(toastShown({ text: `Changed ${count}` }));
    close();
  }

  const button = { ...BAR_BUTTON, disabled: isLoading };
  return (
    <SelectionBar count={count} onClear={onClear}>
      {STATUS_ACTIONS.map((action) => (
        <Button
          key={action.status}
          {...button}
          label={action.label}
          onPress={() => changeStatus(action)}
        />
      ))}
      {Object.entries(FORMS).map(([name, Form]) => (
        <Fragment key={name}>
          <Button {...button} label={name} onPress={() => setSheet(name)} />
          <Sheet title={`Change ${name.toLowerCase()}`} isOpen={sheet === name} onClose={close}>
            <Form count={count} save={save} />
          </Sheet>
        </Fragment>
      ))}
    </SelectionBar>
  );
}
