import { useGetMyRequestsInfiniteQuery } from '#src/redux/documents/documentRequests';
import { useGetMyDocumentsInfiniteQuery } from '#src/redux/documents/documents';

/** Keeps the lists of documents and requests on the device from sign-in on. */
export default function DocumentsPrefetch() {
  useGetMyDocumentsInfiniteQuery({});
  useGetMyRequestsInfiniteQuery();
  return null;
}
