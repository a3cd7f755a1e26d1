import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { fileOfNotice, labelOfNotice } from '#src/components/money/noticeFile';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { Sheet } from '#src/components/sheets/Sheet';
import { useSetNoticePostedMutation } from '#src/redux/money/notices';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { badgeOf, describeDelivery } from './delivery';

/** @param {{ notice: import('#domain/schemas/money/notices').Notice, onClose: () => void }} props */
export function NoticeSheet({ notice, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [setPosted, { isLoading, error }] = useSetNoticePostedMutation();
  const { id, status, ownerAccountId } = notice;
  const delivery = describeDelivery(notice);
  const togglePosted = async () => (await setPosted({ id, isPosted: status === 'toPost' })).data && onClose();
  const openOwner = () => {
    onClose();
    openPage('StaffOwner', { ownerAccountId });
  };

  return (
    <Sheet isOpen title={notice.ownerName || t('notices.unknownOwner')} onClose={onClose}>
      <View>
        <Fact label={labelOfNotice(notice)} value={formatMoney(notice.amountCents)} />
        <Fact label={t('notices.issuedOn')} value={formatDate(notice.createdAt)} />
        <Fact label={t('notices.status')} value={badgeOf(notice).label} />
      </View>
      {!!delivery && <Text variant="detail">{delivery}</Text>}
      <ErrorBanner error={error} />
      <Group gap="s">
        <DownloadButton label={t('notices.open')} {...fileOfNotice(notice)} />
        {(status === 'toPost' || status === 'posted') && (
          <Button
            variant="secondary"
            label={t(status === 'toPost' ? 'notices.markPosted' : 'notices.backOnPile')}
            isBusy={isLoading}
            disabled={!isOnline}
            onPress={togglePosted}
          />
        )}
        <Button
          variant="quiet"
          label={t(notice.hasAddress ? 'notices.seeOwner' : 'notices.addAddress')}
          onPress={openOwner}
        />
      </Group>
    </Sheet>
  );
}
