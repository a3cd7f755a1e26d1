import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '#src/components/lists/SearchInput';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffCountsQuery } from '#src/redux/staffHome';
import { useUser } from '#src/redux/users/session';
import { FirstBuildingGuide } from './FirstBuildingGuide';
import { Queues } from './Queues';
import { SearchResults } from './SearchResults';
import { Shortcuts } from './Shortcuts';
import { StatusNotice } from './StatusNotice';

const REFRESH_MS = 60_000;

export default function StaffHomePage() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useGetStaffCountsQuery(undefined, { pollingInterval: REFRESH_MS, skipPollingIfUnfocused: true });
  const [text, setText] = useState('');
  const isEmptyPortal = query.currentData?.hasBuildings === false;

  return (
    <Screen
      title={t('menu.StaffHome')}
      subtitle={t('home.greeting', { name: user.displayName === user.email ? '' : user.displayName })}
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
              <SearchInput label={t('staff.search.label')} onSearch={setText} />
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
