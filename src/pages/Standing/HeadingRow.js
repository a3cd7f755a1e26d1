import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EXEMPTABLE_HEADINGS, exemptionRules, MAX_EXEMPTION_LENGTH } from '#domain/filing/headings';
import { checkFields } from '#domain/validation';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { showErrorToast } from '#src/components/basics/Toast';
import { describeExpiry, headingName, isExpiryNear } from '#src/components/filing/words';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { Sheet } from '#src/components/sheets/Sheet';
import { useSetExemptionMutation } from '#src/redux/documents/filing';
import { useIsOnline } from '#src/redux/offline/connection';
import { openPage } from '#src/utils/navigation';

/** @typedef {{ line: import('#domain/schemas/filing').Standing['headings'][number], buildingId: string }} LineProps */

const TONES = /** @type {const} */ ({
  filled: 'success',
  automatic: 'success',
  exempt: 'neutral',
  expiring: 'waiting',
  expired: 'danger',
  missing: 'danger',
});

/** @param {LineProps} props */
function ExemptionButton({ line: { heading, status }, buildingId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const [setExemption, { isLoading }] = useSetExemptionMutation();
  const save = (/** @type {string | null} */ reason) => setExemption({ buildingId, heading, reason }).unwrap();
  const label = t(status === 'exempt' ? 'filing.exemption.end' : 'filing.exemption.start');
  return (
    <View>
      <Button
        isCompact
        variant="quiet"
        label={label}
        spokenLabel={`${label}, ${headingName(heading)}`}
        isBusy={isLoading}
        disabled={!isOnline}
        onPress={() => (status === 'exempt' ? save(null).catch(showErrorToast) : setIsOpen(true))}
      />
      <Sheet isOpen={isOpen} title={headingName(heading)} onClose={() => setIsOpen(false)}>
        <Form
          submitLabel={t('filing.exemption.confirm')}
          validate={(/** @type {{ reason: string }} */ values) => checkFields(values, exemptionRules)}
          onSubmit={({ reason }) => save(reason).then(() => setIsOpen(false))}
        >
          <TextField
            name="reason"
            label={t('filing.exemption.reason')}
            hint={t('filing.exemption.hint')}
            limit={MAX_EXEMPTION_LENGTH}
          />
        </Form>
      </Sheet>
    </View>
  );
}

/** @param {LineProps & { isStaff: boolean }} props */
export function HeadingRow({ line, buildingId, isStaff }) {
  const { t } = useTranslation();
  const { heading, audience, status, expiresOn, reason, missingParts } = line;
  const shown = status === 'filled' && isExpiryNear(expiresOn) ? 'expiring' : status;
  const lacks =
    missingParts.length > 0 && t('filing.standing.lacks', { parts: missingParts.map(headingName).join(', ') });
  const hasPapers = status === 'filled' || status === 'expired';

  function open() {
    if (heading === 'ownerList') return openPage('OwnerList', { buildingId });
    const filters = heading === 'firmPapers' ? { buildingId, audience } : { buildingId, heading };
    return isStaff ? openPage('StaffDocuments', filters) : openPage('DocumentList', filters);
  }

  return (
    <Row
      title={headingName(heading)}
      detail={[reason, lacks, expiresOn && describeExpiry(expiresOn)].filter(Boolean).join('\n')}
      badge={<StatusBadge label={t(`filing.standing.statuses.${shown}`)} tone={TONES[shown]} />}
      onPress={hasPapers || heading === 'ownerList' ? open : undefined}
      actions={
        isStaff &&
        status !== 'filled' &&
        EXEMPTABLE_HEADINGS.includes(heading) && <ExemptionButton line={line} buildingId={buildingId} />
      }
    />
  );
}
