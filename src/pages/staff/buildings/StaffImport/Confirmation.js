import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { showToast } from '#src/components/basics/Toast';
import { Toggle } from '#src/components/inputs/Toggle';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { useCommitImportMutation } from '#src/redux/buildings/imports';
import { useIsOnline } from '#src/redux/offline/connection';

/** @param {{ buildingId: string, draft: import('./useImport').Draft, disabled: boolean, onDone: () => void }} props */
export function Confirmation({ buildingId, draft: { file, options, preview }, disabled, onDone }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [commit, { isLoading, error }] = useCommitImportMutation();
  const [invite, setInvite] = useState(false);
  const changeCount = preview.created + preview.updated;
  const lacksType = preview.untypedCount > 0 && !options.defaultType;

  if (changeCount + preview.invitations === 0) return <Banner tone="success" message={t('imports.upToDate')} />;

  const submit = async () => {
    const { data } = await commit({ buildingId, file, options: { ...options, invite } });
    if (!data) return;
    const count = data.created + data.updated;
    const parts = [
      count > 0 && t('imports.done', { count }),
      invite && t('imports.invited', { count: data.invitations }),
    ];
    showToast(parts.filter(Boolean).join(', ') || t('imports.upToDate'));
    onDone();
  };

  return (
    <Group>
      {preview.invitations > 0 && (
        <Toggle
          role="checkbox"
          label={t('imports.invite', { count: preview.invitations })}
          detail={t('imports.inviteDetail')}
          value={invite}
          onChange={setInvite}
        />
      )}
      <ErrorBanner error={error} />
      <Button
        label={changeCount > 0 ? t('imports.submit', { count: changeCount }) : t('imports.submitInvitations')}
        isBusy={isLoading}
        disabled={disabled || !isOnline || lacksType || (changeCount === 0 && !invite)}
        onPress={submit}
      />
    </Group>
  );
}
