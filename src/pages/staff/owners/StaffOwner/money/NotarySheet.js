import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notaryStatementRules } from '#domain/accounting/entries';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { Text } from '#src/components/basics/Text';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { DateInput } from '#src/components/inputs/DateInput';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Sheet } from '#src/components/sheets/Sheet';
import { ownerPath } from '#src/redux/buildings/owners';
import { describeFieldError } from '#src/utils/errors';

/** @param {{ owner: import('#domain/schemas/owners/owners').OwnerAccount, onClose: () => void }} props */
export function NotarySheet({ owner, onClose }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(/** @type {string | null} */ (parisDateOf(new Date())));
  const error = checkFields({ date }, notaryStatementRules)?.date;
  return (
    <Sheet isOpen title={t('till.notary.title')} onClose={onClose}>
      <Text>{t('till.notary.intro')}</Text>
      <DateInput
        label={t('till.notary.date')}
        value={date}
        error={error && describeFieldError(error)}
        onChange={setDate}
      />
      <OfflineNotice />
      <DownloadButton
        variant="primary"
        label={t('statement.download')}
        path={`${ownerPath(owner.id)}/notary-statement?date=${date}`}
        fileName={`${t('till.notary.file', { reference: owner.reference, date })}.pdf`}
        {...(error && { disabled: true })}
      />
    </Sheet>
  );
}
