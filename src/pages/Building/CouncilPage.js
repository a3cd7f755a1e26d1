import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Fact } from '#src/components/basics/Fact';
import { Note } from '#src/components/basics/Note';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetCouncilFiguresQuery } from '#src/redux/buildings/council';
import { useMyLots } from '#src/redux/home';
import { statusOf } from '#src/utils/errors';
import { formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @param {{ budget: import('#domain/schemas/building/council').CouncilFigures['budgets'][number] }} props */
function Budget({ budget: { label, lines, totalCents, calledCents } }) {
  const { t } = useTranslation();
  return (
    <Section title={label}>
      {lines.map((line) => (
        <Fact key={line.id} label={line.label || label} value={formatMoney(line.amountCents)} />
      ))}
      <Row
        title={t('council.budgetTotal')}
        detail={t('council.called', { amount: formatMoney(calledCents) })}
        value={formatMoney(totalCents)}
      />
    </Section>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'Council'>} props */
export default function CouncilPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const query = useGetCouncilFiguresQuery(buildingId);
  const name = useMyLots().find((lot) => lot.buildingId === buildingId)?.building.name;
  if (statusOf(query.error) === 404) {
    return (
      <Screen title={t('menu.Council')} subtitle={name} onRefresh={query.refetch}>
        <EmptyState icon={Landmark} title={t('council.noSeat')} message={t('council.noSeatMessage')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('menu.Council')} subtitle={name} onRefresh={query.refetch}>
      <Row
        icon={FileText}
        title={t('council.documents')}
        detail={t('council.documentsDetail')}
        onPress={() => openPage('Documents', { buildingId, audience: 'council' })}
      />
      <QueryState query={query}>
        {({ arrearsCents, budgets }) => (
          <>
            <Plate
              overline={t('council.arrears')}
              amount={formatMoney(arrearsCents)}
              detail={t('council.arrearsDetail')}
            />
            {budgets.map((budget) => (
              <Budget key={budget.id} budget={budget} />
            ))}
            {budgets.length === 0 && <Note text={t('council.noBudget')} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
