import { useGetMyMeetingsInfiniteQuery } from '#src/redux/meetings';

/** Keeps the meetings on the device from sign-in on. */
export default function MeetingsPrefetch() {
  useGetMyMeetingsInfiniteQuery({ when: 'upcoming' });
  useGetMyMeetingsInfiniteQuery({ when: 'past' });
  return null;
}
