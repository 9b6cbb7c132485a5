/** @import { Paperwork } from '../../../../server/rules/shapes/fulfilment.js' */
import moment from 'moment';
import { useDispatch } from 'react-redux';
import { counted } from '../../../../server/rules/wording.js';
import { saveFile } from '../../../platform/files';
import { printHtml } from '../../../platform/print';
import { useAddressFileMutation, usePackingSlipsMutation } from '../../../state/fulfilment';
import { toastShown, useAttempt } from '../../../state/toast';

/** Props for the buttons that print some orders' slips and save their addresses. @param {string[]} orderIds */
export function usePaperwork(orderIds) {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const [fetchSlips, slips] = usePackingSlipsMutation();
  const [fetchAddresses, addresses] = useAddressFileMutation();

  /** @type {(asked: { unwrap: () => Promise<Paperwork> }, handOver: (text: string) => Promise<void>) => Promise<void>} */
  async function produce(asked, handOver) {
    const { text, leftOut } = await asked.unwrap();
    await handOver(text);
    if (leftOut > 0) {
      const warning = `Left out ${counted(leftOut, 'order')} that should no longer be packed.`;
      dispatch(toastShown({ text: warning, isError: true }));
    }
  }

  const saveAddresses = (/** @type {string} */ csv) =>
    saveFile(`addresses-${moment().format('YYYY-MM-DD-HHmm')}.csv`, csv, 'text/csv');

  return {
    slips: {
      icon: 'print-outline',
      busy: slips.isLoading,
      onPress: () => attempt(produce(fetchSlips(orderIds), printHtml)),
    },
    addresses: {
      icon: 'download-outline',
      busy: addresses.isLoading,
      onPress: () => attempt(produce(fetchAddresses(orderIds), saveAddresses)),
    },
  };
}
