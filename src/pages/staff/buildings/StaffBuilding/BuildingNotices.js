import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { CardAlertBanner } from '#src/components/buildings/CardAlertBanner';
import { TwinBanner } from '#src/components/buildings/TwinBanner';
import { useSetArchivedMutation } from '#src/redux/buildings/removals';
import { formatDate } from '#src/utils/format';

/** @param {{ building: import('#domain/schemas/buildings').BuildingDetail }} props */
export function BuildingNotices({ building: { id, archivedAt, twinId, iban, accountHolder, cardAlert } }) {
  const { t } = useTranslation();
  const [setArchived, { isLoading }] = useSetArchivedMutation();
  const restore = () =>
    setArchived({ id, isArchived: false })
      .unwrap()
      .then(() => showToast(t('removals.archive.restored')), showErrorToast);

  return (
    <>
      {!!archivedAt && (
        <Banner
          icon={Archive}
          title={t('removals.archive.since', { date: formatDate(archivedAt) })}
          message={t('removals.archive.state')}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('removals.archive.restore')}
            isBusy={isLoading}
            onPress={restore}
          />
        </Banner>
      )}
      {!!cardAlert && <CardAlertBanner kind={cardAlert} />}
      {!!twinId && !archivedAt && <TwinBanner twinId={twinId} />}
      {!iban && <Banner tone="waiting" message={t('staff.building.noIbanWarning')} />}
      {!!iban && !accountHolder && <Banner message={t('staff.building.noHolderWarning')} />}
    </>
  );
}
