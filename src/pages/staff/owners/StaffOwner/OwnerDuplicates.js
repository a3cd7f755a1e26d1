import { useTranslation } from 'react-i18next';
import { Section } from '#src/components/basics/Section';
import { DuplicateRow, keyOfDuplicates } from '#src/components/owners/DuplicateRow';
import { useGetDuplicatesQuery } from '#src/redux/buildings/ownership';

/** @param {{ owner: { id: string, buildingId: string } }} props */
export function OwnerDuplicates({ owner: { id, buildingId } }) {
  const { t } = useTranslation();
  const suggestions = useGetDuplicatesQuery({ buildingId, ownerAccountId: id }).currentData?.items ?? [];
  if (suggestions.length === 0) return null;
  return (
    <Section title={t('ownership.duplicates.title')}>
      {suggestions.map((suggestion) => (
        <DuplicateRow key={keyOfDuplicates(suggestion)} buildingId={buildingId} suggestion={suggestion} />
      ))}
    </Section>
  );
}
