import i18next from 'i18next';
import groupBy from 'lodash/groupBy';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITATION_STATUSES } from '#domain/invitations';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { Select } from '#src/components/inputs/Select';
import { FilterBar } from '#src/components/lists/FilterBar';
import { NoResults } from '#src/components/lists/NoResults';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Table } from '#src/components/lists/Table';
import { Screen } from '#src/components/page/Screen';
import { forText, size, space } from '#src/components/theme';
import { followUpOf, InvitationActions } from '#src/components/users/InvitationParts';
import { useGetInvitationsInfiniteQuery } from '#src/redux/users/invitations';
import { openPage } from '#src/utils/navigation';

/** @import { Invitation, InvitationStatus } from '#domain/schemas/invitations' */

const TONES = /** @type {const} */ ({ pending: 'waiting', accepted: 'success', revoked: 'neutral' });
const ALL = 'all';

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
  const [status, setStatus] = useState(/** @type {InvitationStatus | typeof ALL} */ (ALL));
  const query = useGetInvitationsInfiniteQuery({
    role: 'coowner',
    status: status === ALL ? undefined : status,
    email: email || undefined,
  });
  const badgeOf = (/** @type {Invitation} */ invitation) => (
    <StatusBadge label={t(`staff.invitations.statuses.${invitation.status}`)} tone={TONES[invitation.status]} />
  );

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
            <SearchInput label={t('staff.invitations.search')} onSearch={setEmail} />
            <Select
              label={t('staff.terms.status')}
              isLabelHidden
              value={status}
              onChange={setStatus}
              options={[
                { value: ALL, label: t('staff.invitations.all') },
                ...INVITATION_STATUSES.map((value) => ({ value, label: t(`staff.invitations.filters.${value}`) })),
              ]}
            />
          </FilterBar>
        }
        columns={[
          { title: t('staff.invitations.email'), flex: 2.8, render: (invitation) => invitation.email },
          { title: t('staff.terms.lots'), flex: 2.5, render: lotsOf },
          { title: t('staff.terms.status'), flex: 1.3, render: badgeOf },
          { title: t('staff.terms.followUp'), flex: 1.8, render: followUpOf },
        ]}
        actionsWidth={3 * size.target}
        renderActions={(invitation) => <InvitationActions invitation={invitation} />}
        renderNarrow={(invitation) => (
          <Row title={invitation.email} detail={lotsOf(invitation)}>
            <Group isInline gap="s" style={{ marginTop: space.xs }}>
              <Group>{badgeOf(invitation)}</Group>
              <Text variant="detail" color="secondary" style={{ flexGrow: 1, flexShrink: 1, flexBasis: forText(100) }}>
                {followUpOf(invitation)}
              </Text>
              <InvitationActions invitation={invitation} />
            </Group>
          </Row>
        )}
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
