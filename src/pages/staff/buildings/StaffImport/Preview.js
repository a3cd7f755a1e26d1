import { useTranslation } from 'react-i18next';
import { BALANCE_LIST_ROLES, COLUMN_ROLES } from '#domain/property/imports';
import { Banner } from '#src/components/basics/Banner';
import { Columns } from '#src/components/basics/Columns';
import { FactBand } from '#src/components/basics/FactBand';
import { Select } from '#src/components/inputs/Select';
import { formatMoney, formatNumber } from '#src/utils/format';
import { BalanceLines, BalanceTerms } from './Balances';
import { ColumnRoles } from './ColumnRoles';
import { Confirmation } from './Confirmation';
import { Findings } from './Findings';
import { Changes, FirstLots, Gains, Owners, Totals } from './LotPlan';
import { Offers } from './Offers';
import { Questions } from './Questions';
import { TypeQuestions } from './TypeQuestions';

const COUNTS = /** @type {const} */ (['created', 'updated', 'unchanged', 'dropped', 'ownersCreated', 'ownersUpdated']);
const SUMS = /** @type {const} */ (['callCents', 'creditCents']);

/** @param {import('./useImport').DraftProps & { buildingId: string, onDone: () => void }} props */
export function Preview({ buildingId, onDone, ...props }) {
  const { t } = useTranslation();
  const { draft, disabled, onCorrect } = props;
  const { preview, options } = draft;
  const { sheets, balances, problemCount, warningCount } = preview;
  const isSound = problemCount === 0;
  const isOfLots = options.kind === 'lots';
  const figures = [
    ...COUNTS.map((name) => ({ name, figure: preview[name], format: formatNumber })),
    ...SUMS.map((name) => ({ name, figure: balances?.isPosted ? balances[name] : 0, format: formatMoney })),
  ];
  const facts = figures.flatMap(({ name, figure, format }) =>
    figure > 0 ? { label: t(`imports.${name}`), value: format(figure) } : [],
  );
  const hasChosenSheet = options.sheet !== undefined || !preview.problems.some(({ code }) => code === 'severalSheets');

  return (
    <>
      {sheets.length > 1 && (
        <Select
          label={t('imports.sheet')}
          options={sheets.map((label, index) => ({ value: String(index), label }))}
          value={hasChosenSheet ? String(preview.sheet) : null}
          disabled={disabled}
          onChange={(index) => onCorrect({ sheet: Number(index), roles: undefined })}
        />
      )}
      {!isSound && (
        <Banner
          tone="danger"
          title={t('imports.problems', { count: problemCount })}
          message={t('imports.problemsMessage')}
        />
      )}
      {isSound && facts.length > 0 && <FactBand facts={facts} />}
      <Columns>
        <>
          <Findings title={t('imports.toMend')} findings={preview.problems} total={problemCount} />
          <Findings title={t('imports.toCheck')} findings={preview.warnings} total={warningCount} />
          <Questions {...props} />
          <TypeQuestions {...props} />
          <Offers {...props} />
          {isSound && isOfLots && <Totals totals={preview.totals} />}
          {isSound && <Changes changes={preview.changes} />}
          <BalanceTerms {...props} />
          <BalanceLines draft={draft} />
          {isSound && <Gains gains={preview.gains} />}
          {isSound && <Confirmation {...props} buildingId={buildingId} onDone={onDone} />}
        </>
        <>
          <Owners owners={preview.owners} />
          <FirstLots lots={preview.firstLots} />
          {preview.columns.length > 0 && (
            <ColumnRoles
              columns={preview.columns}
              choices={isOfLots ? COLUMN_ROLES : BALANCE_LIST_ROLES}
              disabled={disabled}
              onChange={(roles) => onCorrect({ roles })}
            />
          )}
        </>
      </Columns>
    </>
  );
}
