import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Columns } from '#src/components/basics/Columns';
import { ScopeChoice, useScope } from '#src/components/desk/ScopeChoice';
import { SearchInput } from '#src/components/lists/SearchInput';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffCountsQuery } from '#src/redux/staffHome';
import { useUser } from '#src/redux/users/session';
import { formatDate } from '#src/utils/format';
import { DayWork } from './DayWork';
import { FirstBuildingGuide } from './FirstBuildingGuide';
import { Queues } from './Queues';
import { SearchResults } from './SearchResults';
import { Shortcuts } from './Shortcuts';
import { StatusNotice } from './StatusNotice';

const REFRESH_MS = 60_000;

export default function StaffHomePage() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useGetStaffCountsQuery(
    { scope: useScope() },
    { pollingInterval: REFRESH_MS, skipPollingIfUnfocused: true },
  );
  const [text, setText] = useState('');
  const isEmptyPortal = query.data?.hasBuildings === false;

  return (
    <Screen
      title={t('menu.StaffHome')}
      subtitle={t('home.greeting', { name: user.displayName === user.email ? '' : user.displayName })}
      isFullWidth={!isEmptyPortal}
      onRefresh={query.refetch}
    >
      {!text && <StatusNotice />}
      {query.data?.hasBuildings && <SearchInput label={t('staff.search.label')} onSearch={setText} />}
      {text ? (
        <SearchResults text={text} />
      ) : (
        <>
          <ScopeChoice />
          <QueryState query={query}>
            {(counts) =>
              isEmptyPortal ? (
                <FirstBuildingGuide />
              ) : (
                <>
                  {counts.absences.map(({ userId, displayName: name, endsOn }) => (
                    <Banner
                      key={userId}
                      tone="info"
                      message={t(userId === user.id ? 'desk.absences.own' : 'desk.absences.standingIn', {
                        name,
                        date: formatDate(endsOn),
                      })}
                    />
                  ))}
                  <Queues counts={counts} />
                  <Columns>
                    <DayWork counts={counts} />
                    <Shortcuts />
                  </Columns>
                </>
              )
            }
          </QueryState>
        </>
      )}
    </Screen>
  );
}
