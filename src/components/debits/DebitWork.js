import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { useGetDebitWorkQuery } from '#src/redux/money/debits';
import { openPage } from '#src/utils/navigation';

/** The buildings that have a file to prepare or a run to confirm, if any. */
export function DebitWork() {
  const { t } = useTranslation();
  const buildings = useGetDebitWorkQuery().data?.items;
  if (!buildings?.length) return null;
  return (
    <Section title={t('debits.work.title')}>
      {buildings.map((work) => (
        <Row
          key={work.buildingId}
          title={work.buildingName}
          detail={
            /** @type {const} */ (['toPrepare', 'toConfirm'])
              .filter((name) => work[name] > 0)
              .map((name) => t(`debits.work.${name}`, { count: work[name] }))
              .join(' · ')
          }
          onPress={() => openPage('StaffDebits', { buildingId: work.buildingId })}
        />
      ))}
    </Section>
  );
}
