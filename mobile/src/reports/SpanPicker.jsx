// Chooses a report's dates: a period, the whole year, or a first and a last day.
import { useState } from 'react';
import { View } from 'react-native';
import { SchoolDayDialog } from '../classes/SchoolDayDialog.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { layout } from '../ui/layout.js';
import { Select } from '../ui/Select.jsx';
import { DATES, periodSpan, withEnd, YEAR } from './span.js';

/** `choice` is what `chosenSpan` takes, and `span` what it gives. */
export function SpanPicker({ classroom, choice, span, today, byPeriod, onChange }) {
  const { t, format } = useTexts();
  const [picking, setPicking] = useState(null);
  const options = [
    ...classroom.periods.map((period) => ({ value: periodSpan(period).value, label: period.name })),
    { value: YEAR, label: t('reports.wholeYear') },
    { value: DATES, label: t('reports.dates') },
  ];
  // The dates that a school office asks for are most often this month's.
  const thisMonth = { from: `${today.slice(0, 8)}01`, to: today };
  return (
    <>
      <Select
        label={t('common.period')}
        value={span.value}
        options={byPeriod ? options.slice(0, classroom.periods.length) : options}
        onChange={(value) => onChange({ ...thisMonth, ...choice, value })}
      />
      {span.value === DATES && (
        <View style={layout.wrap}>
          {['from', 'to'].map((end) => (
            <Button
              key={end}
              look="outline"
              label={t(`reports.${end}`, { date: format.date(span[end]) })}
              onPress={() => setPicking(end)}
              style={layout.half}
            />
          ))}
        </View>
      )}
      {picking && (
        <SchoolDayDialog
          title={t(`reports.pick.${picking}`)}
          classroom={classroom}
          date={span[picking]}
          onPick={(date) => onChange({ ...choice, ...withEnd(span, picking, date) })}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
