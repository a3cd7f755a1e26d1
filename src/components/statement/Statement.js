import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '#src/components/basics/Group';
import { Choice } from '#src/components/inputs/Choice';
import { Entries } from './Entries';
import { Years } from './Years';

const VIEWS = /** @type {const} */ (['entries', 'years']);

/**
 * An owner account's entries with their running balance, or its years, for the owner and for staff. It goes inside a
 * page that scrolls, with a `StatementPdfButton` wherever that page keeps its actions.
 * @param {Parameters<typeof Entries>[0] & { firstView?: (typeof VIEWS)[number] }} props
 */
export function Statement({ ownerAccountId, firstView = 'entries', ...entries }) {
  const { t } = useTranslation();
  const [view, setView] = useState(firstView);
  return (
    <Group gap="l">
      <Choice
        label={t('statement.views.label')}
        isLabelHidden
        options={VIEWS.map((value) => ({ value, label: t(`statement.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'entries' ? (
        <Entries ownerAccountId={ownerAccountId} {...entries} />
      ) : (
        <Years ownerAccountId={ownerAccountId} />
      )}
    </Group>
  );
}
