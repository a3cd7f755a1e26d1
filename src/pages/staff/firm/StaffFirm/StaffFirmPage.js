import Activity from 'lucide-react-native/icons/activity';
import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Stamp from 'lucide-react-native/icons/stamp';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { FIRM_HEADINGS } from '#domain/filing/headings';
import { Columns } from '#src/components/basics/Columns';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { headingName } from '#src/components/filing/words';
import { Screen } from '#src/components/page/Screen';
import { openPage } from '#src/utils/navigation';

const TEAM = /** @type {const} */ ([
  ['StaffTeam', Users],
  ['StaffPortfolios', Building],
]);
const PORTAL = /** @type {const} */ ([
  ['StaffDeletions', UserX],
  ['StaffStatus', Activity],
  ['StaffPerformance', Gauge],
]);

export default function StaffFirmPage() {
  const { t } = useTranslation();
  /** @param {(typeof TEAM)[number] | (typeof PORTAL)[number]} entry */
  const rowOf = ([page, icon]) => (
    <Row
      key={page}
      icon={icon}
      title={t(`menu.${page}`)}
      detail={t(`desk.firm.${page}`)}
      onPress={() => openPage(page)}
    />
  );
  return (
    <Screen title={t('menu.StaffFirm')} isFullWidth>
      <Columns>
        <>
          <Section title={t('desk.firm.people')}>{TEAM.map(rowOf)}</Section>
          <Section title={t('desk.firm.portal')}>{PORTAL.map(rowOf)}</Section>
        </>
        <Section title={t('desk.firm.papers')}>
          <Row
            icon={Stamp}
            title={t('letterhead.title')}
            detail={t('letterhead.summary')}
            onPress={() => openPage('StaffLetterhead')}
          />
          {FIRM_HEADINGS.map((heading) => (
            <Row
              key={heading}
              icon={FileText}
              title={headingName(heading)}
              onPress={() => openPage('StaffDocuments', { heading })}
            />
          ))}
        </Section>
      </Columns>
    </Screen>
  );
}
