import { useGetMyContactsQuery } from '#src/redux/buildings/contacts';
import { useGetMyRequestsInfiniteQuery } from '#src/redux/documents/documentRequests';
import { useGetMyDocumentsInfiniteQuery } from '#src/redux/documents/documents';
import { useGetMyMeetingsInfiniteQuery } from '#src/redux/meetings';
import { useGetMyCallsInfiniteQuery } from '#src/redux/money/calls';
import { useGetMyTenantsInfiniteQuery } from '#src/redux/tenants';

/** Keeps these lists on the device from sign-in on, whether or not their pages are ever opened. */
export default function ListsPrefetch() {
  useGetMyContactsQuery();
  useGetMyMeetingsInfiniteQuery({ when: 'upcoming' });
  useGetMyMeetingsInfiniteQuery({ when: 'past' });
  useGetMyDocumentsInfiniteQuery({});
  useGetMyRequestsInfiniteQuery();
  useGetMyTenantsInfiniteQuery();
  useGetMyCallsInfiniteQuery({});
  return null;
}
