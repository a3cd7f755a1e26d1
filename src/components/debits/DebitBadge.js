import { useTranslation } from 'react-i18next';
import { StatusBadge } from '#src/components/basics/StatusBadge';

/** @import { Debit } from '#domain/schemas/money/debits' */

/** @type {Record<Debit['status'], import('#src/components/theme').Tone>} */
const TONES = { announced: 'info', running: 'waiting', collected: 'success', rejected: 'danger', dropped: 'neutral' };

/** @param {{ debit: Debit }} props */
export function DebitBadge({ debit: { status } }) {
  return <StatusBadge label={useTranslation().t(`debits.statuses.${status}`)} tone={TONES[status]} />;
}
