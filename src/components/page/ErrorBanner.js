import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { describeError, savedOf } from '#src/utils/errors';

/** @typedef {(saved: any) => { summary: string, advice: string, onOpen?: () => void }} DescribeSaved See `useCreation`. */

/**
 * Says why a request failed; draws nothing when there is no error.
 * @param {{ error: unknown, describeSaved?: DescribeSaved }} props
 */
export function ErrorBanner({ error, describeSaved }) {
  const { t } = useTranslation();
  if (!error) return null;
  const saved = savedOf(error) && describeSaved?.(savedOf(error));
  if (!saved) return <Banner tone="danger" message={describeError(error)} />;
  const { summary, advice, onOpen } = saved;
  return (
    <Banner tone="danger" title={describeError(error)} message={summary}>
      <Text variant="detail">{advice}</Text>
      {onOpen && <Button isCompact variant="secondary" label={t('conflicts.openSaved')} onPress={onOpen} />}
    </Banner>
  );
}
