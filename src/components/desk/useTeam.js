import { itemsOf } from '#src/components/lists/PagedList';
import { useEveryPage } from '#src/components/lists/useEveryPage';
import { useGetStaffMembersInfiniteQuery } from '#src/redux/users/invitations';

/** The whole staff, to choose from. */
export function useTeam() {
  const query = useGetStaffMembersInfiniteQuery();
  useEveryPage(query);
  const members = itemsOf(query.currentData);
  return { query, members, options: members.map(({ id, displayName }) => ({ value: id, label: displayName })) };
}
