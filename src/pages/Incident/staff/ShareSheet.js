import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PENDING_STATUSES, sharingRules } from '#domain/incidents';
import { checkFields } from '#domain/validation';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useSharedIncidents } from '#src/components/incidents/useSharedIncidents';
import { Sheet } from '#src/components/sheets/Sheet';
import { useAttachIncidentsMutation, useShareIncidentMutation } from '#src/redux/incidents/staffIncidents';
import { openPage } from '#src/utils/navigation';
import { Duplicates, useDuplicates } from './Duplicates';

/** @import { SheetProps } from './StaffTools' */

/** @param {SheetProps} props */
function AlreadyShared({ incident, onClose }) {
  const { t } = useTranslation();
  const [attach] = useAttachIncidentsMutation();
  const [busyId, setBusyId] = useState('');
  const shared = useSharedIncidents(incident.buildingId).incidents.filter(({ status }) =>
    PENDING_STATUSES.includes(status),
  );
  if (shared.length === 0) return null;

  /** @param {string} incidentId */
  async function attachTo(incidentId) {
    setBusyId(incidentId);
    await attach({ incidentId, incidentIds: [incident.id] })
      .unwrap()
      .finally(() => setBusyId(''));
    showToast(t('incidents.sharing.attached', { count: 1 }));
    onClose();
  }

  return (
    <Section title={t('incidents.sharing.existing')}>
      {shared.map(({ id, title }) => (
        <Row
          key={id}
          title={title}
          actions={
            <View>
              <Button
                isCompact
                variant="secondary"
                label={t('incidents.sharing.attachTo')}
                spokenLabel={t('incidents.sharing.attachToSpoken', { title })}
                isBusy={busyId === id}
                onPress={() => attachTo(id).catch(showErrorToast)}
              />
            </View>
          }
        />
      ))}
    </Section>
  );
}

/** @param {SheetProps} props */
export function ShareSheet({ incident, onClose }) {
  const { t } = useTranslation();
  const [share] = useShareIncidentMutation();
  const duplicates = useDuplicates(incident);
  const { incidentIds } = duplicates;

  /** @param {{ title: string }} values */
  async function submit({ title }) {
    const shared = await share({ incidentId: incident.id, title, incidentIds }).unwrap();
    showToast(t('incidents.sharing.done'));
    onClose();
    if (shared.id !== incident.id) openPage('Incident', { incidentId: shared.id });
  }

  return (
    <Sheet isOpen title={t('incidents.sharing.action')} onClose={onClose}>
      <AlreadyShared incident={incident} onClose={onClose} />
      <Text>{t('incidents.sharing.message')}</Text>
      <Form
        validate={(/** @type {{ title: string }} */ values) => checkFields(values, sharingRules)}
        submitLabel={
          incidentIds.length > 0
            ? t('incidents.sharing.submitWith', { count: incidentIds.length })
            : t('incidents.sharing.submit')
        }
        onSubmit={submit}
      >
        <TextField name="title" label={t('incidents.sharing.title')} hint={t('incidents.sharing.titleHint')} />
        <Duplicates duplicates={duplicates} />
      </Form>
    </Sheet>
  );
}
