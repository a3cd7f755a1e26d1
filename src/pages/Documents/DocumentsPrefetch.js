import { useGetMyRequestsInfiniteQuery } from '../../redux/documentRequests';
import { useGetMyDocumentsInfiniteQuery } from '../../redux/documents';

/** Keeps the lists of documents and requests on the device from sign-in on. */
export default function DocumentsPrefetch() {
  useGetMyDocumentsInfiniteQuery({});
  useGetMyRequestsInfiniteQuery();
  return null;
}
