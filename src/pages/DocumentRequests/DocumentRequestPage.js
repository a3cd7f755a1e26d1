import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestAllows } from '../../../domain/documents';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Group } from '../../components/Group';
import { OfflineNotice } from '../../components/OfflineNotice';
import { RequestDetails } from '../../components/RequestDetails';
import { RequestScreen } from '../../components/RequestScreen';
import { showToast } from '../../components/Toast';
import { useIsOnline } from '../../redux/connection';
import { useMyRequest, useWithdrawRequestMutation } from '../../redux/documentRequests';
import { openPage, useExits } from '../../utils/navigation';

/** @param {import('../../utils/navigation').PageProps<{ requestId: string }>} props */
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
