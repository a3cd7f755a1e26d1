import { useTranslation } from 'react-i18next';
import { keyNameRules } from '#domain/property/buildings';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { useSeen } from '#src/components/form/useSeen';
import { PreviewSheet } from '#src/components/sheets/PreviewSheet';
import { Sheet } from '#src/components/sheets/Sheet';
import {
  untilGone,
  useGetCostKeyQuery,
  useRemoveCostKeyMutation,
  useRenameCostKeyMutation,
} from '#src/redux/buildings/removals';
import { formatNumber } from '#src/utils/format';

/** @typedef {{ costKey: import('#domain/schemas/buildings').CostKey, onClose: () => void }} Props */

/** @param {Props} props */
export function RenameKeySheet({ costKey, onClose }) {
  const { t } = useTranslation();
  const [rename] = useRenameCostKeyMutation();
  return (
    <Sheet isOpen title={t('costKeys.renameTitle')} onClose={onClose}>
      <RecordForm
        record={costKey}
        toValues={({ name }) => ({ name })}
        validate={(values) => checkFields(values, { name: keyNameRules })}
        onChange={(changes) => rename(changes).unwrap()}
        onSaved={() => {
          showToast(t('common.saved'));
          onClose();
        }}
        submitLabel={t('common.save')}
      >
        <TextField name="name" label={t('costKeys.name')} hint={t('costKeys.renameHint')} />
      </RecordForm>
    </Sheet>
  );
}

/** @param {Props} props */
export function RemoveKeySheet({ costKey: { id, totalShares }, onClose }) {
  const { t } = useTranslation();
  const query = useGetCostKeyQuery(id);
  const asSeen = useSeen({ totalShares });
  const [remove] = useRemoveCostKeyMutation();

  async function confirm() {
    await asSeen((seen) => untilGone(remove({ id, seenTotalShares: seen.totalShares })));
    showToast(t('costKeys.removed'));
  }

  return (
    <PreviewSheet
      title={t('costKeys.removeTitle')}
      query={query}
      onClose={onClose}
      questionOf={(key) =>
        key.isInUse
          ? { obstacle: t('errors.key_in_use') }
          : {
              title: t('costKeys.removeQuestion', { name: key.name }),
              message: t('costKeys.removeMessage', { count: key.lotCount, total: formatNumber(key.totalShares) }),
              confirmLabel: t('removals.confirm'),
              isDestructive: true,
              onConfirm: confirm,
            }
      }
    />
  );
}
