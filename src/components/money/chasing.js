import i18next from 'i18next';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { useCancelChaseLetterMutation } from '#src/redux/money/chasing';
import { formatDate } from '#src/utils/format';

/** @import { ChaseLetter } from '#domain/schemas/money/chasing' */

/** Relance envoyée par e-mail le 5 janvier 2027 @param {Pick<ChaseLetter, 'step' | 'status' | 'sentOn'> | null} letter */
export const formatStep = (letter) =>
  letter
    ? `${i18next.t(`chasing.steps.${letter.step}`)} ${i18next.t(`chasing.statuses.${letter.status}`, { date: letter.sentOn && formatDate(letter.sentOn) })}`
    : i18next.t('chasing.notChased');

/** @param {{ letter: ChaseLetter }} props */
export function CancelLetterButton({ letter }) {
  const { t } = useTranslation();
  const [cancel] = useCancelChaseLetterMutation();
  return (
    <RemoveButton
      icon={CircleX}
      label={t('chasing.cancel.label', { letter: `${letter.ownerName}, ${formatStep(letter)}` })}
      title={t('chasing.cancel.title')}
      message={t('chasing.cancel.message')}
      confirmLabel={t('chasing.cancel.confirm')}
      doneMessage={t('chasing.cancel.done')}
      onRemove={() => cancel(letter.id).unwrap()}
    />
  );
}
