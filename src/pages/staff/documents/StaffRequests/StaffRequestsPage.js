import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { ownerOf } from '#src/components/buildings/LotRow';
import { ScopeChoice, useScope } from '#src/components/desk/ScopeChoice';
import { RequestRow } from '#src/components/documents/RequestRow';
import { RequestStatusBadge } from '#src/components/documents/RequestStatusBadge';
import { Choice } from '#src/components/inputs/Choice';
import { Table } from '#src/components/lists/Table';
import { Screen } from '#src/components/page/Screen';
import { useGetRequestQueueInfiniteQuery } from '#src/redux/documents/documentRequests';
import { formatShortDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';

/** @import { DocumentRequest } from '#domain/schemas/documents' */

const VIEWS = ['open', 'answered'];

const open = (/** @type {DocumentRequest} */ { id }) => openPage('StaffRequest', { requestId: id });

export default function StaffRequestsPage() {
  const { t } = useTranslation();
  const [view, setView] = useState(VIEWS[0]);
  return (
    <Screen title={t('menu.StaffRequests')} scrolls={false} isFullWidth>
      <Table
        query={useGetRequestQueueInfiniteQuery({ open: view === 'open', scope: useScope() })}
        columns={[
          { title: t('documents.kind'), flex: 2, render: ({ type }) => t(`documents.kinds.${type}`) },
          { title: t('lots.label'), flex: 2, render: formatPlace },
          { title: t('staff.terms.owner'), flex: 1.5, render: ownerOf },
          { title: t('documents.requests.sentOn'), flex: 1.1, render: ({ createdAt }) => formatShortDate(createdAt) },
          {
            title: t('staff.terms.status'),
            flex: 1.1,
            render: (request) => <RequestStatusBadge request={request} />,
          },
        ]}
        onPressRow={open}
        renderNarrow={(request) => <RequestRow request={request} onPress={() => open(request)} />}
        header={
          <>
            <ScopeChoice />
            <Choice
              label={t('staff.terms.status')}
              isLabelHidden
              options={VIEWS.map((value) => ({ value, label: t(`documents.queue.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </>
        }
        empty={
          <EmptyState
            icon={Inbox}
            title={t(`documents.queue.empty.${view}`)}
            message={t('documents.queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
