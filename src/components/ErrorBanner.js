import { useTranslation } from 'react-i18next';
import { describeError } from '../utils/errors';
import { Banner } from './Banner';

/**
 * Says why a request failed; draws nothing when there is no error.
 * @param {{ error: unknown }} props
 */
export function ErrorBanner({ error }) {
  useTranslation();
  return error ? <Banner tone="danger" message={describeError(error)} /> : null;
}
