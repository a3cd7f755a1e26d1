import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DELETION_DAYS, deletionDueDate } from '../../../domain/privacy';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DownloadDataButton } from '../../components/DownloadDataButton';
import { Group } from '../../components/Group';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Plate } from '../../components/Plate';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/Toast';
import { useIsOnline } from '../../redux/connection';
import { useRequestDeletionMutation, useWithdrawDeletionMutation } from '../../redux/privacy';
import { useUser } from '../../redux/session';
import { formatDate } from '../../utils/format';

const SECTIONS = [
  { name: 'erased', icon: Eraser, topics: ['account', 'words', 'tenants'] },
  { name: 'kept', icon: Archive, topics: ['payments', 'ownership'] },
];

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
        {SECTIONS.map(({ name, icon, topics }) => (
          <Section key={name} title={t(`deletion.sections.${name}`)}>
            {topics.map((topic) => (
              <Row
                key={topic}
                icon={icon}
                title={t(`deletion.topics.${topic}.title`)}
                detail={t(`deletion.topics.${topic}.detail`)}
              />
            ))}
          </Section>
        ))}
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
