import { useTranslation } from 'react-i18next';
import { Choice } from '#src/components/inputs/Choice';

/** @typedef {'upcoming' | 'past'} MeetingPeriod */

/** @type {MeetingPeriod[]} */
const PERIODS = ['upcoming', 'past'];

/** @param {{ value: MeetingPeriod, onChange: (period: MeetingPeriod) => void }} props */
export function MeetingPeriodChoice(props) {
  const { t } = useTranslation();
  const options = PERIODS.map((value) => ({ value, label: t(`meetings.periods.${value}`) }));
  return <Choice {...props} label={t('meetings.period')} isLabelHidden options={options} />;
}
