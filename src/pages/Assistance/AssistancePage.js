import i18next from 'i18next';
import Wrench from 'lucide-react-native/icons/wrench';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { CATEGORY_ICONS, IncidentRow } from '#src/components/incidents/IncidentRow';
import { SharedIncidents } from '#src/components/incidents/SharedIncidents';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { Screen } from '#src/components/page/Screen';
import { useRefetchIfFocused } from '#src/components/page/useRefetchIfFocused';
import { useHasNoLot } from '#src/redux/home';
import { selectDrafts } from '#src/redux/incidents/drafts';
import { useGetMyIncidentsInfiniteQuery } from '#src/redux/incidents/incidents';
import { openPage } from '#src/utils/navigation';
import { DraftRow } from './DraftRow';

/** @import { Incident } from '#domain/schemas/incidents' */

const sectionOf = (/** @type {Incident} */ { status }) =>
  i18next.t(status === 'closed' ? 'incidents.list.past' : 'incidents.list.current');
const renderIncident = (/** @type {Incident} */ incident) => <IncidentRow incident={incident} />;

export default function AssistancePage() {
  const { t } = useTranslation();
  const query = useGetMyIncidentsInfiniteQuery(undefined, useRefetchIfFocused());
  const drafts = useSelector(selectDrafts);
  const hasNoLot = useHasNoLot();
  // One whose photos are still on their way is listed once, as a draft.
  const incidents = useMemo(
    () => itemsOf(query.currentData).filter(({ id }) => !drafts.some((draft) => draft.id === id)),
    [query.currentData, drafts],
  );

  return (
    <Screen
      title={t('menu.Assistance')}
      scrolls={false}
      action={
        !hasNoLot && <Button icon={Plus} label={t('incidents.newRequest')} onPress={() => openPage('IncidentForm')} />
      }
    >
      <PagedList
        query={query}
        items={incidents}
        sectionOf={sectionOf}
        renderItem={renderIncident}
        header={
          <>
            <View>
              <Row
                icon={Phone}
                title={t('menu.Contacts')}
                detail={t('incidents.list.contactsDetail')}
                onPress={() => openPage('Contacts')}
              />
              {!hasNoLot && (
                <Row
                  icon={CATEGORY_ICONS.question}
                  title={t('incidents.question.ask')}
                  detail={t('incidents.question.detail')}
                  onPress={() => openPage('IncidentForm', { kind: 'question' })}
                />
              )}
            </View>
            <SharedIncidents />
            {drafts.length > 0 && (
              <Section title={t('incidents.list.drafts')}>
                {drafts.map((draft) => (
                  <DraftRow key={draft.id} draft={draft} />
                ))}
              </Section>
            )}
          </>
        }
        empty={
          drafts.length === 0 && (
            <EmptyState
              icon={Wrench}
              title={t('incidents.list.emptyTitle')}
              message={t(hasNoLot ? 'incidents.noLots' : 'incidents.list.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
