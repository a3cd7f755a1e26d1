import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { useIsOnline } from '#src/redux/offline/connection';
import { useExits } from '#src/utils/navigation';
import { Preview } from './Preview';
import { useImport } from './useImport';

/** @param {import('#src/utils/navigation').PageProps<'StaffImport'>} props */
export default function StaffImportPage({ route }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const { buildingId } = route.params;
  const query = useGetBuildingQuery(buildingId);
  const isOnline = useIsOnline();
  const { draft, error, isLoading, chooseFile, correct } = useImport(buildingId);

  return (
    <Screen title={t('staff.building.import')} subtitle={query.currentData?.name} isFullWidth>
      <QueryState query={query}>
        {() => (
          <>
            <OfflineNotice />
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
                  isBusy={isLoading}
                  onCorrect={correct}
                  onDone={() => popTo('StaffBuilding', { buildingId })}
                />
              </>
            ) : (
              <EmptyState icon={FileSpreadsheet} title={t('imports.startTitle')} message={t('imports.startMessage')}>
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
          </>
        )}
      </QueryState>
    </Screen>
  );
}
