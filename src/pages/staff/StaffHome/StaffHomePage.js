import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { StatusNotice } from '../../../components/StatusNotice';
import { useGetDeskCountsQuery } from '../../../redux/desk';
import { useUser } from '../../../redux/session';
import { FirstBuildingGuide } from './FirstBuildingGuide';
import { Queues } from './Queues';
import { SearchResults } from './SearchResults';
import { Shortcuts } from './Shortcuts';

const REFRESH_MS = 60_000;

export default function StaffHomePage() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useGetDeskCountsQuery(undefined, { pollingInterval: REFRESH_MS, skipPollingIfUnfocused: true });
  const [text, setText] = useState('');
  const isEmptyPortal = query.currentData?.hasBuildings === false;

  return (
    <Screen
      title={t('menu.StaffHome')}
      subtitle={t('home.greeting', { name: user.displayName })}
      isFullWidth={!isEmptyPortal}
      onRefresh={query.refetch}
    >
      {!text && <StatusNotice />}
      <QueryState query={query}>
        {(counts) =>
          isEmptyPortal ? (
            <FirstBuildingGuide />
          ) : (
            <>
              <SearchInput label={t('desk.search.label')} onSearch={setText} />
              {text ? (
                <SearchResults text={text} />
              ) : (
                <>
                  <Queues counts={counts} />
                  <Shortcuts />
                </>
              )}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
