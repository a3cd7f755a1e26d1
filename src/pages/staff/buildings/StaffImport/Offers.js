import { useTranslation } from 'react-i18next';
import { Section } from '#src/components/basics/Section';
import { Toggle } from '#src/components/inputs/Toggle';
import { Excerpt } from './Excerpt';

/**
 * What the import does only if it is ticked: dropping a lot or a key, respelling a name, revoking an address.
 * @param {import('./useImport').DraftProps} props
 */
export function Offers({ draft: { preview, options }, disabled, onCorrect }) {
  const { t } = useTranslation();
  const { accept = [] } = options;

  return preview.offers.map(({ kind, count, items }) => {
    const title = t(`imports.offers.${kind}.title`);
    const choose = (/** @type {string[]} */ ids) =>
      onCorrect({ accept: [...accept.filter((id) => id.split(':')[0] !== kind), ...ids] });
    const toggle = (/** @type {string} */ toggled) =>
      choose(items.flatMap(({ id, isAccepted }) => (isAccepted === (id === toggled) ? [] : id)));
    return (
      <Section key={kind} title={title}>
        {count > 1 && (
          <Toggle
            role="checkbox"
            label={t(`imports.offers.${kind}.all`, { count })}
            value={accept.includes(kind)}
            disabled={disabled}
            onChange={(isOn) => choose(isOn ? [kind] : [])}
          />
        )}
        <Excerpt name={title} list={{ count, items }}>
          {({ id, subject, instead, lotNumbers, hasHistory, isAccepted }) => {
            const words = `imports.offers.${hasHistory ? 'emptyLot' : kind}`;
            const lots = t('imports.lotNumbers', { count: lotNumbers.length, numbers: lotNumbers.join(', ') });
            return (
              <Toggle
                key={id}
                role="checkbox"
                label={t(`${words}.label`, { subject, instead })}
                detail={t(`${words}.detail`, { instead, lots })}
                value={isAccepted}
                disabled={disabled}
                onChange={() => toggle(id)}
              />
            );
          }}
        </Excerpt>
      </Section>
    );
  });
}
