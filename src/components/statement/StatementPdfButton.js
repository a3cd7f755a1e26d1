import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { periodRules } from '#domain/accounting/payments';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { Button } from '#src/components/basics/Button';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { DateInput } from '#src/components/inputs/DateInput';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Sheet } from '#src/components/sheets/Sheet';
import { ownerPath } from '#src/redux/buildings/owners';
import { describeFieldError } from '#src/utils/errors';

/** @returns {Record<'from' | 'to', string | null>} */
function sinceLastYear() {
  const today = parisDateOf(new Date());
  return { from: `${Number(today.slice(0, 4)) - 1}-01-01`, to: today };
}

/**
 * Asks for a period, then downloads its statement.
 * @param {{ ownerAccountId: string } & Pick<Parameters<typeof Button>[0], 'variant' | 'isCompact'>} props
 */
export function StatementPdfButton({ ownerAccountId, ...button }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [period, setPeriod] = useState(sinceLastYear);
  const errors = checkFields(period, periodRules);
  return (
    <>
      <Button icon={Download} label={t('statement.pdf')} onPress={() => setIsOpen(true)} {...button} />
      <Sheet isOpen={isOpen} title={t('statement.pdf')} onClose={() => setIsOpen(false)}>
        {
          /** @type {const} */ (['from', 'to']).map((name) => (
            <DateInput
              key={name}
              label={t(`statement.${name}`)}
              value={period[name]}
              error={errors?.[name] && describeFieldError(errors[name])}
              onChange={(date) => setPeriod((chosen) => ({ ...chosen, [name]: date }))}
            />
          ))
        }
        <OfflineNotice />
        <DownloadButton
          variant="primary"
          label={t('statement.download')}
          path={`${ownerPath(ownerAccountId)}/statement?from=${period.from}&to=${period.to}`}
          fileName={`${t('statement.file', period)}.pdf`}
          {...(errors && { disabled: true })}
        />
      </Sheet>
    </>
  );
}
