import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { useGetStatusQuery } from '#src/redux/operations';
import { openPage } from '#src/utils/navigation';

/** Tells staff that the server has a problem, a task keeps failing or a service is off. It draws nothing while all is well. */
export function StatusNotice() {
  const { t } = useTranslation();
  const { data } = useGetStatusQuery();
  if (!data) return null;

  const { problems = [] } = data;
  const count = data.failingJobs.length;
  const off = Object.entries(data.services).flatMap(([service, isOn]) =>
    isOn ? [] : [t(`operations.services.${service}.name`).toLowerCase()],
  );
  const sentences = [
    ...problems.map((problem) => `${t(`operations.problems.${problem}.title`)}.`),
    count > 0 && `${t('operations.failing', { count })}.`,
    off.length > 0 && t('operations.someOff', { names: off.join(', ') }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  return (
    <Banner tone={count + problems.length > 0 ? 'danger' : 'waiting'} message={sentences.join(' ')}>
      <Group isInline>
        <Button label={t('operations.open')} variant="secondary" isCompact onPress={() => openPage('StaffStatus')} />
      </Group>
    </Banner>
  );
}
