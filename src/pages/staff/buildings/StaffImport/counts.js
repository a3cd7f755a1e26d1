import { t } from 'i18next';

/**
 * What an import did, in a line: "2 lots importés, 1 invitation créée".
 * @param {import('#domain/schemas/imports').ImportCounts} counts
 */
export function describeCounts({ created, updated, dropped, ownersUpdated, revoked, invitations, entries }) {
  const counts = { lots: created + updated, dropped, ownersUpdated, revoked, invitations, entries };
  const parts = Object.entries(counts).flatMap(([name, count]) =>
    count > 0 ? t(`imports.done.${name}`, { count }) : [],
  );
  return parts.join(', ') || t('imports.done.other');
}
