import Search from 'lucide-react-native/icons/search';
import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isNear } from '#domain/accounting/bankLines';
import { wordsOf } from '#domain/words';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { Input } from '#src/components/inputs/Input';
import { nameOf } from '#src/components/owners/ownerLabels';
import { Sheet } from '#src/components/sheets/Sheet';
import { forText } from '#src/components/theme';
import { formatShortDate } from '#src/utils/format';
import { describeOwner, describeReceipt, isOwnersMoney, namesOf, summaryOf } from './lineLabels';

/** @import { Allocation, EnteredReceipt } from '#domain/schemas/money/bankLines' */
/** @import { Line, Review } from './useReview' */

/**
 * @typedef {object} EditorProps
 * @property {string} buildingId
 * @property {Line} line
 * @property {Review} review
 * @property {(allocation: Allocation) => void} onChoose
 * @property {() => void} onClose
 */

const OWNERS_SHOWN = 6;
/** So that the search box does not jump as matches come and go. */
const MATCHES_HEIGHT = forText(300);

/**
 * Before anything is typed, the likely owners; then those who owe just that amount.
 * @param {Line} line
 * @param {Review} review
 */
const likelyOwners = ({ ownerAccountId, otherIds, amountCents }, { owners, ownerById }) =>
  uniq([
    ...[ownerAccountId ?? '', ...otherIds].flatMap((id) => ownerById[id] ?? []),
    ...owners.filter(({ dueNowCents }) => dueNowCents === amountCents),
    ...owners,
  ]);

/** @param {EditorProps} props */
export function ChooseSheet({ line, review, onChoose, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [doubt, setDoubt] = useState(/** @type {{ ownerId: string, receipt: EnteredReceipt } | null} */ (null));
  const { amountCents, proposal } = line;
  const wordsById = useMemo(
    () => new Map(review.owners.map(({ id, name, lotNumbers }) => [id, wordsOf([name, ...lotNumbers].join(' '))])),
    [review.owners],
  );
  const typed = wordsOf(text);
  const matches = likelyOwners(line, review).filter(({ id }) =>
    typed.every((start) =>
      wordsById.get(id)?.some((word) => (/^\d+$/.test(start) ? word === start : word.startsWith(start))),
    ),
  );
  const takenIds = new Set(
    review.lines.flatMap((other) => (other.id !== line.id && other.isTicked && other.allocation?.receiptIds) || []),
  );
  const twins = review.receipts.filter(
    (one) => one.amountCents === amountCents && isNear(one, line) && !takenIds.has(one.id),
  );

  /** @param {string} ownerAccountId */
  const createFor = (ownerAccountId) =>
    onChoose(
      proposal?.shares?.[0].ownerAccountId === ownerAccountId
        ? proposal
        : { shares: [{ ownerAccountId, amountCents }] },
    );
  /** @param {string} ownerId */
  function choose(ownerId) {
    const receipt = twins.find(({ ownerAccountIds }) => ownerAccountIds.includes(ownerId));
    if (receipt) setDoubt({ ownerId, receipt });
    else createFor(ownerId);
  }

  return (
    <Sheet isOpen title={t(doubt ? 'bank.choose.sameTitle' : 'bank.choose.title')} onClose={onClose}>
      <Text variant="detail">{summaryOf(line)}</Text>
      {doubt ? (
        <>
          <Row title={namesOf(doubt.receipt.ownerAccountIds, review)} detail={describeReceipt(doubt.receipt)} />
          <Group gap="s">
            <Button label={t('bank.choose.same')} onPress={() => onChoose({ receiptIds: [doubt.receipt.id] })} />
            <Button variant="secondary" label={t('bank.choose.another')} onPress={() => createFor(doubt.ownerId)} />
          </Group>
        </>
      ) : (
        isOwnersMoney(line) && (
          <>
            <Input
              autoFocus
              kind="search"
              icon={Search}
              label={t('bank.choose.search')}
              maxLength={100}
              value={text}
              onChangeText={setText}
              onSubmitEditing={() => typed.length > 0 && matches.length === 1 && choose(matches[0].id)}
            />
            <View style={{ minHeight: MATCHES_HEIGHT }}>
              {matches.slice(0, OWNERS_SHOWN).map((owner) => (
                <Row
                  key={owner.id}
                  title={nameOf(owner)}
                  detail={describeOwner(owner)}
                  onPress={() => choose(owner.id)}
                />
              ))}
              {matches.length === 0 && <Note text={t('common.noResults')} />}
              {matches.length > OWNERS_SHOWN && <Note text={t('staff.search.more')} />}
            </View>
          </>
        )
      )}
      {!doubt && line.debits.length > 0 && (
        <Section title={t(amountCents < 0 ? 'bank.choose.returned' : 'bank.choose.debits')}>
          {line.debits.map(({ id, ownerAccountId, date }) => (
            <Row
              key={id}
              title={namesOf([ownerAccountId], review)}
              detail={t('bank.choose.debitOf', { date: formatShortDate(date) })}
              onPress={() => onChoose({ debitIds: [id] })}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
