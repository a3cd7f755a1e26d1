import { useTranslation } from 'react-i18next';
import { AUDIENCES, audienceBoundTo, HEADINGS, isFirmHeading } from '#domain/filing/headings';
import { Banner } from '#src/components/basics/Banner';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { LotField } from '#src/components/buildings/LotField';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { DateField } from '#src/components/form/DateField';
import { SelectField } from '#src/components/form/SelectField';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';
import { headingOptions, readersOf } from './words';

/**
 * A document's title, heading, readers and dates, inside a Form. A heading that decides its readers leaves no choice.
 * @param {{ hasBuilding?: boolean, isForLot?: boolean }} props `isForLot`: its readers are chosen elsewhere.
 */
export function FilingFields({ hasBuilding, isForLot }) {
  const { t } = useTranslation();
  const heading = useFormValue('heading');
  const chosen = useFormValue('audience');
  const bound = audienceBoundTo(heading);
  const headings = isForLot ? HEADINGS.filter((each) => audienceBoundTo(each) !== 'council') : HEADINGS;
  return (
    <>
      <TextField name="title" label={t('documents.upload.title')} />
      <SelectField name="heading" label={t('filing.heading')} options={headingOptions(headings)} />
      {!isForLot && (
        <>
          {bound ? (
            <Banner title={t('filing.readBy')} message={readersOf({ audience: bound, heading })} />
          ) : (
            <ChoiceField
              name="audience"
              label={t('filing.readBy')}
              options={AUDIENCES.map((value) => ({ value, label: t(`filing.audiences.${value}`) }))}
            />
          )}
          {(bound ?? chosen) === 'owner' ? (
            <LotField name="lotId" />
          ) : (
            hasBuilding && !isFirmHeading(heading) && <BuildingField name="buildingId" />
          )}
        </>
      )}
      <DateField name="datedOn" label={t('filing.datedOn')} hint={t('filing.datedOnHint')} />
      <DateField name="expiresOn" isOptional label={t('filing.expiresOn')} />
    </>
  );
}
