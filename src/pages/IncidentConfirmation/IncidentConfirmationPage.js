import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IncidentPhotos } from '../../components/IncidentPhotos';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { selectDraft } from '../../redux/drafts';
import { useIncident } from '../../redux/incidents';
import { useExits } from '../../utils/navigation';
import { DraftView } from './DraftView';
import { EmergencyHelp } from './EmergencyHelp';
import { ReportSummary } from './ReportSummary';

/**
 * Says truthfully how far a report has got, from the moment it is submitted. It is also a draft's own page.
 * @param {import('../../utils/navigation').PageProps<{ incidentId: string }>} props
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
