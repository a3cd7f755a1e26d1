import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { BuildingRow } from '#src/components/buildings/BuildingRow';
import { LotRow } from '#src/components/buildings/LotRow';
import { NoResults } from '#src/components/lists/NoResults';
import { lotsOf, nameOf, openOwner } from '#src/components/owners/ownerLabels';
import { PendingState } from '#src/components/page/QueryState';
import { useSearchFirmQuery } from '#src/redux/staffHome';

/** @param {{ text: string }} props */
export function SearchResults({ text }) {
  const { t } = useTranslation();
  const query = useSearchFirmQuery(text);
  // `data` keeps the last results on screen while the next are fetched.
  if (!query.data || query.error) return <PendingState query={query} />;
  const { owners, buildings, hasMore } = query.data;
  // An owner's row stands for their lots, unless the text may name one.
  const lots = query.data.lots.filter(
    (lot) => /\d/.test(text.replace(/\S*@\S*/, '')) || !owners.some(({ id }) => id === lot.ownerAccountId),
  );
  if (owners.length + buildings.length + lots.length === 0) {
    return <NoResults message={t('owners.searchExamples')} />;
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
      {owners.length > 0 && (
        <Section title={t('menu.StaffOwners')}>
          {owners.map((owner) => (
            <Row
              key={owner.id}
              icon={UserRound}
              title={nameOf(owner)}
              detail={[owner.buildingName, lotsOf(owner), owner.code].filter(Boolean).join(' · ')}
              onPress={() => openOwner(owner.id)}
            />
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
