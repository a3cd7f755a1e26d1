import { useTranslation } from 'react-i18next';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { formatDateTime } from '#src/utils/format';
import { DatedText } from './DatedText';

/** @import { IncidentUpdate } from '#domain/schemas/building/sharedIncidents' */

/** @param {{ updates: IncidentUpdate[], renderActions?: (update: IncidentUpdate) => import('react').ReactNode }} props */
export function IncidentUpdates({ updates, renderActions }) {
  const { t } = useTranslation();
  return (
    <Section title={t('incidents.shared.updates')}>
      {updates.length === 0 && <Note text={t('incidents.shared.noUpdates')} />}
      {updates.map((update) => {
        const when = formatDateTime(update.createdAt);
        return (
          <DatedText
            key={update.id}
            heading={update.correctedAt ? t('incidents.shared.corrected', { when }) : when}
            body={update.body}
          >
            {renderActions?.(update)}
          </DatedText>
        );
      })}
    </Section>
  );
}
