import { useTranslation } from 'react-i18next';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { Note } from '#src/components/basics/Note';
import { Section, SectionTitle } from '#src/components/basics/Section';
import { showToast } from '#src/components/basics/Toast';
import { RecordForm } from '#src/components/form/RecordForm';
import { MailingFields } from '#src/components/owners/MailingFields';
import { checkAgainstSaved, mailingValuesOf, toMailing } from '#src/components/owners/mailingValues';
import { OwnerFacts } from '#src/components/owners/OwnerFacts';
import { OwnerPeople } from '#src/components/owners/OwnerPeople';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetOwnRecordQuery, useUpdateOwnerMutation } from '#src/redux/buildings/owners';
import { useExits } from '#src/utils/navigation';

/** @param {{ owner: import('#domain/schemas/owners/ownerRecord').OwnerRecord }} props */
function MailingForm({ owner }) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const [update] = useUpdateOwnerMutation();
  return (
    <Group gap="l">
      <SectionTitle title={t('owners.mailing')} />
      <RecordForm
        record={owner}
        toValues={mailingValuesOf}
        toFields={toMailing}
        validate={(values) => checkAgainstSaved(toMailing(values), toMailing(mailingValuesOf(owner)))}
        onChange={(changes) => update(changes).unwrap()}
        onSaved={() => {
          showToast(t('common.saved'));
          goBack();
        }}
        submitLabel={t('common.save')}
      >
        <MailingFields isOwn />
      </RecordForm>
    </Group>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'OwnerRecord'>} props */
export default function OwnerRecordPage({ route }) {
  const { t } = useTranslation();
  const query = useGetOwnRecordQuery(route.params.ownerAccountId);
  return (
    <Screen title={t('owners.own.title')} subtitle={query.currentData?.buildingName}>
      <QueryState query={query}>
        {(owner) => (
          <>
            <MailingForm key={owner.id} owner={owner} />
            <OwnerPeople people={owner.people} />
            <Section title={t('owners.own.keptByFirm')}>
              {!!owner.name && <Fact label={t('owners.name')} value={owner.name} />}
              {owner.lotNumbers.length > 0 && <Fact label={t('owners.own.lots')} value={owner.lotNumbers.join(', ')} />}
              <OwnerFacts owner={owner} />
              <Note text={t('owners.own.askFirm')} />
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
