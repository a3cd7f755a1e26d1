import { formatShareKey } from '../../../utils/format';

/** @param {import('../../../../domain/schemas/callBatches').BatchLine} line */
export function nameOfLine({ label, key }) {
  const keyName = formatShareKey(key);
  return label && label !== keyName ? `${label} (${keyName})` : keyName;
}
