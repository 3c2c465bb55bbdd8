/** The count that was typed: null for nothing, and NaN, which schemas refuse, for no count. */
export function readCount(text) {
  const digits = text.normalize('NFKC').replace(/\s/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
