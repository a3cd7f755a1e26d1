import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DELETION_DAYS, deletionDueDate } from '#domain/privacy';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Plate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { DeletionTopics } from '#src/components/users/DeletionTopics';
import { DownloadDataButton } from '#src/components/users/DownloadDataButton';
import { useIsOnline } from '#src/redux/offline/connection';
import { useRequestDeletionMutation, useWithdrawDeletionMutation } from '#src/redux/users/privacy';
import { useUser } from '#src/redux/users/session';
import { formatDate } from '#src/utils/format';

export default function DataDeletionPage() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { deletionRequestedAt } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestDeletion] = useRequestDeletionMutation();
  const [withdrawDeletion, { isLoading: isWithdrawing }] = useWithdrawDeletionMutation();
  const withdraw = () =>
    withdrawDeletion()
      .unwrap()
      .then(() => showToast(t('deletion.withdrawn')), showErrorToast);

  return (
    <>
      {/* The key scrolls back to the top, where the plate appears, once the request is sent. */}
      <Screen key={deletionRequestedAt ? 'requested' : 'open'} title={t('deletion.title')}>
        {deletionRequestedAt ? (
          <Plate
            overline={t('deletion.recorded')}
            title={t('deletion.deadline', { date: formatDate(deletionDueDate(deletionRequestedAt)) })}
            detail={t('deletion.meanwhile')}
          />
        ) : (
          <Text>{t('deletion.intro', { days: DELETION_DAYS })}</Text>
        )}
        <DeletionTopics />
        <Group>
          <OfflineNotice />
          <DownloadDataButton />
          {deletionRequestedAt ? (
            <Button
              variant="quiet"
              label={t('deletion.withdraw')}
              disabled={!isOnline}
              isBusy={isWithdrawing}
              onPress={withdraw}
            />
          ) : (
            <Button
              variant="danger"
              label={t('deletion.ask')}
              disabled={!isOnline}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </Group>
      </Screen>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => requestDeletion().unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
