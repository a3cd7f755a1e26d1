import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '#src/components/inputs/Select';
import { useMyLots } from '#src/redux/home';
import { formatLotInBuilding } from '#src/utils/format';

const ALL = 'all';

/** Several pages have the same selector, and wording 200 lots takes longer than drawing one of them. */
const wordLots = lruMemoize(
  /** @param {import('#domain/schemas/home').HomeLot[]} lots @param {string} _language */
  (lots, _language) => lots.map((lot) => ({ value: lot.id, label: formatLotInBuilding(lot) })),
);

/** The co-owner's lots, as a selector's options. */
export const useLotOptions = () => wordLots(useMyLots(), useTranslation().i18n.language);

/**
 * Narrows a page to one lot, or to all (`undefined`). An owner of a single lot has nothing to choose, and sees nothing.
 * @param {{ value: string | undefined, onChange: (lotId: string | undefined) => void }} props
 */
export function LotSelect({ value, onChange }) {
  const { t } = useTranslation();
  const lotOptions = useLotOptions();
  const options = useMemo(() => [{ value: ALL, label: t('lots.all') }, ...lotOptions], [lotOptions, t]);
  if (lotOptions.length < 2) return null;
  return (
    <Select
      label={t('home.lotSelector')}
      isLabelHidden
      options={options}
      value={value ?? ALL}
      onChange={(chosen) => onChange(chosen === ALL ? undefined : chosen)}
    />
  );
}
