// A first and a last day, each picked on a calendar.
import { useState } from 'react';
import { View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { Dialog } from '../ui/Dialog.jsx';
import { layout } from '../ui/layout.js';
import { withEnd } from './span.js';

/** `Calendar` is given `date`, `onPick` and the other props. */
export function DateRange({ range, onChange, Calendar, ...calendar }) {
  const { t, format } = useTexts();
  const [picking, setPicking] = useState(null);
  function pick(date) {
    setPicking(null);
    onChange(withEnd(range, picking, date));
  }
  return (
    <View style={layout.wrap}>
      {['from', 'to'].map((end) => (
        <Button
          key={end}
          look="outline"
          icon="calendar-outline"
          label={t(`reports.${end}`, { date: format.day(range[end]) })}
          style={layout.grow}
          onPress={() => setPicking(end)}
        />
      ))}
      {picking && (
        <Dialog flush title={t(`reports.pick.${picking}`)} onClose={() => setPicking(null)}>
          <Calendar {...calendar} date={range[picking]} onPick={pick} />
        </Dialog>
      )}
    </View>
  );
}
