import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { SmallPlate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { ownerOf } from '#src/components/buildings/LotRow';
import { formatFloor, formatNumber } from '#src/utils/format';
import { Excerpt } from './Excerpt';

/** @import { ImportPreview } from '#domain/schemas/imports' */

/** @param {string[]} numbers */
const lotsNamed = (numbers) => i18next.t('imports.lotNumbers', { count: numbers.length, numbers: numbers.join(', ') });

/** @param {string | null} key */
const keyNamed = (key) =>
  key === null ? i18next.t('staff.lot.generalShares') : i18next.t('staff.lot.keyShares', { name: key });

/** @type {Record<string, (value: string) => string>} */
const FORMATS = {
  type: (type) => i18next.t(`lots.types.${type}`),
  floor: (floor) => formatFloor(Number(floor)),
  surfaceM2: (surface) => i18next.t('staff.lot.squareMetres', { surface: Number(surface) }),
  shares: (shares) => formatNumber(Number(shares)),
  key: (shares) => formatNumber(Number(shares)),
  phone: formatPhone,
  delivery: (delivery) => i18next.t(`owners.deliveries.${delivery}`),
  capacity: (capacity) => i18next.t(`owners.capacities.${capacity}`),
};

/**
 * The totals that the building will have, beside today's and the file's where they differ.
 * @param {{ totals: ImportPreview['totals'] }} props
 */
export function Totals({ totals }) {
  const { t } = useTranslation();
  return (
    <Section title={t('imports.totals')}>
      {totals.map(({ key, before, inFile, total }) => {
        const isOff = inFile !== null && inFile !== total;
        const details = [
          before !== null && before !== total && t('imports.totalToday', { total: formatNumber(before) }),
          isOff && t('imports.totalInFile', { total: formatNumber(inFile) }),
          inFile === null && t('imports.notInFile'),
        ];
        return (
          <Row
            key={key ?? ''}
            title={keyNamed(key)}
            detail={details.filter(Boolean).join(' · ')}
            value={total === null ? t('imports.keyDropped') : formatNumber(total)}
            badge={isOff && <StatusBadge tone="waiting" label={t('imports.totalDiffers')} />}
          />
        );
      })}
    </Section>
  );
}

/** @param {{ changes: ImportPreview['changes'] }} props */
export function Changes({ changes }) {
  const { t } = useTranslation();
  if (changes.count === 0) return null;
  return (
    <Section title={t('imports.changes')}>
      <Excerpt name={t('imports.changes')} list={changes}>
        {({ lotNumber, ownerName, field, key, before, after }, index) => {
          const subject = lotNumber ? lotsNamed([lotNumber]) : ownerOf({ ownerName });
          const name = field === 'key' || field === 'shares' ? keyNamed(key) : t(`imports.fields.${field}`);
          const [was, now] = [before, after].map((value) => value && (FORMATS[field]?.(value) ?? value));
          const detail = t(was ? 'imports.replaced' : 'imports.filledIn', { was, now });
          return <Row key={index} title={`${subject} · ${name}`} detail={detail} />;
        }}
      </Excerpt>
    </Section>
  );
}

/** @param {{ owners: ImportPreview['owners'] }} props */
export function Owners({ owners }) {
  const { t } = useTranslation();
  if (owners.count === 0) return null;
  const title = t('imports.owners', { count: owners.count });
  return (
    <Section title={title}>
      <Excerpt name={title} list={owners}>
        {({ name, code, isNew, lotNumbers, people, address, email, phone }, index) => {
          const contacts = people.length > 1 ? people : [{ name: null, capacity: null, email, phone }];
          const lines = [
            [lotNumbers.length > 0 && lotsNamed(lotNumbers), code && t('imports.code', { code })],
            [address],
            ...contacts.map((person) => [
              person.name,
              person.capacity && FORMATS.capacity(person.capacity),
              person.email,
              person.phone && formatPhone(person.phone),
            ]),
          ].map((parts) => parts.filter(Boolean).join(' · '));
          return (
            <Row
              key={index}
              title={ownerOf({ ownerName: name })}
              detail={lines.filter(Boolean).join('\n')}
              badge={
                <StatusBadge tone={isNew ? 'info' : 'neutral'} label={t(isNew ? 'imports.new' : 'imports.known')} />
              }
            />
          );
        }}
      </Excerpt>
    </Section>
  );
}

/** @param {{ gains: ImportPreview['gains'] }} props */
export function Gains({ gains }) {
  const { t } = useTranslation();
  if (gains.count === 0) return null;
  return (
    <Section title={t('imports.gains')}>
      <Excerpt name={t('imports.gains')} list={gains}>
        {({ email, lotNumbers, needsInvitation }, index) => (
          <Row
            key={index}
            title={email}
            detail={t(needsInvitation ? 'imports.gainIfInvited' : 'imports.gainAtOnce', {
              lots: lotsNamed(lotNumbers),
            })}
          />
        )}
      </Excerpt>
    </Section>
  );
}

/** @param {{ lots: ImportPreview['firstLots'] }} props */
export function FirstLots({ lots }) {
  const { t } = useTranslation();
  if (lots.length === 0) return null;
  return (
    <Section title={t('imports.firstLots')}>
      {lots.map((lot) => {
        const details = [
          lot.type && t(`lots.types.${lot.type}`),
          lot.floor !== null && formatFloor(lot.floor),
          lot.surfaceM2 && t('staff.lot.squareMetres', { surface: lot.surfaceM2 }),
          t('staff.lot.shareCount', { count: lot.shares }),
          ...lot.emails,
        ];
        return (
          <Row
            key={lot.number}
            leading={<SmallPlate text={lot.number} />}
            title={ownerOf(lot)}
            detail={details.filter(Boolean).join(' · ')}
          />
        );
      })}
    </Section>
  );
}
