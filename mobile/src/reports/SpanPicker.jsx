// Chooses a report's dates: a period, the whole year, or a first and a last day.
import { SchoolCalendar } from '../classes/SchoolCalendar.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { Select } from '../ui/Select.jsx';
import { DateRange } from './DateRange.jsx';
import { DATES, periodSpan, YEAR } from './span.js';

/** `onChange` is given what changed in her choice: its `value`, or its `from` and `to`. */
export function SpanPicker({ classroom, span, byPeriod, onChange }) {
  const { t } = useTexts();
  const periods = classroom.periods.map((period) => ({
    value: periodSpan(period).value,
    label: period.name,
  }));
  const others = [
    { value: YEAR, label: t('reports.wholeYear') },
    { value: DATES, label: t('reports.dates') },
  ];
  return (
    <>
      <Select
        label={t('common.period')}
        value={span.value}
        options={byPeriod ? periods : [...periods, ...others]}
        onChange={(value) => onChange({ value })}
      />
      {span.value === DATES && (
        <DateRange range={span} onChange={onChange} Calendar={SchoolCalendar} classroom={classroom} />
      )}
    </>
  );
}
