import { useTranslation } from 'react-i18next';
import { MAX_DESCRIPTION_LENGTH } from '#domain/incidents';
import { Banner } from '#src/components/basics/Banner';
import { useLotOptions } from '#src/components/buildings/LotSelect';
import { SelectField } from '#src/components/form/SelectField';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';
import { CategoryFields } from '#src/components/incidents/CategoryFields';
import { AlreadyKnown } from './AlreadyKnown';

function DangerNotice() {
  const { t } = useTranslation();
  return useFormValue('urgency') === 'urgent' && <Banner tone="waiting" message={t('incidents.inDanger')} />;
}

/** @param {{ isQuestion: boolean }} props */
export function ReportFields({ isQuestion }) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField name="lotId" label={t('lots.label')} options={useLotOptions()} />
      {!isQuestion && (
        <>
          <CategoryFields>
            <AlreadyKnown />
          </CategoryFields>
          <DangerNotice />
        </>
      )}
      <TextField
        name="description"
        label={t(isQuestion ? 'incidents.question.label' : 'incidents.form.description')}
        hint={isQuestion ? undefined : t('incidents.form.descriptionHint')}
        multiline
        limit={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}
