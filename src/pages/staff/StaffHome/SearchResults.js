import { useTranslation } from 'react-i18next';
import { BuildingRow } from '../../../components/BuildingRow';
import { LotRow } from '../../../components/LotRow';
import { NoResults } from '../../../components/NoResults';
import { Note } from '../../../components/Note';
import { PendingState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { useSearchDeskQuery } from '../../../redux/desk';

/** @param {{ text: string }} props */
export function SearchResults({ text }) {
  const { t } = useTranslation();
  const query = useSearchDeskQuery(text);
  // `data` keeps the last results on screen while the next are fetched.
  if (!query.data || query.error) return <PendingState query={query} />;
  const { buildings, lots, hasMore } = query.data;
  if (buildings.length + lots.length === 0) {
    return <NoResults message={t('desk.search.examples')} />;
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
        <Section title={t('desk.terms.lots')}>
          {lots.map((lot) => (
            <LotRow key={lot.id} lot={lot} detail={lot.buildingName} />
          ))}
        </Section>
      )}
      {hasMore && <Note text={t('desk.search.more')} />}
    </>
  );
}
