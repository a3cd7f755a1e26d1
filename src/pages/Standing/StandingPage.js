import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AUDIENCES } from '#domain/filing/headings';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Note } from '#src/components/basics/Note';
import { Plate } from '#src/components/basics/Plate';
import { Section } from '#src/components/basics/Section';
import { summarise } from '#src/components/filing/words';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStandingQuery } from '#src/redux/documents/browsing';
import { selectUser } from '#src/redux/users/session';
import { openPage } from '#src/utils/navigation';
import { HeadingRow } from './HeadingRow';

/**
 * A building against the 18 headings, for staff and for its council.
 * @param {import('#src/utils/navigation').PageProps<'DocumentStanding'>} props
 */
export default function StandingPage({ route }) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const isStaff = useSelector(selectUser)?.role === 'staff';
  const query = useGetStandingQuery(buildingId);
  return (
    <Screen
      title={t('filing.standing.title')}
      action={
        isStaff && (
          <Button
            icon={Plus}
            label={t('filing.deposit.title')}
            onPress={() => openPage('StaffDocumentForm', { buildingId })}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ items: [standing] }) => {
          if (!standing)
            return <EmptyState icon={Lock} title={t('states.missingTitle')} message={t('states.missingMessage')} />;
          const { score, warning } = summarise(standing);
          return (
            <>
              <Plate overline={standing.buildingName} title={score} detail={warning} />
              {AUDIENCES.map((audience) => (
                <Section key={audience} title={t(`filing.standing.levels.${audience}`)}>
                  {standing.headings
                    .filter((line) => line.audience === audience)
                    .map((line) => (
                      <HeadingRow key={line.heading} {...{ line, buildingId, isStaff }} />
                    ))}
                </Section>
              ))}
              <Note text={t('filing.standing.scope')} />
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
