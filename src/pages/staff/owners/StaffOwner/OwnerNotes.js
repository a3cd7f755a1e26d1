import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkOwnerChanges, OWNER_LIMITS } from '#domain/property/ownerRules';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { Sheet } from '#src/components/sheets/Sheet';
import { space } from '#src/components/theme';
import { useUpdateOwnerMutation } from '#src/redux/buildings/owners';

/** @import { StaffOwner } from '#domain/schemas/owners/ownerRecord' */

/** @param {{ owner: StaffOwner }} props */
export function OwnerNotes({ owner }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [update] = useUpdateOwnerMutation();
  const close = () => setIsEditing(false);
  return (
    <Section
      title={t('owners.notes.title')}
      action={
        <Button
          isCompact
          variant="quiet"
          icon={Pencil}
          label={t('common.edit')}
          spokenLabel={t('owners.notes.edit')}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      {owner.notes ? (
        <Text selectable style={{ paddingVertical: space.m }}>
          {owner.notes}
        </Text>
      ) : (
        <Note text={t('owners.notes.none')} />
      )}
      <Sheet isOpen={isEditing} title={t('owners.notes.edit')} onClose={close}>
        <RecordForm
          record={owner}
          toValues={({ notes }) => ({ notes: notes ?? '' })}
          validate={(values) => checkOwnerChanges(values, owner)}
          onChange={(changes) => /** @type {Promise<StaffOwner>} */ (update(changes).unwrap())}
          onSaved={close}
          submitLabel={t('common.save')}
        >
          <TextField
            name="notes"
            multiline
            autoFocus
            limit={OWNER_LIMITS.notes}
            label={t('owners.notes.label')}
            hint={t('owners.notes.hint')}
          />
        </RecordForm>
      </Sheet>
    </Section>
  );
}
