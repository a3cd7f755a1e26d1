import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_KINDS } from '#domain/property/imports';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { Choice } from '#src/components/inputs/Choice';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { useIsOnline } from '#src/redux/offline/connection';
import { useExits } from '#src/utils/navigation';
import { History } from './History';
import { Preview } from './Preview';
import { useImport } from './useImport';

/** @param {import('#src/utils/navigation').PageProps<'StaffImport'>} props */
export default function StaffImportPage({ route }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const { buildingId } = route.params;
  const query = useGetBuildingQuery(buildingId);
  const isOnline = useIsOnline();
  const [kind, setKind] = useState(IMPORT_KINDS.find((known) => known === route.params.kind) ?? 'lots');
  const { draft, error, isLoading, chooseFile, correct, discard } = useImport(buildingId, kind);

  return (
    <Screen title={t(`imports.kinds.${kind}.title`)} subtitle={query.currentData?.name} isFullWidth>
      <QueryState query={query}>
        {() => (
          <>
            <OfflineNotice />
            <Choice
              label={t('imports.kind')}
              options={IMPORT_KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}.name`) }))}
              value={kind}
              disabled={isLoading}
              onChange={(chosen) => {
                if (chosen !== kind) discard();
                setKind(chosen);
              }}
            />
            <ErrorBanner error={error} />
            {draft ? (
              <>
                <Section
                  title={draft.file.name}
                  action={
                    <Button
                      isCompact
                      variant="quiet"
                      icon={FileUp}
                      label={t('imports.changeFile')}
                      disabled={!isOnline}
                      onPress={chooseFile}
                    />
                  }
                >
                  <Note text={t('imports.nothingSaved')} />
                </Section>
                <Preview
                  buildingId={buildingId}
                  draft={draft}
                  disabled={isLoading}
                  onCorrect={correct}
                  onDone={() => popTo('StaffBuilding', { buildingId })}
                />
              </>
            ) : (
              <EmptyState
                icon={FileSpreadsheet}
                title={t('imports.startTitle')}
                message={t(`imports.kinds.${kind}.start`)}
              >
                <Button
                  icon={FileUp}
                  label={t('form.chooseFile')}
                  isBusy={isLoading}
                  disabled={!isOnline}
                  onPress={chooseFile}
                />
                <Text variant="detail" color="secondary" align="center">
                  {t('imports.limits')}
                </Text>
              </EmptyState>
            )}
            {!draft && <History buildingId={buildingId} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
