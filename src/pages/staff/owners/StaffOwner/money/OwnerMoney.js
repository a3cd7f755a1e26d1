import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { OwnerPlate } from '#src/components/owners/OwnerPlate';
import { Statement } from '#src/components/statement/Statement';
import { StatementPdfButton } from '#src/components/statement/StatementPdfButton';
import { ReceiptSheet } from '#src/components/till/ReceiptSheet';
import { ReverseRefundSheet } from '#src/components/till/ReverseRefundSheet';
import { StaffCallSheet } from '#src/components/till/StaffCallSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { NotarySheet } from './NotarySheet';

/** @import { Entry } from '#domain/schemas/money/entries' */
/** @typedef {{ owner: import('#domain/schemas/owners/owners').OwnerAccount }} OwnerProps */

const ENTRIES_SHOWN = 6;

/** Where the account stands, and what staff enter on it. @param {OwnerProps} props */
export function OwnerBalance({ owner }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(/** @type {'receipt' | import('./CorrectionSheet').CorrectionKind | null} */ (null));
  const kinds = /** @type {const} */ (['creditNote', 'fee', 'refund']).filter(
    (kind) => kind !== 'refund' || owner.creditCents > 0,
  );
  const sheet = { ownerAccountId: owner.id, onClose: () => setOpen(null) };
  return (
    <Group>
      <OwnerPlate owner={owner}>
        <Button label={t('till.record.open')} onPress={() => setOpen('receipt')} />
      </OwnerPlate>
      <Group isInline gap="s">
        {kinds.map((kind) => (
          <Button
            key={kind}
            isCompact
            variant="secondary"
            label={t(`till.${kind}.title`)}
            onPress={() => setOpen(kind)}
          />
        ))}
      </Group>
      {open && (open === 'receipt' ? <ReceiptSheet {...sheet} /> : <CorrectionSheet kind={open} {...sheet} />)}
    </Group>
  );
}

/** Each entry opens where it can be taken back. @param {OwnerProps} props */
export function OwnerStatement({ owner }) {
  const { t } = useTranslation();
  const [entry, setEntry] = useState(/** @type {Entry | null} */ (null));
  const [isForNotary, setIsForNotary] = useState(false);
  const close = () => setEntry(null);
  /** @param {Entry} one */
  const actionOn = (one) => (one.callId || one.isStandingRefund ? () => setEntry(one) : undefined);
  return (
    <Group>
      <SectionTitle title={t('till.statement')} />
      <Group isInline gap="s">
        <StatementPdfButton ownerAccountId={owner.id} isCompact variant="secondary" />
        <Button isCompact variant="secondary" label={t('till.notary.title')} onPress={() => setIsForNotary(true)} />
      </Group>
      <Statement ownerAccountId={owner.id} pageSize={ENTRIES_SHOWN} actionOn={actionOn} />
      {entry &&
        (entry.callId ? (
          <StaffCallSheet callId={entry.callId} onClose={close} />
        ) : (
          <ReverseRefundSheet refund={entry} onClose={close} />
        ))}
      {isForNotary && <NotarySheet owner={owner} onClose={() => setIsForNotary(false)} />}
    </Group>
  );
}
