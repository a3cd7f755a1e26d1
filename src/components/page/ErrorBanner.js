import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { describeError, isConnectionError, savedOf } from '#src/utils/errors';

/** @typedef {(saved: any) => { summary: string, advice: string, onOpen?: () => void }} DescribeSaved See `useCreation`. */

/**
 * Says why a request failed; draws nothing when there is no error.
 * @param {{ error: unknown, describeSaved?: DescribeSaved, onRetry?: () => void }} props `onRetry` is for a page whose
 *   own button may be gone once the request has had its effect.
 */
export function ErrorBanner({ error, describeSaved, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  const saved = savedOf(error) && describeSaved?.(savedOf(error));
  if (!saved) {
    return (
      <Banner tone="danger" message={describeError(error)}>
        {onRetry && isConnectionError(error) && (
          <Button isCompact variant="secondary" label={t('common.retry')} onPress={onRetry} />
        )}
      </Banner>
    );
  }
  const { summary, advice, onOpen } = saved;
  return (
    <Banner tone="danger" title={describeError(error)} message={summary}>
      <Text variant="detail">{advice}</Text>
      {onOpen && <Button isCompact variant="secondary" label={t('conflicts.openSaved')} onPress={onOpen} />}
    </Banner>
  );
}
