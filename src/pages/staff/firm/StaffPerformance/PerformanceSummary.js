import { useTranslation } from 'react-i18next';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { formatNumber, formatShortDate } from '#src/utils/format';

const PLATFORM_NAMES = { android: 'Android', ios: 'iOS', web: 'Web' };

const joined = (/** @type {(string | null)[]} */ parts) => parts.filter(Boolean).join(' · ');

/** @param {number} ms */
const formatDuration = (ms) => (ms < 1000 ? `${ms}\u00a0ms` : `${formatNumber(Math.round(ms / 100) / 10)}\u00a0s`);

/** @param {import('#domain/schemas/performance').PerformanceSummary} summary */
export function PerformanceSummary({ startup, pages, devices, errors }) {
  const { t } = useTranslation();
  // Another version of the app may report a page that this one has no name for.
  const pageName = (/** @type {string} */ page) =>
    joined([
      page.startsWith('Staff') ? t('menu.staffArea') : null,
      t([`menu.${page}`, `performance.pageNames.${page}`], { defaultValue: page }),
    ]);
  const spread = (/** @type {{ count: number, p90Ms: number }} */ { count, p90Ms }) =>
    t('performance.spread', { count, total: formatNumber(count), duration: formatDuration(p90Ms) });

  return (
    <>
      {startup && (
        <Plate overline={t('performance.startup')} amount={formatDuration(startup.medianMs)} detail={spread(startup)} />
      )}
      <Section title={t('performance.errors')}>
        {errors.length === 0 && <Row title={t('performance.noErrors')} />}
        {errors.map((error, index) => (
          <Row
            key={index}
            title={joined([error.errorType, pageName(error.page)])}
            detail={joined([
              PLATFORM_NAMES[error.platform],
              t('performance.version', { version: error.appVersion }),
              t('performance.lastSeen', { date: formatShortDate(error.lastSeenOn) }),
            ])}
            value={t('performance.times', { total: formatNumber(error.count) })}
          >
            {!!error.errorPlace && (
              <Text selectable variant="detail" color="secondary">
                {error.errorPlace}
              </Text>
            )}
          </Row>
        ))}
      </Section>
      {pages.length > 0 && (
        <Section title={t('performance.pages')}>
          {pages.map((timing) => (
            <Row
              key={timing.page}
              title={pageName(timing.page)}
              detail={spread(timing)}
              value={formatDuration(timing.medianMs)}
            />
          ))}
        </Section>
      )}
      {devices.length > 0 && (
        <Section title={t('performance.devices')}>
          {devices.map((device, index) => (
            <Row
              key={index}
              title={joined([device.model, `${PLATFORM_NAMES[device.platform]} ${device.systemVersion}`.trim()])}
              detail={joined([t('performance.version', { version: device.appVersion }), spread(device)])}
              value={formatDuration(device.medianMs)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
