import i18next from 'i18next';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { SectionTitle } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { space } from '#src/components/theme';
import { useEndMandateMutation } from '#src/redux/money/debits';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { DebitBadge } from './DebitBadge';

/** @import { AccountDebits, Debit, Mandate } from '#domain/schemas/money/debits' */

/** @param {Mandate} mandate */
const fileOf = ({ id, reference }) => ({
  path: `/mandates/${id}/file`,
  fileName: `${i18next.t('debits.file', { reference: reference.replace(/[^\w-]/g, '-') })}.pdf`,
});

/** @param {{ mandate: Mandate, debits: Debit[], isCompact?: boolean }} props */
function StopButton({ mandate, debits, isCompact }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [endMandate] = useEndMandateMutation();
  return (
    <>
      <Button
        isCompact={isCompact}
        variant="quietDanger"
        label={t('debits.stop.open')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        title={t('debits.stop.title')}
        message={t('debits.stop.message')}
        confirmLabel={t('debits.stop.open')}
        cancelLabel={t('debits.stop.keep')}
        onConfirm={async () => {
          await endMandate(mandate.id).unwrap();
          showToast(t('debits.stop.done'));
        }}
        onClose={() => setIsOpen(false)}
      >
        <Fact label={t('debits.account')} value={`${mandate.maskedIban} · ${mandate.debtorName}`} />
        {debits
          .filter(({ status }) => status === 'running')
          .map(({ id, amountCents, date }) => (
            <Banner
              key={id}
              tone="waiting"
              message={t('debits.stop.running', { amount: formatMoney(amountCents), date: formatDate(date) })}
            />
          ))}
      </ConfirmSheet>
    </>
  );
}

/** @param {{ mandate: Mandate }} props */
function FormerRow({ mandate }) {
  const { t } = useTranslation();
  const { openFile } = useOpenFile();
  const { reference, endedAt, ending, isErased } = mandate;
  return (
    <Row
      title={t('debits.former', { reference })}
      detail={t('debits.ended', { date: endedAt && formatDate(endedAt), ending: t(`debits.endings.${ending}`) })}
      trailingIcon={Download}
      onPress={isErased ? undefined : () => openFile(fileOf(mandate))}
    />
  );
}

/**
 * An account's mandate and what can be done with it, then its debits and former mandates.
 * @param {{ account: AccountDebits, isStaff?: boolean }} props
 */
export function AccountMandate({ account, isStaff }) {
  const { t } = useTranslation();
  const { ownerAccountId, mandate, creditor, canSign, debits, formerMandates } = account;
  const openForm = () => openPage('MandateForm', { ownerAccountId });
  return (
    <Group>
      {mandate ? (
        <View>
          <Fact label={t('debits.account')} value={mandate.maskedIban} />
          <Fact label={t('debits.holder')} value={mandate.debtorName} />
          {!isStaff && creditor && <Fact label={t('debits.creditor')} value={creditor.name} />}
          <Fact label={t('debits.reference')} value={mandate.reference} />
          <Fact label={t('debits.signedOn')} value={formatDate(mandate.signedOn)} />
        </View>
      ) : isStaff || !canSign ? (
        <Note text={t(creditor || !isStaff ? 'debits.none' : 'debits.noCreditor')} />
      ) : (
        <Text style={{ paddingTop: space.m }}>{t('debits.pitch')}</Text>
      )}
      <Group gap="s" isInline={isStaff}>
        {mandate && <DownloadButton isCompact={isStaff} label={t('debits.download')} {...fileOf(mandate)} />}
        {canSign && (
          <Button
            isCompact={isStaff}
            variant={mandate || isStaff ? 'secondary' : 'primary'}
            label={mandate ? t('debits.change') : t('debits.setUp', { context: isStaff ? 'staff' : undefined })}
            onPress={openForm}
          />
        )}
        {mandate && <StopButton mandate={mandate} debits={debits} isCompact={isStaff} />}
      </Group>
      <View>
        {!isStaff && debits.length > 0 && <SectionTitle title={t('debits.yours')} />}
        {debits.map((debit) => (
          <Row
            key={debit.id}
            title={formatDate(debit.date)}
            detail={debit.reason && t('debits.rejected', { reason: t(`debits.reasons.${debit.reason}`) })}
            value={formatMoney(debit.amountCents)}
            badge={<DebitBadge debit={debit} />}
            onPress={
              isStaff && debit.runId ? () => openPage('StaffDebitRun', { runId: String(debit.runId) }) : undefined
            }
          />
        ))}
        {formerMandates.map((former) => (
          <FormerRow key={former.id} mandate={former} />
        ))}
      </View>
    </Group>
  );
}
