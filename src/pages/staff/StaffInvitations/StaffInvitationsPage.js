import i18next from 'i18next';
import groupBy from 'lodash/groupBy';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITATION_STATUSES } from '../../../../domain/invitations';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FilterBar } from '../../../components/FilterBar';
import { Group } from '../../../components/Group';
import { followUpOf, InvitationActions } from '../../../components/InvitationParts';
import { NoResults } from '../../../components/NoResults';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { Select } from '../../../components/Select';
import { StatusBadge } from '../../../components/StatusBadge';
import { Table } from '../../../components/Table';
import { Text } from '../../../components/Text';
import { forText, size, space } from '../../../components/theme';
import { useGetInvitationsInfiniteQuery } from '../../../redux/invitations';
import { openPage } from '../../../utils/navigation';

/** @import { Invitation, InvitationStatus } from '../../../../domain/schemas/invitations' */

const TONES = /** @type {const} */ ({ pending: 'waiting', accepted: 'success', revoked: 'neutral' });
const ALL = 'all';

/** @param {Invitation} invitation */
const lotsOf = ({ lots }) =>
  Object.entries(groupBy(lots, 'buildingName'))
    .map(([building, held]) =>
      i18next.t('desk.invitations.lotsIn', {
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
    <StatusBadge label={t(`desk.invitations.statuses.${invitation.status}`)} tone={TONES[invitation.status]} />
  );

  return (
    <Screen
      title={t('menu.StaffInvitations')}
      isFullWidth
      scrolls={false}
      action={
        <Button icon={MailPlus} label={t('desk.invitations.add')} onPress={() => openPage('StaffInvitationForm')} />
      }
    >
      <Table
        query={query}
        header={
          <FilterBar>
            <SearchInput label={t('desk.invitations.search')} onSearch={setEmail} />
            <Select
              label={t('desk.terms.status')}
              isLabelHidden
              value={status}
              onChange={setStatus}
              options={[
                { value: ALL, label: t('desk.invitations.all') },
                ...INVITATION_STATUSES.map((value) => ({ value, label: t(`desk.invitations.filters.${value}`) })),
              ]}
            />
          </FilterBar>
        }
        columns={[
          { title: t('desk.invitations.email'), flex: 2.8, render: (invitation) => invitation.email },
          { title: t('desk.terms.lots'), flex: 2.5, render: lotsOf },
          { title: t('desk.terms.status'), flex: 1.3, render: badgeOf },
          { title: t('desk.terms.followUp'), flex: 1.8, render: followUpOf },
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
              title={t('desk.invitations.empty')}
              message={t('desk.invitations.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
