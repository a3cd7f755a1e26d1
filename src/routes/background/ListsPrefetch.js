import { useEffect } from 'react';
import { AS_LOADED } from '#src/redux/api';
import { useGetMyContactsQuery } from '#src/redux/buildings/contacts';
import { useGetMyNewsInfiniteQuery } from '#src/redux/buildings/news';
import { useGetMyRequestsInfiniteQuery } from '#src/redux/documents/documentRequests';
import { useGetMyDocumentsInfiniteQuery } from '#src/redux/documents/documents';
import { useGetHomeQuery } from '#src/redux/home';
import { useGetMyMeetingsInfiniteQuery } from '#src/redux/meetings';
import { useGetMyCallsInfiniteQuery } from '#src/redux/money/calls';
import { useGetMyTenantsInfiniteQuery } from '#src/redux/tenants';

/** The text behind each of Home's headlines is fetched as soon as Home has it, whether or not a notification came. */
function useSavedNews() {
  const { refetch } = useGetMyNewsInfiniteQuery({});
  const { news } = useGetHomeQuery(undefined, { ...AS_LOADED, selectFromResult: ({ data }) => ({ news: data?.news }) });
  useEffect(() => void refetch(), [news, refetch]);
}

/** Keeps these lists on the device from sign-in on, whether or not their pages are ever opened. */
export default function ListsPrefetch() {
  useGetMyContactsQuery();
  useGetMyMeetingsInfiniteQuery({ when: 'upcoming' });
  useGetMyMeetingsInfiniteQuery({ when: 'past' });
  useGetMyDocumentsInfiniteQuery({});
  useGetMyRequestsInfiniteQuery();
  useGetMyTenantsInfiniteQuery();
  useGetMyCallsInfiniteQuery({});
  useSavedNews();
  return null;
}
