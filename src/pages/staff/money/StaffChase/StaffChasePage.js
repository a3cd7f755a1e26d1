import partition from 'lodash/partition';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pastDateRules } from '#domain/accounting/payments';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { useCreation } from '#src/components/form/useCreation';
import { Toggle } from '#src/components/inputs/Toggle';
import { useTicks } from '#src/components/lists/useTicks';
import { formatStep } from '#src/components/money/chasing';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useChaseOwnersMutation, useGetLatePayersQuery } from '#src/redux/money/chasing';
import { formatMoney } from '#src/utils/format';
import { openPage, useExits } from '#src/utils/navigation';

/** @import { ChaseStep, LatePayer } from '#domain/schemas/money/chasing' */

/** @param {{ buildingId: string, step: ChaseStep, payers: LatePayer[], usualYearStart: string }} props */
function ChaseForm({ buildingId, step, payers, usualYearStart }) {
  const { t } = useTranslation();
  const { goBack, replacePage } = useExits();
  const [chase] = useChaseOwnersMutation();
  const [leftOut, reachable] = partition(payers, 'obstacle');
  const { ticked, tickBoxOf } = useTicks(reachable, (payer) => payer.isProposed);
  const { id, describeSaved } = useCreation(({ emailCount, postCount }) => ({
    summary: t('chasing.done', { emailCount, postCount }),
    advice: t('chasing.alreadySent'),
    page: ['StaffArrears', { buildingId }],
  }));
  const today = parisDateOf(new Date());

  /** @param {{ yearStart: string }} values */
  async function send({ yearStart }) {
    const owners = ticked.map((payer) => ({
      id: payer.id,
      seen: { totalCents: payer.totalCents, lastLetterId: payer.reached?.id ?? null },
    }));
    const round = await chase({ id, buildingId, step, yearStart, owners }).unwrap();
    showToast(t('chasing.done', round));
    if (round.postCount > 0) replacePage('StaffChasePile', { buildingId });
    else goBack();
  }

  return (
    <>
      <Text>{t(`chasing.intro.${step}`)}</Text>
      <Form
        initialValues={{ yearStart: usualYearStart }}
        validate={(values) => checkFields(values, { yearStart: pastDateRules(today) })}
        submitLabel={t(`chasing.confirm.${step}`, { count: ticked.length })}
        isSubmitDisabled={ticked.length === 0}
        describeSaved={describeSaved}
        onSubmit={send}
      >
        <View>
          {reachable.map((payer) => (
            <Toggle
              key={payer.id}
              label={`${ownerOf({ ownerName: payer.name })} · ${formatMoney(payer.totalCents)}`}
              detail={`${formatStep(payer.reached)} · ${t(payer.isByEmail ? 'chasing.byEmail' : 'chasing.byPost')}`}
              {...tickBoxOf(payer)}
            />
          ))}
        </View>
        <DateField name="yearStart" label={t('chasing.yearStart')} hint={t('chasing.yearStartHint')} />
        {ticked.length === 0 && <Note text={t('chasing.chooseOne')} />}
      </Form>
      {leftOut.length > 0 && (
        <Section title={t('chasing.leftOut')}>
          {leftOut.map((payer) => (
            <Row
              key={payer.id}
              title={ownerOf({ ownerName: payer.name })}
              detail={t(`chasing.obstacles.${payer.obstacle}`)}
              value={formatMoney(payer.totalCents)}
              onPress={() => openPage('StaffOwner', { ownerAccountId: payer.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffChase'>} props */
export default function StaffChasePage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const step = route.params.step === 'demand' ? 'demand' : 'reminder';
  const query = useGetLatePayersQuery({ buildingId, step });
  return (
    <Screen title={t(`chasing.start.${step}`)} subtitle={query.currentData?.buildingName}>
      <QueryState query={query}>
        {({ items, yearStart }) =>
          items.length > 0 ? (
            <ChaseForm buildingId={buildingId} step={step} payers={items} usualYearStart={yearStart} />
          ) : (
            <EmptyState
              icon={CircleCheck}
              title={t('moneyIn.empty.arrears.title')}
              message={t('moneyIn.empty.arrears.message')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
