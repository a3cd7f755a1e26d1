import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '#domain/words';
import { Button } from '#src/components/basics/Button';
import { useTeam } from '#src/components/desk/useTeam';
import { Select } from '#src/components/inputs/Select';
import { Toggle } from '#src/components/inputs/Toggle';
import { FilterBar } from '#src/components/lists/FilterBar';
import { NoResults } from '#src/components/lists/NoResults';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { SearchInput } from '#src/components/lists/SearchInput';
import { useEveryPage } from '#src/components/lists/useEveryPage';
import { useTicks } from '#src/components/lists/useTicks';
import { Screen } from '#src/components/page/Screen';
import { useGetManagedBuildingsInfiniteQuery } from '#src/redux/buildings/managers';
import { HandOverSheet } from './HandOverSheet';

/** @import { ManagedBuilding } from '#domain/schemas/building/managers' */

const ALL = 'all';
const NONE = 'none';

/** @param {ManagedBuilding} building @param {string} of */
const isOf = ({ managers }, of) =>
  of === ALL || (of === NONE ? managers.length === 0 : managers.some(({ id }) => id === of));

/**
 * Shares the buildings out. The search also reads the name that owners see, which is all that a firm has at first.
 * @param {import('#src/utils/navigation').PageProps<'StaffPortfolios'>} props
 */
export default function StaffPortfoliosPage({ route, navigation }) {
  const { t } = useTranslation();
  const { of = ALL } = route.params;
  const [text, setText] = useState('');
  const [handed, setHanded] = useState(/** @type {ManagedBuilding[] | null} */ (null));
  const { options } = useTeam();
  const query = useGetManagedBuildingsInfiniteQuery({ limit: 200 });
  useEveryPage(query);
  const shown = itemsOf(query.currentData).filter(
    (building) => isOf(building, of) && foldText(`${building.name} ${building.managerName}`).includes(foldText(text)),
  );
  const { ticked, tickBoxOf, tickOnly } = useTicks(shown, () => false);

  /** @param {ManagedBuilding} building */
  function detailOf({ managers, managerName }) {
    const names = managers.map(({ displayName }) => displayName).join(', ');
    const team = names ? t('desk.managers.followedBy', { names }) : t('desk.managers.followedByAll');
    return managers.some(({ displayName }) => displayName === managerName)
      ? team
      : `${team} · ${t('desk.portfolios.ownersSee', { name: managerName })}`;
  }

  return (
    <Screen
      title={t('menu.StaffPortfolios')}
      subtitle={t('desk.portfolios.subtitle')}
      scrolls={false}
      isFullWidth
      action={
        <Button
          label={
            ticked.length > 0 ? t('desk.portfolios.give', { count: ticked.length }) : t('desk.portfolios.giveNone')
          }
          disabled={ticked.length === 0}
          onPress={() => setHanded(ticked)}
        />
      }
    >
      <PagedList
        query={query}
        items={shown}
        header={
          <>
            <FilterBar>
              <Select
                isLabelHidden
                label={t('desk.managers.title')}
                options={[
                  { value: ALL, label: t('staff.terms.allBuildings') },
                  { value: NONE, label: t('desk.portfolios.unmanaged') },
                  ...options,
                ]}
                value={of}
                onChange={(chosen) => navigation.setParams({ of: chosen === ALL ? undefined : chosen })}
              />
              <SearchInput label={t('desk.portfolios.search')} onSearch={setText} />
            </FilterBar>
            {shown.length > 1 && (
              <Toggle
                role="checkbox"
                label={t('desk.portfolios.tickAll', { count: shown.length })}
                disabled={query.hasNextPage}
                value={ticked.length === shown.length}
                onChange={(isOn) => tickOnly(isOn ? shown : [])}
              />
            )}
          </>
        }
        renderItem={(building) => <Toggle label={building.name} detail={detailOf(building)} {...tickBoxOf(building)} />}
        empty={<NoResults />}
      />
      {handed && (
        <HandOverSheet
          buildings={handed}
          fromId={of === ALL || of === NONE ? undefined : of}
          onDone={() => {
            tickOnly([]);
            setHanded(null);
          }}
          onClose={() => setHanded(null)}
        />
      )}
    </Screen>
  );
}
