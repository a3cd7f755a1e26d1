import { useGetMyContactsQuery } from '#src/redux/buildings/contacts';

/** Keeps the numbers on the device from sign-in on, whether or not the page is ever opened. */
export default function ContactsPrefetch() {
  useGetMyContactsQuery();
  return null;
}
