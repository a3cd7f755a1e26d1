import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { IncidentPhotos } from '#src/components/incidents/IncidentPhotos';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { selectDraft } from '#src/redux/incidents/drafts';
import { useIncident } from '#src/redux/incidents/incidents';
import { useExits } from '#src/utils/navigation';
import { DraftView } from './DraftView';
import { EmergencyHelp } from './EmergencyHelp';
import { ReportSummary } from './ReportSummary';

/**
 * Says truthfully how far a report has got, from the moment it is submitted. It is also a draft's own page.
 * @param {import('#src/utils/navigation').PageProps<'IncidentConfirmation'>} props
 */
export default function IncidentConfirmationPage({ route }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const { incidentId } = route.params;
  const draft = useSelector(selectDraft(incidentId));
  const query = useIncident(incidentId, { skip: !!draft });
  const isFiled = draft ? draft.isFiled : !!query.currentData;

  return (
    <Screen
      title={t('incidents.confirmation.title')}
      action={
        isFiled && (
          <Button
            variant="secondary"
            label={t('incidents.confirmation.follow')}
            onPress={() => replacePage('Incident', { incidentId })}
          />
        )
      }
    >
      {draft ? (
        <DraftView draft={draft} />
      ) : (
        <QueryState query={query}>
          {(incident) => (
            <>
              <Banner
                tone="success"
                title={t('incidents.confirmation.sent')}
                message={t(`incidents.confirmation.next.${incident.urgency}`)}
              />
              {incident.urgency === 'urgent' && <EmergencyHelp buildingId={incident.buildingId} />}
              <ReportSummary report={incident}>
                <IncidentPhotos incident={incident} />
              </ReportSummary>
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
