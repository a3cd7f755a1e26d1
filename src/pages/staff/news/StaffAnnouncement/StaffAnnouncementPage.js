import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { showToast } from '#src/components/basics/Toast';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { AnnouncementScreen } from '#src/components/news/AnnouncementScreen';
import { isOver } from '#src/components/news/newsWords';
import { dataOf } from '#src/components/page/QueryState';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { announcementPath, useGetAnnouncementQuery, useWithdrawAnnouncementMutation } from '#src/redux/buildings/news';
import { untilGone } from '#src/redux/buildings/removals';
import { formatDate } from '#src/utils/format';
import { openPage, useExits } from '#src/utils/navigation';

/** @param {import('#src/utils/navigation').PageProps<'StaffAnnouncement'>} props */
export default function StaffAnnouncementPage({ route }) {
  const { announcementId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  const query = useGetAnnouncementQuery(announcementId);
  const [withdraw] = useWithdrawAnnouncementMutation();
  const [isAsking, setIsAsking] = useState(false);
  const shown = dataOf(query);

  async function confirm() {
    await untilGone(withdraw(announcementId));
    showToast(t('news.staff.withdrawn'));
    popTo('StaffAnnouncements', {}, { merge: true });
  }

  return (
    <>
      <AnnouncementScreen
        query={query}
        action={
          shown && (
            <Button
              variant="secondary"
              icon={Pencil}
              label={t('news.staff.correct')}
              onPress={() => openPage('StaffAnnouncementForm', { announcementId })}
            />
          )
        }
      >
        {({ title, buildings, shownUntil }) => (
          <>
            <View>
              <Fact label={t('news.staff.buildings')} value={buildings.map(({ name }) => name).join(', ')} />
              <Fact label={t('news.staff.shownUntil')} value={formatDate(shownUntil)} />
            </View>
            <Group gap="s">
              <DownloadButton
                variant="primary"
                icon={Printer}
                label={t('news.staff.poster', { count: buildings.length })}
                path={`${announcementPath(announcementId)}/poster`}
                fileName={`${title}.pdf`}
              />
              <Button variant="quietDanger" label={t('news.staff.withdraw')} onPress={() => setIsAsking(true)} />
            </Group>
          </>
        )}
      </AnnouncementScreen>
      <ConfirmSheet
        isOpen={isAsking}
        isDestructive
        title={t('news.staff.withdrawTitle')}
        message={t(shown && isOver(shown) ? 'news.staff.withdrawOver' : 'news.staff.withdrawMessage')}
        confirmLabel={t('news.staff.withdrawConfirm')}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
