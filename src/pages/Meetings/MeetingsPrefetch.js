import { AS_LOADED } from '../../redux/api';
import { useGetMyMeetingsInfiniteQuery } from '../../redux/meetings';

/** Keeps the meetings on the device from sign-in on. The tab itself refreshes the upcoming ones. */
export default function MeetingsPrefetch() {
  useGetMyMeetingsInfiniteQuery({ when: 'upcoming' }, AS_LOADED);
  useGetMyMeetingsInfiniteQuery({ when: 'past' });
  return null;
}
