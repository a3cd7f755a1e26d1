import { useTranslation } from 'react-i18next';
import { MAX_DESCRIPTION_LENGTH } from '#domain/incidents';
import { TextField } from '#src/components/form/TextField';

/** The texts of an incident that staff enter, each saying who reads it. @param {{ isOfLot: boolean }} props */
export function EntryFields({ isOfLot }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="description"
        label={t('incidents.form.description')}
        hint={t(isOfLot ? 'incidents.entry.readByOwners' : 'incidents.entry.staffOnly')}
        multiline
        limit={MAX_DESCRIPTION_LENGTH}
      />
      <TextField
        name="reportedBy"
        isOptional
        label={t('incidents.entry.reportedBy')}
        hint={t('incidents.entry.reportedByHint')}
      />
    </>
  );
}
