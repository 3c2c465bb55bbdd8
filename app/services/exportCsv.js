import { api } from './api';
import { saveCsv } from './saveFile';

const BYTE_ORDER_MARK = '\uFEFF';

/** Fetches a CSV, and hands it to the person as a file of this name. */
export async function exportCsv(name, path, params) {
  // Reading the answer as text may drop the mark that Excel needs.
  const csv = (await api.get(path, params)).replace(BYTE_ORDER_MARK, '');
  await saveCsv(name, BYTE_ORDER_MARK + csv);
}
