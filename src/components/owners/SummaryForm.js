import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { Form } from '#src/components/form/Form';
import { codeOf } from '#src/utils/errors';
import { formatDate, formatMoney } from '#src/utils/format';
import { lotsOf } from './ownerLabels';

/** @import { CallLine, Sight, SightChange } from '#domain/schemas/owners/sight' */

/** @typedef {{ fingerprint: string, people: SightChange[] }} Summary */

const STALE_CODES = ['summary_changed', 'sale_built_upon'];

/** @param {Sight} sight */
const inWords = ({ lotNumbers, tenantCount, documentCount, statement, building }) =>
  [
    lotNumbers.length > 0 && lotsOf({ lotNumbers }),
    tenantCount > 0 && i18next.t('ownership.sight.tenants', { count: tenantCount }),
    documentCount > 0 && i18next.t('ownership.sight.documents', { count: documentCount }),
    statement && i18next.t('ownership.sight.statement'),
    building && i18next.t('ownership.sight.building'),
  ]
    .filter(Boolean)
    .join(' · ');

/** @param {{ people: SightChange[], side: 'gains' | 'loses' }} props */
function People({ people, side }) {
  const { t } = useTranslation();
  const rows = people.flatMap(({ name, email, [side]: sight }, index) =>
    sight ? (
      <Row key={index} title={name ?? email} detail={name ? email : t('ownership.sight.invited')}>
        <Text variant="detail">{inWords(sight)}</Text>
      </Row>
    ) : (
      []
    ),
  );
  return (
    <Section title={t(`ownership.sight.${side}`)}>
      {rows.length > 0 ? rows : <Note text={t('ownership.sight.nobody')} />}
    </Section>
  );
}

/** @param {{ calls: CallLine[] }} props */
export function CallLines({ calls }) {
  const { t } = useTranslation();
  const totalCents = calls.reduce((total, { amountCents }) => total + amountCents, 0);
  return (
    <>
      {calls.map(({ id, label, lotNumber, dueDate, amountCents }) => (
        <Row
          key={id}
          title={label}
          detail={`${lotsOf({ lotNumbers: [lotNumber] })} · ${t('staff.terms.dueOn', { date: formatDate(dueDate) })}`}
          value={formatMoney(amountCents)}
        />
      ))}
      {calls.length > 1 && <Row title={t('staff.terms.total')} value={formatMoney(totalCents)} />}
    </>
  );
}

/**
 * What a change of owner will do, ending with who loses and gains sight of what, and the button that does it.
 * @param {object} props
 * @param {Summary} props.summary
 * @param {string} props.submitLabel
 * @param {(seen: { fingerprint: string }) => Promise<unknown>} props.onConfirm
 * @param {() => unknown} props.onStale Fetches the summary again, when the server says that it has changed.
 * @param {boolean} [props.startsUnsaved]
 * @param {import('#src/components/page/ErrorBanner').DescribeSaved} [props.describeSaved]
 * @param {import('react').ReactNode} [props.footer]
 * @param {import('react').ReactNode} props.children
 */
export function SummaryForm({ summary: { fingerprint, people }, onConfirm, onStale, footer, children, ...props }) {
  const confirm = () =>
    onConfirm({ fingerprint }).catch(async (error) => {
      if (STALE_CODES.includes(codeOf(error) ?? '')) await onStale();
      throw error;
    });
  return (
    <Form {...props} isDestructive onSubmit={confirm}>
      {children}
      <People people={people} side="loses" />
      <People people={people} side="gains" />
      {footer}
    </Form>
  );
}
