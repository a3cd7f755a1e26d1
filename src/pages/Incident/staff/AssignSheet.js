import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '#src/components/basics/Fact';
import { useSeen } from '#src/components/form/useSeen';
import { Choice } from '#src/components/inputs/Choice';
import { ShowMore } from '#src/components/incidents/ShowMore';
import { itemsOf } from '#src/components/lists/PagedList';
import { QueryState } from '#src/components/page/QueryState';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useAssignIncidentMutation } from '#src/redux/incidents/staffIncidents';
import { useGetStaffMembersInfiniteQuery } from '#src/redux/users/invitations';

const EVERYONE = 'everyone';

/** @param {import('./StaffTools').SheetProps} props */
export function AssignSheet({ incident, onClose }) {
  const { t } = useTranslation();
  const team = useGetStaffMembersInfiniteQuery();
  const [assign] = useAssignIncidentMutation();
  const asSeen = useSeen({ assigneeId: incident.assigneeId });
  const [chosen, setChosen] = useState(incident.assigneeId ?? EVERYONE);
  const assigneeId = chosen === EVERYONE ? null : chosen;
  const everyone = t('incidents.assign.everyone');

  return (
    <ConfirmSheet
      isOpen
      title={t('incidents.assign.title')}
      message={t('incidents.assign.message')}
      confirmLabel={t('incidents.move.confirm')}
      onConfirm={() => asSeen((seen) => assign({ incidentId: incident.id, assigneeId, seen }).unwrap())}
      onClose={onClose}
    >
      <Fact label={t('incidents.assign.current')} value={incident.assigneeName ?? everyone} />
      <QueryState query={team}>
        {(members) => (
          <Choice
            label={t('incidents.assign.label')}
            options={[
              { value: EVERYONE, label: everyone, detail: t('incidents.assign.everyoneDetail') },
              ...itemsOf(members).map(({ id, displayName, email }) => ({
                value: id,
                label: displayName,
                detail: email,
              })),
            ]}
            value={chosen}
            onChange={setChosen}
          />
        )}
      </QueryState>
      <ShowMore query={team} />
    </ConfirmSheet>
  );
}
