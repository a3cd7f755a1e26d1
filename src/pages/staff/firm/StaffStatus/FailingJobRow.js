import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { useIsOnline } from '#src/redux/offline/connection';
import { useRetryJobMutation } from '#src/redux/operations';
import { formatDateTime } from '#src/utils/format';

/** @param {{ job: import('#domain/schemas/operations').FailingJob }} props */
export function FailingJobRow({ job: { name, retrying, abandoned, since, lastError } }) {
  const { t } = useTranslation();
  const [retryJob, { isLoading }] = useRetryJobMutation();
  const isOnline = useIsOnline();
  const title = t(`operations.jobs.${name.split('.')[0]}`, { defaultValue: name });
  const facts = [
    t('operations.since', { date: formatDateTime(since) }),
    retrying > 0 && t('operations.retrying', { count: retrying }),
    abandoned > 0 && t('operations.abandoned', { count: abandoned }),
  ];
  const retry = () =>
    retryJob(name)
      .unwrap()
      .then(() => showToast(t('operations.retried')), showErrorToast);

  return (
    <Row
      title={title}
      detail={facts.filter(Boolean).join(' · ')}
      actions={
        <View>
          <Button
            label={t('operations.retry')}
            spokenLabel={t('operations.retryNamed', { name: title })}
            variant="secondary"
            isCompact
            isBusy={isLoading}
            disabled={!isOnline}
            onPress={retry}
          />
        </View>
      }
    >
      <Text variant="detail" color="danger" selectable>
        {`${name} – ${lastError}`}
      </Text>
    </Row>
  );
}
