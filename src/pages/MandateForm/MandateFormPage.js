import Landmark from 'lucide-react-native/icons/landmark';
import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { needsAddress, paperMandateRules, signedMandateRules } from '#domain/accounting/debits';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { SwitchField } from '#src/components/form/SwitchField';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { useFormField, useFormValue } from '#src/components/form/useFormField';
import { useSeen } from '#src/components/form/useSeen';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetMandatesQuery, useGiveMandateMutation } from '#src/redux/money/debits';
import { useUser } from '#src/redux/users/session';
import { useExits } from '#src/utils/navigation';

/** @import { AccountDebits, Creditor, NewMandate } from '#domain/schemas/money/debits' */

function AbroadFields() {
  const { t } = useTranslation();
  if (!needsAddress(useFormValue('iban'))) return null;
  return (
    <>
      <Text>{t('debits.form.abroad')}</Text>
      <TextField name="bic" label={t('debits.form.bic')} kind="code" />
      <TextField name="street" label={t('debits.form.street')} />
      <TextField name="city" label={t('debits.form.city')} />
      <TextField name="country" label={t('debits.form.country')} hint={t('debits.form.countryHint')} kind="code" />
    </>
  );
}

function PaperFields() {
  const { t } = useTranslation();
  return (
    <>
      <DateField name="signedOn" label={t('debits.signedOn')} />
      <SectionTitle title={t('debits.form.earlier')} />
      <TextField
        isOptional
        name="reference"
        label={t('debits.reference')}
        hint={t('debits.form.referenceHint')}
        kind="code"
      />
      <DateField isOptional name="lastUsedOn" label={t('debits.form.lastUsedOn')} />
    </>
  );
}

/** @param {{ creditor: Creditor }} props */
function Consent({ creditor }) {
  const { t } = useTranslation();
  const { error } = useFormField('isAccepted');
  return (
    <Group>
      <Text>{t('debits.form.covers')}</Text>
      {['authority', 'refund', 'rights'].map((part) => (
        <Text key={part} variant="detail" color="secondary">
          {t(`debits.wording.${part}`, { creditor: creditor.name })}
        </Text>
      ))}
      <SwitchField name="isAccepted" role="checkbox" label={t('debits.form.accept')} />
      {!!error && <Text color="danger">{error}</Text>}
    </Group>
  );
}

/** @param {{ account: AccountDebits, creditor: Creditor }} props */
function MandateForm({ account: { ownerAccountId, ownerName, mandate }, creditor }) {
  const { t } = useTranslation();
  const isStaff = useUser().role === 'staff';
  const { popTo } = useExits();
  const [giveMandate] = useGiveMandateMutation();
  const withSeen = useSeen({ mandateId: mandate?.id ?? null, creditorId: creditor.creditorId });
  const { id, describeSaved } = useCreation((saved) => ({
    summary: t('debits.form.saved', { maskedIban: saved.maskedIban }),
    advice: t('debits.form.savedAdvice'),
    page: isStaff ? ['StaffOwner', { ownerAccountId }] : ['Mandate'],
  }));
  const today = parisDateOf(new Date());

  /** @param {NewMandate} values */
  async function save(values) {
    const filled = /** @type {NewMandate} */ (pickBy(values));
    await withSeen((seen) => giveMandate({ ...filled, id, ownerAccountId, seen }).unwrap());
    showToast(t('debits.form.done'));
    if (isStaff) popTo('StaffOwner', { ownerAccountId });
    else popTo('Mandate', {});
  }

  return (
    <Form
      initialValues={{ debtorName: mandate?.debtorName ?? ownerName }}
      validate={(values) => checkFields(values, isStaff ? paperMandateRules(today) : signedMandateRules)}
      submitLabel={t('debits.form.submit', { context: isStaff ? 'staff' : undefined })}
      describeSaved={describeSaved}
      onSubmit={save}
    >
      <View>
        <Fact label={t('debits.creditor')} value={`${creditor.name}, ${creditor.address}`} />
        <Fact label={t('debits.creditorId')} value={creditor.creditorId} />
      </View>
      {mandate && mandate.id !== id && (
        <Banner message={t('debits.form.replaces', { maskedIban: mandate.maskedIban })} />
      )}
      <TextField name="debtorName" kind="name" label={t('debits.holder')} />
      <TextField name="iban" label={t('debits.form.iban')} hint={t('debits.form.ibanHint')} kind="code" />
      <AbroadFields />
      {isStaff ? <PaperFields /> : <Consent creditor={creditor} />}
    </Form>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'MandateForm'>} props */
export default function MandateFormPage({ route }) {
  const { t } = useTranslation();
  const query = useGetMandatesQuery({ ownerAccountId: route.params.ownerAccountId });
  const shown = query.currentData?.items[0];
  return (
    <Screen title={t('debits.form.title')} subtitle={shown && `${shown.ownerName} · ${shown.buildingName}`}>
      <QueryState query={query}>
        {({ items: [account] }) =>
          account.canSign && account.creditor ? (
            <MandateForm account={account} creditor={account.creditor} />
          ) : (
            <EmptyState icon={Landmark} title={t(account.creditor ? 'errors.no_lot_left' : 'debits.unavailable')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
