import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestAllows } from '#domain/documents';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { showToast } from '#src/components/basics/Toast';
import { RequestDetails } from '#src/components/documents/RequestDetails';
import { RequestScreen } from '#src/components/documents/RequestScreen';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useMyRequest, useWithdrawRequestMutation } from '#src/redux/documents/documentRequests';
import { useIsOnline } from '#src/redux/offline/connection';
import { openPage, useExits } from '#src/utils/navigation';

/** @param {import('#src/utils/navigation').PageProps<'DocumentRequest'>} props */
export default function DocumentRequestPage({ route }) {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  const isOnline = useIsOnline();
  const query = useMyRequest(requestId);
  const [withdraw] = useWithdrawRequestMutation();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <RequestScreen query={query}>
        {(request) => (
          <>
            <RequestDetails request={request} />
            {requestAllows(request, 'withdraw') && (
              <Group gap="s">
                <OfflineNotice />
                {requestAllows(request, 'edit') && (
                  <Button
                    variant="secondary"
                    label={t('documents.requests.edit')}
                    disabled={!isOnline}
                    onPress={() => openPage('DocumentRequestForm', { requestId })}
                  />
                )}
                <Button
                  variant="quietDanger"
                  label={t('documents.requests.withdraw')}
                  disabled={!isOnline}
                  onPress={() => setIsAsking(true)}
                />
              </Group>
            )}
          </>
        )}
      </RequestScreen>
      <ConfirmSheet
        isOpen={isAsking}
        isDestructive
        title={t('documents.requests.withdrawTitle')}
        message={t('documents.requests.withdrawMessage')}
        confirmLabel={t('documents.requests.withdrawConfirm')}
        cancelLabel={t('documents.requests.keep')}
        onConfirm={async () => {
          await withdraw(requestId).unwrap();
          showToast(t('documents.requests.withdrawn'));
          popTo('DocumentRequests', {});
        }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
