/** @import { StaffProduct } from '../../../../server/rules/shapes/catalog.js' */
/** @import { NewProduct } from '../../../../server/rules/shapes/catalogEdits.js' */
/** @import { ProductDraft } from './productDraft' */
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { messageOf } from '../../../state/http';
import { useAddProductMutation, useChangeProductMutation } from '../../../state/staffCatalog';
import { toastShown } from '../../../state/toast';
import { usePageNavigation } from '../../navigation';
import { toCopyDraft, toProductDraft } from './productDraft';
import { editOf, faultsOf } from './productEdit';

/** @typedef {Partial<ProductDraft> | ((draft: ProductDraft) => Partial<ProductDraft>)} Change */

/**
 * The editor's draft and its saving. Unlike a plain form, it follows the saved product until
 * something is typed, and then remembers what it started from, to tell whose change is whose.
 * @param {StaffProduct | undefined} product As last loaded.
 * @param {string} timeZone
 * @param {StaffProduct} [original] What a new product is copied from.
 */
export function useProductForm(product, timeZone, original) {
  const navigation = usePageNavigation();
  const dispatch = useDispatch();
  const [addProduct] = useAddProductMutation();
  const [changeProduct] = useChangeProductMutation();

  function startFrom(/** @type {StaffProduct | undefined} */ saved) {
    const draft = original ? toCopyDraft(original, timeZone) : toProductDraft(saved, timeZone);
    return { saved, opened: draft, draft, showsFaults: false };
  }
  const [{ saved, opened, draft, showsFaults }, setState] = useState(() => startFrom(product));
  const [refusal, setRefusal] = useState(
    /** @type {Partial<import('../../../state/http').ApiError>} */ ({}),
  );
  const [isBusy, setIsBusy] = useState(false);
  // State changes too late to stop the second tap of a double tap.
  const isSaving = useRef(false);

  const isChanged = draft !== opened && JSON.stringify(draft) !== JSON.stringify(opened);
  const [loaded, setLoaded] = useState(product);
  if (product !== loaded) {
    setLoaded(product);
    if (!isChanged) setState(startFrom(product));
  }

  /** @param {Change} change */
  function set(change) {
    setRefusal({});
    setState((state) => ({
      ...state,
      draft: { ...state.draft, ...(typeof change === 'function' ? change(state.draft) : change) },
    }));
  }

  /** @param {'skip' | 'overwrite'} [onClash] */
  async function save(onClash) {
    const edit = editOf(draft, opened, saved);
    setState((state) => ({ ...state, showsFaults: true }));
    if (faultsOf(draft, edit, timeZone).first || isSaving.current) return;
    const body = { ...edit.fields, variants: edit.variants.filter((variant) => variant !== null) };
    isSaving.current = true;
    setIsBusy(true);
    const { data, error } = await (saved
      ? changeProduct({ ...body, id: saved.id, onClash })
      : addProduct(/** @type {NewProduct} */ (body)));
    setRefusal(error ? { ...error, message: messageOf(error) } : {});
    if (data) {
      dispatch(toastShown({ text: 'Product saved' }));
      if (saved) setState(startFrom(data));
      else navigation.replace('ProductEditor', { id: data.id });
    }
    isSaving.current = false;
    setIsBusy(false);
  }

  const faults = showsFaults ? faultsOf(draft, editOf(draft, opened, saved), timeZone) : null;
  /** @type {import('./productEdit').Faults} */
  const errors = { ...refusal.fields, ...faults?.product };
  return {
    draft,
    set,
    save,
    isBusy,
    hasUnsavedChanges: isChanged && !isBusy,
    errors,
    variantErrors: (/** @type {string} */ key) => faults?.byVariant.get(key),
    problem: faults?.first ?? refusal.message,
    hasClash: refusal.code === 'edited_elsewhere',
    /** Props for a `Field`. @param {'title' | 'description' | 'handle' | 'maxPerShopper' | 'dropDay' | 'dropClock'} name */
    field: (name) => ({
      value: draft[name],
      onChangeText: (/** @type {string} */ text) => set({ [name]: text }),
      error: errors[name],
    }),
  };
}

/** @typedef {ReturnType<typeof useProductForm>} ProductForm */
