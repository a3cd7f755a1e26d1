import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { PENDING_STATUSES } from '#domain/incidents';
import { Banner } from '#src/components/basics/Banner';
import { Text } from '#src/components/basics/Text';
import { useFormValue } from '#src/components/form/useFormField';
import { FollowButton } from '#src/components/incidents/FollowButton';
import { useSharedIncidents } from '#src/components/incidents/useSharedIncidents';
import { useMyLots } from '#src/redux/home';
import { useExits } from '#src/utils/navigation';

/** Under these, someone may be describing anything. */
const VAGUE_CATEGORIES = ['common_areas', 'other'];

/** What the firm is already seeing to in the chosen lot's building, before the owner describes it again. */
export function AlreadyKnown() {
  const { t } = useTranslation();
  const form = useForm();
  const { replacePage } = useExits();
  const lotId = useFormValue('lotId');
  const category = useFormValue('category');
  const buildingId = useMyLots().find(({ id }) => id === lotId)?.buildingId;
  const known = useSharedIncidents().incidents.filter(
    (incident) =>
      incident.buildingId === buildingId &&
      PENDING_STATUSES.includes(incident.status) &&
      (incident.category === category || VAGUE_CATEGORIES.includes(category)),
  );

  /** The form is done with, unless it holds words or photos. @param {string} incidentId */
  function leaveFor(incidentId) {
    const { values } = form.getState();
    if (values.description?.trim() || values.photos.length > 0) return;
    form.initialize(values);
    replacePage('SharedIncident', { incidentId });
  }

  return known.map((incident) => (
    <Banner
      key={incident.id}
      title={t('incidents.shared.known', { title: incident.title })}
      message={incident.updates[0]?.body ?? t('incidents.shared.knownWithoutUpdate')}
    >
      <Text variant="detail">
        {t(incident.isFollowing ? 'incidents.shared.knownAndFollowed' : 'incidents.shared.knownAdvice')}
      </Text>
      {!incident.ownIncidentId && (
        <FollowButton isCompact incident={incident} onFollowed={() => leaveFor(incident.id)} />
      )}
    </Banner>
  ));
}
