import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { HOLD_REASONS } from '#domain/accounting/chasing';
import { Group } from '#src/components/basics/Group';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { Choice } from '#src/components/inputs/Choice';
import { itemsOf } from '#src/components/lists/PagedList';
import { CancelLetterButton, formatStep } from '#src/components/money/chasing';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import {
  useChangeChaseHoldMutation,
  useGetChaseHoldQuery,
  useGetChaseLettersInfiniteQuery,
} from '#src/redux/money/chasing';
import { formatDate, formatMoney } from '#src/utils/format';

/** @param {{ letter: import('#domain/schemas/money/chasing').ChaseLetter }} props */
function LetterRow({ letter }) {
  const { t } = useTranslation();
  const { openFile } = useOpenFile();
  const fileName = `${t(`chasing.steps.${letter.step}`)} ${letter.createdAt.slice(0, 10)}.pdf`;
  return (
    <Row
      title={formatStep(letter)}
      value={formatMoney(letter.amountCents)}
      trailingIcon={Download}
      onPress={() => openFile({ path: `/chase-letters/${letter.id}/file`, fileName })}
      actions={(letter.status === 'toPost' || letter.status === 'posted') && <CancelLetterButton letter={letter} />}
    />
  );
}

/** @param {{ owner: import('#domain/schemas/owners/ownerRecord').StaffOwner }} props */
export function OwnerChasing({ owner: { id: ownerAccountId, dueNowCents } }) {
  const { t } = useTranslation();
  const letters = itemsOf(useGetChaseLettersInfiniteQuery({ ownerAccountId }).currentData);
  const reply = useGetChaseHoldQuery(ownerAccountId).currentData;
  const [changeHold, { error }] = useChangeChaseHoldMutation();
  if (!reply || (dueNowCents === 0 && !reply.hold && letters.length === 0)) return null;
  const seen = { reason: reply.hold?.reason ?? null };
  return (
    <Section title={t('chasing.history')}>
      {letters.map((letter) => (
        <LetterRow key={letter.id} letter={letter} />
      ))}
      {letters.length === 0 && <Note text={t('chasing.notChased')} />}
      <Group gap="s">
        <Choice
          label={t('chasing.hold.label')}
          hint={reply.hold ? t('chasing.hold.since', { date: formatDate(reply.hold.since) }) : undefined}
          options={
            /** @type {const} */ (['none', ...HOLD_REASONS]).map((value) => ({
              value,
              label: t(`chasing.hold.${value}`),
            }))
          }
          value={seen.reason ?? 'none'}
          onChange={(value) => changeHold({ ownerAccountId, reason: value === 'none' ? null : value, seen })}
        />
        <ErrorBanner error={error} />
      </Group>
    </Section>
  );
}
