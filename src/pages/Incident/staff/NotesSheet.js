import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { noteRules } from '#domain/incidents';
import { DatedText } from '#src/components/incidents/DatedText';
import { ShowMore } from '#src/components/incidents/ShowMore';
import { itemsOf } from '#src/components/lists/PagedList';
import { QueryState } from '#src/components/page/QueryState';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { Sheet } from '#src/components/sheets/Sheet';
import {
  useAddIncidentNoteMutation,
  useDeleteIncidentNoteMutation,
  useGetIncidentNotesInfiniteQuery,
} from '#src/redux/incidents/staffIncidents';
import { formatDateTime } from '#src/utils/format';
import { WritingForm } from './WritingForm';

/** Apart from the thread's send box, so that a note is never sent to an owner by mistake. @param {import('./StaffTools').SheetProps} props */
export function NotesSheet({ incident: { id: incidentId }, onClose }) {
  const { t } = useTranslation();
  const query = useGetIncidentNotesInfiniteQuery(incidentId);
  const [add] = useAddIncidentNoteMutation();
  const [remove] = useDeleteIncidentNoteMutation();

  return (
    <Sheet isOpen title={t('incidents.notes.title')} onClose={onClose}>
      <WritingForm
        rules={noteRules}
        label={t('incidents.notes.label')}
        hint={t('incidents.entry.staffOnly')}
        submitLabel={t('incidents.notes.add')}
        onSend={(note) => add({ ...note, incidentId }).unwrap()}
      />
      <QueryState query={query}>
        {(notes) => (
          <View>
            {itemsOf(notes).map(({ id, authorName, body, createdAt }) => {
              const when = formatDateTime(createdAt);
              return (
                <DatedText key={id} heading={[authorName, when].filter(Boolean).join(' · ')} body={body}>
                  <RemoveButton
                    icon={Trash}
                    label={t('incidents.notes.remove', { when })}
                    title={t('incidents.notes.removeTitle')}
                    message={body}
                    confirmLabel={t('common.delete')}
                    doneMessage={t('incidents.notes.removed')}
                    onRemove={() => remove({ incidentId, id }).unwrap()}
                  />
                </DatedText>
              );
            })}
            <ShowMore query={query} />
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}
