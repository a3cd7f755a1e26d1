import { useTranslation } from 'react-i18next';
import { Text } from '#src/components/basics/Text';
import { detailOf } from './tillLabels';

const SHOWN = 12;

/** @import { Call } from '#domain/schemas/money/calls' */

/** Calls inside a banner. @param {{ calls: Call[], remarkOn?: (call: Call) => string | false }} props */
export function CallLines({ calls, remarkOn }) {
  const { t } = useTranslation();
  return (
    <>
      {calls.slice(0, SHOWN).map((call) => (
        <Text key={call.id} variant="detail">
          {[call.label, detailOf(call), remarkOn?.(call)].filter(Boolean).join(' · ')}
        </Text>
      ))}
      {calls.length > SHOWN && <Text variant="detail">{t('till.moreCalls', { count: calls.length - SHOWN })}</Text>}
    </>
  );
}
