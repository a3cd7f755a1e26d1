import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { formatDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/**
 * Where a batch comes from, and what replaced it.
 * @param {{ batch: import('#domain/schemas/money/callBatches').CallBatch }} props
 */
export function BatchLinks({ batch: { budgetId, replacesId, replacedById, cancelledAt } }) {
  const { t } = useTranslation();
  const link = (/** @type {string} */ name, /** @type {() => void} */ open) => (
    <Button isCompact variant="secondary" label={t(`callBatches.links.${name}`)} onPress={open} />
  );
  return (
    <>
      {!!cancelledAt && (
        <Banner
          message={t(replacedById ? 'callBatches.correctedOn' : 'callBatches.cancelledOn', {
            date: formatDate(cancelledAt),
          })}
        >
          {!!replacedById && link('correction', () => openPage('StaffCallBatch', { batchId: replacedById }))}
        </Banner>
      )}
      {!!(budgetId || replacesId) && (
        <Group isInline gap="s">
          {!!budgetId && link('budget', () => openPage('StaffBudget', { budgetId }))}
          {!!replacesId && link('replaced', () => openPage('StaffCallBatch', { batchId: replacesId }))}
        </Group>
      )}
    </>
  );
}
