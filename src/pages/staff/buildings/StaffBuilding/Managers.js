import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '#src/components/basics/Row';
import { showToast } from '#src/components/basics/Toast';
import { useTeam } from '#src/components/desk/useTeam';
import { Toggle } from '#src/components/inputs/Toggle';
import { itemsOf } from '#src/components/lists/PagedList';
import { useTicks } from '#src/components/lists/useTicks';
import { QueryState } from '#src/components/page/QueryState';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useChangeManagersMutation, useGetManagedBuildingsInfiniteQuery } from '#src/redux/buildings/managers';

/** @param {{ building: import('#domain/schemas/building/managers').ManagedBuilding, onClose: () => void }} props */
function ManagersSheet({ building, onClose }) {
  const { t } = useTranslation();
  const { query, members } = useTeam();
  const [change] = useChangeManagersMutation();
  const before = building.managers.map(({ id }) => id);
  const { ticked, tickBoxOf } = useTicks(members, ({ id }) => before.includes(id));
  const idsOf = (/** @type {{ id: string }[]} */ people) => people.map(({ id }) => id);

  async function save() {
    const addIds = idsOf(ticked).filter((id) => !before.includes(id));
    const removeIds = idsOf(members.filter((member) => !ticked.includes(member))).filter((id) => before.includes(id));
    await change({ buildingIds: [building.id], addIds, removeIds }).unwrap();
    showToast(t('common.saved'));
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('desk.managers.title')}
      message={t('desk.managers.message', { name: building.managerName })}
      confirmLabel={t('common.save')}
      onConfirm={save}
      onClose={onClose}
    >
      <QueryState query={query}>
        {() => (
          <View>
            {members.map((member) => (
              <Toggle key={member.id} label={member.displayName} {...tickBoxOf(member)} />
            ))}
          </View>
        )}
      </QueryState>
    </ConfirmSheet>
  );
}

/** @param {{ buildingId: string }} props */
export function Managers({ buildingId }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [building] = itemsOf(useGetManagedBuildingsInfiniteQuery({ buildingId }).currentData);
  if (!building) return null;
  const names = building.managers.map(({ displayName }) => displayName).join(', ');
  return (
    <>
      <Row
        icon={Users}
        title={names ? t('desk.managers.followedBy', { names }) : t('desk.managers.followedByAll')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ManagersSheet building={building} onClose={() => setIsOpen(false)} />}
    </>
  );
}
