import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pastDateRules } from '#domain/accounting/payments';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { EmptyState } from '#src/components/basics/EmptyState';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { ScopeChoice, useScope } from '#src/components/desk/ScopeChoice';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { Toggle } from '#src/components/inputs/Toggle';
import { itemsOf } from '#src/components/lists/PagedList';
import { useEveryPage } from '#src/components/lists/useEveryPage';
import { useTicks } from '#src/components/lists/useTicks';
import { CancelLetterButton } from '#src/components/money/chasing';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetChaseLettersInfiniteQuery, useRecordPostingMutation } from '#src/redux/money/chasing';
import { formatMoney } from '#src/utils/format';

/** @import { ChaseLetter } from '#domain/schemas/money/chasing' */

/** @param {{ buildingId?: string, letters: ChaseLetter[] }} props */
function Pile({ buildingId, letters }) {
  const { t } = useTranslation();
  const scope = useScope();
  const [recordPosting] = useRecordPostingMutation();
  const { ticked, tickBoxOf } = useTicks(letters, (letter) => !letter.isOutdated);
  const today = parisDateOf(new Date());

  /** @param {{ date: string }} values */
  async function save({ date }) {
    await recordPosting({ ids: ticked.map(({ id }) => id), date }).unwrap();
    showToast(t('chasing.pile.done'));
  }

  return (
    <>
      <DownloadButton
        icon={Printer}
        label={t('chasing.pile.print')}
        path={`/chase-letters/pile?${new URLSearchParams(buildingId ? { buildingId } : { scope })}`}
        fileName={`${t('chasing.pile.title')}.pdf`}
      />
      <View>
        {letters.map((letter) => (
          <View key={letter.id} style={styles.line}>
            <View style={styles.tick}>
              <Toggle
                label={`${ownerOf(letter)} · ${formatMoney(letter.amountCents)}`}
                detail={
                  letter.isOutdated
                    ? t('chasing.pile.outdated')
                    : `${t(`chasing.steps.${letter.step}`)} · ${letter.buildingName}`
                }
                {...tickBoxOf(letter)}
              />
            </View>
            <CancelLetterButton letter={letter} />
          </View>
        ))}
      </View>
      <Form
        initialValues={{ date: today }}
        validate={(values) => checkFields(values, { date: pastDateRules(today) })}
        submitLabel={t('chasing.pile.confirm', { count: ticked.length })}
        isSubmitDisabled={ticked.length === 0}
        onSubmit={save}
      >
        <DateField name="date" label={t('chasing.pile.date')} />
      </Form>
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffChasePile'>} props */
export default function StaffChasePilePage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const query = useGetChaseLettersInfiniteQuery({ buildingId, scope: useScope(buildingId), toPost: true, limit: 200 });
  // Every letter that is printed must be in view.
  useEveryPage(query);
  return (
    <Screen title={t('chasing.pile.title')}>
      {!buildingId && <ScopeChoice />}
      <QueryState query={query}>
        {(data) =>
          itemsOf(data).length > 0 ? (
            <Pile buildingId={buildingId} letters={itemsOf(data)} />
          ) : (
            <EmptyState icon={Mail} title={t('chasing.pile.emptyTitle')} message={t('chasing.pile.emptyMessage')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' }, tick: { flex: 1 } });
