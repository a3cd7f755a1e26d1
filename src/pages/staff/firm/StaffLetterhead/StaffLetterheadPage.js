import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { letterheadRules } from '#domain/accounting/letterhead';
import { checkFields } from '#domain/validation';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import {
  useChangeLetterheadMutation,
  useGetLetterheadQuery,
  useRemoveLogoMutation,
  useSetLogoMutation,
} from '#src/redux/letterhead';
import { useIsOnline } from '#src/redux/offline/connection';
import { pickFile } from '#src/utils/device/filePicker';

/** @import { Letterhead } from '#domain/schemas/letterhead' */

const LOGO_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

/** @param {Letterhead} letterhead */
const asRecord = (letterhead) => ({ ...letterhead, id: 'letterhead' });

/** @param {{ letterhead: Letterhead }} props */
function WordsForm({ letterhead }) {
  const { t } = useTranslation();
  const [change] = useChangeLetterheadMutation();
  const record = useMemo(() => asRecord(letterhead), [letterhead]);
  return (
    <RecordForm
      record={record}
      toValues={({ address, licence }) => ({ address, licence })}
      toFields={({ address = '', licence = '' }) => ({ address, licence })}
      validate={(values) => checkFields(values, letterheadRules)}
      onChange={({ address, licence, seen }) => change({ address, licence, seen }).unwrap().then(asRecord)}
      onSaved={() => showToast(t('common.saved'))}
      submitLabel={t('common.save')}
    >
      <TextField
        name="address"
        multiline
        isOptional
        label={t('letterhead.address')}
        hint={t('letterhead.addressHint')}
      />
      <TextField
        name="licence"
        multiline
        isOptional
        label={t('letterhead.licence')}
        hint={t('letterhead.licenceHint')}
      />
    </RecordForm>
  );
}

/** @param {{ hasLogo: boolean }} props */
function Logo({ hasLogo }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [setLogo, { isLoading, error }] = useSetLogoMutation();
  const [removeLogo] = useRemoveLogoMutation();
  const pick = async () => {
    const file = await pickFile(LOGO_TYPES).catch(showErrorToast);
    if (file && (await setLogo(file)).data) showToast(t('letterhead.logoSaved'));
  };
  return (
    <Section title={t('letterhead.logo')}>
      <Group>
        <Row
          icon={ImageIcon}
          title={t(hasLogo ? 'letterhead.hasLogo' : 'letterhead.noLogo')}
          detail={t('letterhead.logoHint')}
          actions={
            hasLogo && (
              <RemoveButton
                icon={Trash}
                label={t('letterhead.removeLogo')}
                title={t('letterhead.removeLogoTitle')}
                message={t('letterhead.intro')}
                confirmLabel={t('letterhead.removeLogo')}
                doneMessage={t('letterhead.logoRemoved')}
                onRemove={() => removeLogo().unwrap()}
              />
            )
          }
        />
        <ErrorBanner error={error} />
        <Button
          variant="secondary"
          label={t(hasLogo ? 'letterhead.changeLogo' : 'letterhead.chooseLogo')}
          isBusy={isLoading}
          disabled={!isOnline}
          onPress={pick}
        />
      </Group>
    </Section>
  );
}

export default function StaffLetterheadPage() {
  const { t } = useTranslation();
  const query = useGetLetterheadQuery();
  return (
    <Screen title={t('letterhead.title')}>
      <QueryState query={query}>
        {(letterhead) => (
          <>
            <Text color="secondary">{t('letterhead.intro')}</Text>
            <WordsForm letterhead={letterhead} />
            <Logo hasLogo={letterhead.hasLogo} />
            <DownloadButton
              label={t('letterhead.sample')}
              path="/letterhead/sample"
              fileName={`${t('letterhead.title')}.pdf`}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
