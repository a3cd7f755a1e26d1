import { useTranslation } from 'react-i18next';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { BuildingRow } from '#src/components/buildings/BuildingRow';
import { LotRow } from '#src/components/buildings/LotRow';
import { NoResults } from '#src/components/lists/NoResults';
import { PendingState } from '#src/components/page/QueryState';
import { useSearchFirmQuery } from '#src/redux/staffHome';

/** @param {{ text: string }} props */
export function SearchResults({ text }) {
  const { t } = useTranslation();
  const query = useSearchFirmQuery(text);
  // `data` keeps the last results on screen while the next are fetched.
  if (!query.data || query.error) return <PendingState query={query} />;
  const { buildings, lots, hasMore } = query.data;
  if (buildings.length + lots.length === 0) {
    return <NoResults message={t('staff.search.examples')} />;
  }
  return (
    <>
      {buildings.length > 0 && (
        <Section title={t('menu.StaffBuildings')}>
          {buildings.map((building) => (
            <BuildingRow key={building.id} building={building} />
          ))}
        </Section>
      )}
      {lots.length > 0 && (
        <Section title={t('staff.terms.lots')}>
          {lots.map((lot) => (
            <LotRow key={lot.id} lot={lot} detail={lot.buildingName} />
          ))}
        </Section>
      )}
      {hasMore && <Note text={t('staff.search.more')} />}
    </>
  );
}
