import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '#src/components/basics/Group';
import { ProgressBar } from '#src/components/basics/ProgressBar';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { noticeFileName } from '#src/components/money/noticeFile';
import { NoticePile } from '#src/components/money/NoticePile';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { useGetNoticeProgressQuery } from '#src/redux/money/notices';
import { useIsOnline } from '#src/redux/offline/connection';
import { openPage } from '#src/utils/navigation';

/** @import { NoticeProgress } from '#domain/schemas/money/notices' */

const POLL_MS = 3000;
const OUTCOMES = /** @type {const} */ (['emailed', 'posted', 'toPost']);

/** @param {NoticeProgress} progress */
const isUnderWay = ({ total, made, sending }) => made < total || sending > 0;

/** Asks again for as long as notices are being made or sent. @param {string} batchId */
function useProgress(batchId) {
  const [isPolling, setIsPolling] = useState(false);
  const query = useGetNoticeProgressQuery(batchId, {
    pollingInterval: isPolling ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const shouldPoll = query.currentData !== undefined && isUnderWay(query.currentData);
  if (shouldPoll !== isPolling) setIsPolling(shouldPoll);
  return query;
}

/** @param {{ progress: NoticeProgress }} props */
function Progress({ progress: { total, made, sending } }) {
  const { t } = useTranslation();
  const [step, done] = made < total ? ['making', made] : ['mailing', total - sending];
  const label = t(`notices.batch.${step}`, { done, total });
  return (
    <Group gap="s">
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      <ProgressBar label={label} fraction={done / total} />
    </Group>
  );
}

/** @param {{ batch: import('#domain/schemas/money/callBatches').CallBatch }} props */
export function BatchNotices({ batch }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openFile } = useOpenFile();
  const { currentData: progress, error } = useProgress(batch.id);
  const outcomes = OUTCOMES.flatMap((name) =>
    progress?.[name] ? t(`notices.batch.${name}`, { count: progress[name] }) : [],
  );

  return (
    <Section title={t('notices.batch.title')}>
      <Group>
        <View>
          {!!progress?.total && (
            <Row
              icon={Mail}
              title={t('notices.batch.whoGotWhat')}
              detail={outcomes.join(' · ')}
              onPress={() => openPage('StaffNotices', { batchId: batch.id })}
            />
          )}
          {(outcomes.length > 0 || batch.paidCents + batch.unpaidCents > 0) && (
            <Row
              icon={Printer}
              title={t('notices.batch.all')}
              detail={t('notices.batch.allDetail')}
              trailingIcon={Download}
              disabled={!isOnline}
              onPress={() => openFile({ path: `/call-batches/${batch.id}/notices`, fileName: noticeFileName(batch) })}
            />
          )}
        </View>
        <ErrorBanner error={error} />
        {progress && isUnderWay(progress) && <Progress progress={progress} />}
        {!!progress?.total && <NoticePile batchId={batch.id} expectedCount={progress.toPost} />}
      </Group>
    </Section>
  );
}
