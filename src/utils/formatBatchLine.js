import { formatShareKey } from './format';

/** @param {import('#domain/schemas/money/callBatches').BatchLine} line */
export function formatBatchLine({ label, key }) {
  const keyName = formatShareKey(key);
  return label && label !== keyName ? `${label} (${keyName})` : keyName;
}
