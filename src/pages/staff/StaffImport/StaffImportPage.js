import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Note } from '../../../components/Note';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useGetBuildingQuery } from '../../../redux/buildings';
import { useIsOnline } from '../../../redux/connection';
import { useExits } from '../../../utils/navigation';
import { Preview } from './Preview';
import { useImport } from './useImport';

/** @param {import('../../../utils/navigation').PageProps<{ buildingId: string }>} props */
export default function StaffImportPage({ route }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const { buildingId } = route.params;
  const query = useGetBuildingQuery(buildingId);
  const isOnline = useIsOnline();
  const { draft, error, isLoading, chooseFile, correct } = useImport(buildingId);

  return (
    <Screen title={t('desk.building.import')} subtitle={query.currentData?.name} isFullWidth>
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
