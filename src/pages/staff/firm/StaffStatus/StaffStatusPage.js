import { useIsFocused } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Mail from 'lucide-react-native/icons/mail';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Fact } from '#src/components/basics/Fact';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useIsOnline } from '#src/redux/offline/connection';
import { useGetStatusQuery } from '#src/redux/operations';
import { formatDateTime } from '#src/utils/format';
import { FailingJobRow } from './FailingJobRow';

/** @import { PortalStatus } from '#domain/schemas/operations' */

const REFRESH_MS = 15_000;
const SERVICES = /** @type {const} */ ([
  ['stripe', CreditCard],
  ['chat', MessagesSquare],
  ['push', BellRing],
  ['mail', Mail],
]);

/** @param {{ status: PortalStatus, isCurrent: boolean }} props A saved copy must not say that all is well. */
function Status({ status, isCurrent }) {
  const { problems = [], failingJobs, services, lastBackupAt, hasNightlyBackups, hasBackupBucket, version } = status;
  const { t } = useTranslation();
  return (
    <>
      {problems.map((problem) => (
        <Banner
          key={problem}
          tone="danger"
          title={t(`operations.problems.${problem}.title`)}
          message={t(`operations.problems.${problem}.advice`)}
        />
      ))}
      {failingJobs.length === 0 ? (
        isCurrent && problems.length === 0 && <Banner tone="success" message={t('operations.allWell')} />
      ) : (
        <>
          <Banner
            tone="danger"
            title={t('operations.failing', { count: failingJobs.length })}
            message={t('operations.failingAdvice')}
          />
          <Section title={t('operations.jobsTitle')}>
            {failingJobs.map((job) => (
              <FailingJobRow key={job.name} job={job} />
            ))}
          </Section>
        </>
      )}
      {hasNightlyBackups && !hasBackupBucket && (
        <Banner tone="waiting" title={t('operations.sameDisk')} message={t('operations.sameDiskAdvice')} />
      )}
      <Section title={t('operations.servicesTitle')}>
        {SERVICES.map(([service, icon]) => {
          const state = services[service] ? 'on' : 'off';
          return (
            <Row
              key={service}
              icon={icon}
              title={t(`operations.services.${service}.name`)}
              detail={t(`operations.services.${service}.${state}`)}
              badge={<StatusBadge label={t(`operations.${state}`)} tone={state === 'on' ? 'success' : 'waiting'} />}
            />
          );
        })}
      </Section>
      <Section title={t('operations.installationTitle')}>
        <Fact
          label={t('operations.lastBackup')}
          value={lastBackupAt ? formatDateTime(lastBackupAt) : t('operations.noBackup')}
        />
        <Fact
          label={t('operations.nightlyBackups')}
          value={
            hasNightlyBackups
              ? t(hasBackupBucket ? 'operations.everyNightCopied' : 'operations.everyNight')
              : t('operations.notNightly')
          }
        />
        <Fact label={t('operations.version')} value={version} />
      </Section>
    </>
  );
}

export default function StaffStatusPage() {
  const { t } = useTranslation();
  const query = useGetStatusQuery(undefined, { pollingInterval: useIsFocused() ? REFRESH_MS : 0 });
  const isCurrent = useIsOnline() && !query.error;
  return (
    <Screen title={t('menu.StaffStatus')} onRefresh={query.refetch}>
      <QueryState query={query}>{(status) => <Status status={status} isCurrent={isCurrent} />}</QueryState>
    </Screen>
  );
}
