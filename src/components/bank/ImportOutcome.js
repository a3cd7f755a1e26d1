import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { BuildingSelect } from '#src/components/buildings/BuildingField';
import { Choice } from '#src/components/inputs/Choice';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { codeOf, currentOf, describeError } from '#src/utils/errors';

/** @import { NamedAccount, StatementImported, Unclear } from '#domain/schemas/money/bankStatements' */
/** @import { Upload } from './useStatementImport' */

const PROBLEMS_SHOWN = 8;

/** @param {{ title: string, imported: StatementImported }} props */
function Imported({ title, imported: { imports, skippedAccounts } }) {
  const { t } = useTranslation();
  const lines = imports.map(({ buildingName, addedCount, knownCount }) => {
    const added = addedCount > 0 ? t('bank.outcome.added', { count: addedCount }) : t('bank.outcome.nothingNew');
    const known = knownCount > 0 && t('bank.outcome.known', { count: knownCount });
    return `${buildingName} · ${[added, known].filter(Boolean).join(', ')}`;
  });
  const skipped = skippedAccounts.map((number) => t('bank.outcome.skipped', { number }));
  return (
    <Banner tone={skipped.length > 0 ? 'waiting' : 'info'} title={title} message={[...lines, ...skipped].join('\n')} />
  );
}

/** @param {{ title: string, upload: Upload }} props */
function Doubts({ title, upload: { error, request, isLoading, sendAgain } }) {
  const { t } = useTranslation();
  const { questions, problems } = /** @type {Unclear} */ (currentOf(error));
  if (problems.length > 0) {
    return (
      <Banner tone="danger" title={title} message={describeError(error)}>
        {problems.slice(0, PROBLEMS_SHOWN).map(({ row, column, message }, index) => (
          <Text key={index} variant="detail">
            {[row && t('imports.row', { row }), column, message].filter(Boolean).join(' · ')}
          </Text>
        ))}
        {problems.length > PROBLEMS_SHOWN && <Text variant="detail">{t('bank.outcome.moreProblems')}</Text>}
      </Banner>
    );
  }
  const [{ id, message, choices }] = questions;
  return (
    <>
      <Banner tone="waiting" title={title} message={t('bank.outcome.question')} />
      <Choice
        key={id}
        isFinal
        label={message}
        options={choices}
        value={null}
        disabled={isLoading}
        onChange={(value) => sendAgain({ answers: { ...request?.answers, [id]: value } })}
      />
    </>
  );
}

/** @param {{ title: string, upload: Upload }} props */
function OtherAccount({ title, upload: { error, request, isLoading, sendAgain } }) {
  const { t } = useTranslation();
  const { accounts } = /** @type {{ accounts: NamedAccount[] }} */ (currentOf(error));
  const lines = accounts.map(({ number, buildingName }) =>
    buildingName ? t('bank.outcome.whose', { number, buildingName }) : t('bank.outcome.nobodys', { number }),
  );
  return (
    <Banner tone="danger" title={title} message={[describeError(error), ...lines].join('\n')}>
      {!!request?.buildingId && accounts.some(({ buildingId }) => buildingId) && (
        <Button
          isCompact
          variant="secondary"
          label={t('bank.outcome.sendThere')}
          isBusy={isLoading}
          onPress={() => sendAgain({ buildingId: undefined })}
        />
      )}
    </Banner>
  );
}

/**
 * What became of the last file, unless it simply went to review.
 * @param {{ upload: Upload }} props
 */
export function ImportOutcome({ upload }) {
  const { request, data, error, isLoading, sendAgain } = upload;
  const title = request?.file.name ?? '';
  if (data) return <Imported title={title} imported={data} />;
  if (codeOf(error) === 'statement_unclear') return <Doubts title={title} upload={upload} />;
  if (codeOf(error) === 'statement_other_account') return <OtherAccount title={title} upload={upload} />;
  if (codeOf(error) !== 'statement_needs_building')
    return <ErrorBanner error={error} onRetry={request && (() => sendAgain({}))} />;
  return (
    <>
      <Banner tone="waiting" title={title} message={describeError(error)} />
      <BuildingSelect value={null} disabled={isLoading} onChange={(buildingId) => sendAgain({ buildingId })} />
    </>
  );
}
