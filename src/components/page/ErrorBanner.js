import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { describeError } from '#src/utils/errors';

/**
 * Says why a request failed; draws nothing when there is no error.
 * @param {{ error: unknown }} props
 */
export function ErrorBanner({ error }) {
  useTranslation();
  return error ? <Banner tone="danger" message={describeError(error)} /> : null;
}
