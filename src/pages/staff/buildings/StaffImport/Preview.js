import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Columns } from '#src/components/basics/Columns';
import { FactBand } from '#src/components/basics/FactBand';
import { SmallPlate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { ownerOf } from '#src/components/buildings/LotRow';
import { Select } from '#src/components/inputs/Select';
import { formatFloor, formatNumber } from '#src/utils/format';
import { ColumnRoles } from './ColumnRoles';
import { Confirmation } from './Confirmation';
import { Findings } from './Findings';
import { TypeQuestions } from './TypeQuestions';

/** @import { ImportOptions, ImportPreview } from '#domain/schemas/imports' */

/** @param {{ lots: ImportPreview['firstLots'] }} props */
function FirstLots({ lots }) {
  const { t } = useTranslation();
  return (
    <Section title={t('imports.firstLots')}>
      {lots.map((lot) => {
        const details = [
          lot.type && t(`lots.types.${lot.type}`),
          lot.floor !== null && formatFloor(lot.floor),
          lot.surfaceM2 && t('staff.lot.squareMetres', { surface: lot.surfaceM2 }),
          t('staff.lot.shareCount', { count: lot.shares }),
          ...lot.emails,
        ];
        return (
          <Row
            key={lot.number}
            leading={<SmallPlate text={lot.number} />}
            title={ownerOf(lot)}
            detail={details.filter(Boolean).join(' · ')}
          />
        );
      })}
    </Section>
  );
}

/**
 * @param {object} props
 * @param {string} props.buildingId
 * @param {import('./useImport').Draft} props.draft
 * @param {boolean} props.isBusy A correction is being previewed.
 * @param {(changes: ImportOptions) => void} props.onCorrect
 * @param {() => void} props.onDone
 */
export function Preview({ buildingId, draft, isBusy, onCorrect, onDone }) {
  const { t } = useTranslation();
  const { preview, options } = draft;
  const { sheets, problemCount, warningCount } = preview;
  const facts = [
    ...['created', 'updated', 'unchanged'].flatMap((label) => {
      const count = preview[/** @type {'created' | 'updated' | 'unchanged'} */ (label)];
      return count > 0 ? { label: t(`imports.${label}`), value: formatNumber(count) } : [];
    }),
    ...preview.totals.map(({ key, total }) => ({
      label: key === null ? t('staff.lot.generalShares') : t('staff.lot.keyShares', { name: key }),
      value: formatNumber(total),
    })),
  ];
  const hasChosenSheet = options.sheet !== undefined || !preview.problems.some(({ code }) => code === 'severalSheets');

  return (
    <>
      {sheets.length > 1 && (
        <Select
          label={t('imports.sheet')}
          options={sheets.map((label, index) => ({ value: String(index), label }))}
          value={hasChosenSheet ? String(preview.sheet) : null}
          disabled={isBusy}
          onChange={(index) => onCorrect({ sheet: Number(index), roles: undefined })}
        />
      )}
      {problemCount > 0 && (
        <Banner
          tone="danger"
          title={t('imports.problems', { count: problemCount })}
          message={t('imports.problemsMessage')}
        />
      )}
      {problemCount === 0 && <FactBand facts={facts} />}
      <Columns>
        <>
          {problemCount > 0 && (
            <Findings title={t('imports.toMend')} findings={preview.problems} total={problemCount} />
          )}
          {warningCount > 0 && (
            <Findings title={t('imports.toCheck')} findings={preview.warnings} total={warningCount} />
          )}
          <TypeQuestions draft={draft} disabled={isBusy} onCorrect={onCorrect} />
          {problemCount === 0 && (
            <Confirmation buildingId={buildingId} draft={draft} disabled={isBusy} onDone={onDone} />
          )}
          {preview.firstLots.length > 0 && <FirstLots lots={preview.firstLots} />}
        </>
        {preview.columns.length > 0 && (
          <ColumnRoles columns={preview.columns} disabled={isBusy} onChange={(roles) => onCorrect({ roles })} />
        )}
      </Columns>
    </>
  );
}
