import { useTranslation } from 'react-i18next';
import { useMyLots } from '../redux/home';
import { formatLotInBuilding } from '../utils/format';
import { Select } from './Select';

const ALL = 'all';

/** The co-owner's lots, as a selector's options. */
export function useLotOptions() {
  useTranslation();
  return useMyLots().map((lot) => ({ value: lot.id, label: formatLotInBuilding(lot) }));
}

/**
 * Narrows a page to one lot, or to all (`undefined`). An owner of a single lot has nothing to choose, and sees nothing.
 * @param {{ value: string | undefined, onChange: (lotId: string | undefined) => void }} props
 */
export function LotSelect({ value, onChange }) {
  const { t } = useTranslation();
  const lotOptions = useLotOptions();
  if (lotOptions.length < 2) return null;
  return (
    <Select
      label={t('home.lotSelector')}
      isLabelHidden
      options={[{ value: ALL, label: t('lots.all') }, ...lotOptions]}
      value={value ?? ALL}
      onChange={(chosen) => onChange(chosen === ALL ? undefined : chosen)}
    />
  );
}
