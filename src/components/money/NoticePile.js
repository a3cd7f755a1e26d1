import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { showToast } from '#src/components/basics/Toast';
import { useScope } from '#src/components/desk/ScopeChoice';
import { useSeen } from '#src/components/form/useSeen';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { useRefreshOnReturn } from '#src/components/page/QueryState';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useGetPileQuery, usePostPileMutation, usePrintPileMutation } from '#src/redux/money/notices';
import { useIsOnline } from '#src/redux/offline/connection';

/** @param {{ batchId?: string, printedCount: number, onClose: () => void }} props */
function PostingSheet({ batchId, printedCount, onClose }) {
  const { t } = useTranslation();
  const [postPile] = usePostPileMutation();
  const scope = useScope(batchId);
  const withSeen = useSeen({ printedCount });
  return (
    <ConfirmSheet
      isOpen
      title={t('notices.pile.confirmTitle', { count: printedCount })}
      message={t('notices.pile.confirmMessage')}
      confirmLabel={t('notices.pile.confirm')}
      onConfirm={() =>
        withSeen((seen) => postPile({ batchId, scope, seen }).unwrap()).then(() => showToast(t('notices.pile.done')))
      }
      onClose={onClose}
    />
  );
}

/**
 * What waits to be posted, of one batch or of the buildings in scope: print it, then say that it has gone.
 * @param {{ batchId?: string, expectedCount?: number }} props The pile is read again when that count changes.
 */
export function NoticePile({ batchId, expectedCount }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scope = useScope(batchId);
  const query = useGetPileQuery({ batchId, scope });
  useRefreshOnReturn(query);
  const { refetch } = query;
  useEffect(() => void (expectedCount !== undefined && refetch()), [expectedCount, refetch]);
  const [printPile, printing] = usePrintPileMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { count = 0, printedCount = 0, withoutAddressCount = 0 } = query.currentData ?? {};
  const message =
    withoutAddressCount > 0 ? t('notices.pile.withoutAddress', { count: withoutAddressCount }) : t('notices.pile.hint');

  return (
    <>
      {count > 0 && (
        <Banner tone="waiting" icon={Printer} title={t('notices.pile.count', { count })} message={message}>
          <Group isInline gap="s">
            <Button
              isCompact
              variant={printedCount < count ? 'primary' : 'secondary'}
              label={t(printedCount < count ? 'notices.pile.print' : 'notices.pile.printAgain')}
              isBusy={printing.isLoading}
              disabled={!isOnline}
              onPress={() => printPile({ batchId, scope, fileName: `${t('notices.pile.title')}.pdf` })}
            />
            {printedCount > 0 && (
              <Button
                isCompact
                variant={printedCount < count ? 'secondary' : 'primary'}
                label={t('notices.pile.markPosted', { count: printedCount })}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </Group>
        </Banner>
      )}
      <ErrorBanner error={printing.error ?? query.error} />
      {isConfirming && (
        <PostingSheet batchId={batchId} printedCount={printedCount} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
