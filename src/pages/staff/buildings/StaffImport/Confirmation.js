import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { useCreation } from '#src/components/form/useCreation';
import { Toggle } from '#src/components/inputs/Toggle';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { useLastingRefusal } from '#src/components/page/useLastingRefusal';
import { useCommitImportMutation } from '#src/redux/buildings/imports';
import { useIsOnline } from '#src/redux/offline/connection';
import { codeOf } from '#src/utils/errors';
import { describeCounts } from './counts';

/** @param {import('./useImport').DraftProps & { buildingId: string, onDone: () => void }} props */
export function Confirmation({ buildingId, draft: { file, options, preview }, disabled, onCorrect, onDone }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [commit, { isLoading, error }] = useCommitImportMutation();
  const refusal = useLastingRefusal();
  const { id, describeSaved } = useCreation((saved) => ({
    summary: describeCounts(saved),
    advice: t('imports.savedAdvice'),
  }));
  const [invite, setInvite] = useState(false);
  const { entries, invitations } = preview;
  const noticeCount = preview.balances?.isPosted ? preview.balances.noticeCount : 0;
  const lotCount = preview.created + preview.updated;
  const hasAccepted = preview.offers.some(({ items }) => items.some(({ isAccepted }) => isAccepted));
  const hasChanges = lotCount + entries + preview.ownersUpdated > 0 || hasAccepted;
  const lacksType = preview.untypedCount > 0 && !options.defaultType;

  if (!hasChanges && invitations === 0) {
    const hasOpenPoints = preview.offers.length + preview.warningCount + (preview.balances?.differenceCount ?? 0) > 0;
    const message = hasOpenPoints ? t('imports.noChange') : t(`imports.upToDate.${options.kind}`);
    return (
      <>
        <ErrorBanner error={error} describeSaved={describeSaved} />
        <Banner tone={hasOpenPoints ? 'info' : 'success'} message={message} />
      </>
    );
  }

  const submit = async () => {
    refusal.forget();
    // The day that was shown, should midnight pass before this.
    const asShown = { id, invite, date: preview.balances?.date, seen: { plan: preview.plan } };
    const outcome = await commit({ buildingId, file, options: { ...options, ...asShown } });
    if (!outcome.data) {
      refusal.keep(outcome.error);
      if (codeOf(outcome.error) === 'import_changed') onCorrect({});
      return;
    }
    showToast(describeCounts(outcome.data));
    onDone();
  };
  const label = () => {
    if (lotCount > 0) return t('imports.submit', { count: lotCount });
    if (options.kind !== 'lots') return t('imports.submitEntries', { count: entries });
    return t(hasChanges ? 'imports.submitChanges' : 'imports.submitInvitations');
  };

  return (
    <Group>
      {invitations > 0 && (
        <Toggle
          role="checkbox"
          label={t('imports.invite', { count: invitations })}
          detail={t('imports.inviteDetail')}
          value={invite}
          onChange={setInvite}
        />
      )}
      {noticeCount > 0 && <Banner message={t('imports.notices', { count: noticeCount })} />}
      <ErrorBanner error={error} describeSaved={describeSaved} />
      <Button
        label={label()}
        isBusy={isLoading}
        disabled={disabled || !isOnline || lacksType || (!hasChanges && !invite)}
        onPress={submit}
      />
      <Text variant="detail" color="secondary">
        {t(entries > 0 ? 'imports.undoableEntries' : 'imports.undoable')}
      </Text>
    </Group>
  );
}
