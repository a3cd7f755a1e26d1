import i18next from 'i18next';
import groupBy from 'lodash/groupBy';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITATION_STATUSES } from '#domain/invitations';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Select } from '#src/components/inputs/Select';
import { FilterBar } from '#src/components/lists/FilterBar';
import { NoResults } from '#src/components/lists/NoResults';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Table } from '#src/components/lists/Table';
import { useWhenAdded } from '#src/components/lists/useWhenAdded';
import { Screen } from '#src/components/page/Screen';
import { size } from '#src/components/theme';
import { followUpOf, InvitationActions, InvitationBadge, InvitationRow } from '#src/components/users/InvitationParts';
import { useGetInvitationsInfiniteQuery } from '#src/redux/users/invitations';
import { openPage } from '#src/utils/navigation';

/** @import { Invitation, InvitationStatus } from '#domain/schemas/invitations' */

const ALL = 'all';
const REFUSED = /** @type {const} */ ('refused');

/** @param {Invitation} invitation */
const lotsOf = ({ lots }) =>
  Object.entries(groupBy(lots, 'buildingName'))
    .map(([building, held]) =>
      i18next.t('staff.invitations.lotsIn', {
        building,
        count: held.length,
        numbers: held.map(({ number }) => number).join(', '),
      }),
    )
    .join('\n');

export default function StaffInvitationsPage() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [status, setStatus] = useState(/** @type {InvitationStatus | typeof REFUSED | typeof ALL} */ (ALL));
  useWhenAdded('createInvitation', (added) => added.status !== status && setStatus(ALL));
  const query = useGetInvitationsInfiniteQuery({
    role: 'coowner',
    ...(status === REFUSED ? { mailProblem: status } : status !== ALL && { status }),
    email: email || undefined,
  });

  return (
    <Screen
      title={t('menu.StaffInvitations')}
      isFullWidth
      scrolls={false}
      action={
        <Button icon={MailPlus} label={t('staff.invitations.add')} onPress={() => openPage('StaffInvitationForm')} />
      }
    >
      <Table
        query={query}
        header={
          <FilterBar>
            <SearchInput addedBy="createInvitation" label={t('staff.invitations.search')} onSearch={setEmail} />
            <Select
              label={t('staff.terms.status')}
              isLabelHidden
              value={status}
              onChange={setStatus}
              options={[
                { value: ALL, label: t('staff.invitations.all') },
                ...[...INVITATION_STATUSES, REFUSED].map((value) => ({
                  value,
                  label: t(`staff.invitations.filters.${value}`),
                })),
              ]}
            />
          </FilterBar>
        }
        columns={[
          { title: t('staff.invitations.email'), flex: 2.8, render: (invitation) => invitation.email },
          { title: t('staff.terms.lots'), flex: 2.5, render: lotsOf },
          {
            title: t('staff.terms.status'),
            flex: 1.7,
            render: (invitation) => <InvitationBadge invitation={invitation} />,
          },
          { title: t('staff.terms.followUp'), flex: 1.8, render: followUpOf },
        ]}
        actionsWidth={4 * size.target}
        renderActions={(invitation) => <InvitationActions invitation={invitation} />}
        renderNarrow={(invitation) => <InvitationRow invitation={invitation} detail={lotsOf(invitation)} />}
        empty={
          email || status !== ALL ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={MailPlus}
              title={t('staff.invitations.empty')}
              message={t('staff.invitations.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
