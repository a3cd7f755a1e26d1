import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { PENDING_STATUSES, updateRules } from '#domain/incidents';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { showToast } from '#src/components/basics/Toast';
import { SwitchField } from '#src/components/form/SwitchField';
import { IncidentRow } from '#src/components/incidents/IncidentRow';
import { IncidentUpdates } from '#src/components/incidents/IncidentUpdates';
import { ShowMore } from '#src/components/incidents/ShowMore';
import { itemsOf } from '#src/components/lists/PagedList';
import { PendingState, QueryState } from '#src/components/page/QueryState';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { useGetIncidentQueueInfiniteQuery, WHILE_IN_VIEW } from '#src/redux/incidents/incidents';
import { useGetSharedIncidentQuery } from '#src/redux/incidents/sharedIncidents';
import {
  useDetachIncidentMutation,
  useGetFollowersInfiniteQuery,
  usePostUpdateMutation,
} from '#src/redux/incidents/staffIncidents';
import { formatPlace } from '#src/utils/formatPlace';
import { UpdateActions } from './UpdateActions';
import { WritingForm } from './WritingForm';

/** @typedef {{ incident: import('#domain/schemas/incidents').Incident }} Props */

/** @param {Props} props */
function UpdateForm({ incident: { id: incidentId, status } }) {
  const { t } = useTranslation();
  const [post] = usePostUpdateMutation();
  return (
    <WritingForm
      rules={updateRules}
      label={t('incidents.update.label')}
      hint={t('incidents.update.hint')}
      submitLabel={t('incidents.update.send')}
      onSend={async (update) => {
        await post({ ...update, incidentId }).unwrap();
        showToast(t('incidents.update.sent'));
      }}
    >
      {PENDING_STATUSES.includes(status) && (
        <SwitchField
          name="resolves"
          role="checkbox"
          label={t('incidents.update.resolves')}
          detail={t('incidents.update.resolvesDetail')}
        />
      )}
    </WritingForm>
  );
}

/** @param {Props} props */
function Attached({ incident: { id: incidentId } }) {
  const { t } = useTranslation();
  const query = useGetIncidentQueueInfiniteQuery({ sharedIncidentId: incidentId }, WHILE_IN_VIEW);
  const [detach] = useDetachIncidentMutation();
  const attached = itemsOf(query.currentData);
  return (
    <Section title={t('incidents.sharing.attachedList')}>
      {!query.currentData && <PendingState query={query} />}
      {query.currentData && attached.length === 0 && <Note text={t('incidents.sharing.noneAttached')} />}
      {attached.map((other) => (
        <IncidentRow
          key={other.id}
          incident={other}
          actions={
            <RemoveButton
              icon={Unlink}
              label={t('incidents.sharing.detach', { place: formatPlace(other) })}
              title={t('incidents.sharing.detachTitle')}
              message={t('incidents.sharing.detachMessage')}
              confirmLabel={t('incidents.sharing.detachConfirm')}
              doneMessage={t('incidents.sharing.detached')}
              onRemove={() => detach({ incidentId, id: other.id }).unwrap()}
            />
          }
        />
      ))}
      <ShowMore query={query} />
    </Section>
  );
}

/** @param {Props} props */
function Followers({ incident }) {
  const { t } = useTranslation();
  const query = useGetFollowersInfiniteQuery(incident.id, WHILE_IN_VIEW);
  const followers = itemsOf(query.currentData);
  return (
    followers.length > 0 && (
      <Section title={t('incidents.sharing.followers')}>
        {followers.map(({ id, name, lotNumber }) => (
          <Row key={id} title={name} detail={t('lots.number', { number: lotNumber })} />
        ))}
        <ShowMore query={query} />
      </Section>
    )
  );
}

/** A shared incident as staff see it: what owners are told, then who they are. @param {Props} props */
export function SharedParts({ incident }) {
  const query = useGetSharedIncidentQuery(incident.id, WHILE_IN_VIEW);
  return (
    <>
      {incident.status !== 'closed' && <UpdateForm incident={incident} />}
      <QueryState query={query}>
        {({ updates }) => (
          <IncidentUpdates
            updates={updates}
            renderActions={(update) => <UpdateActions incidentId={incident.id} update={update} />}
          />
        )}
      </QueryState>
      <Attached incident={incident} />
      <Followers incident={incident} />
    </>
  );
}
