// The two dates of a medical note, picked on the student's own calendar so that the absences are in sight.
import { useState } from 'react';
import { View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { withEnd } from '../reports/span.js';
import { Button } from '../ui/Button.jsx';
import { Dialog } from '../ui/Dialog.jsx';
import { layout } from '../ui/layout.js';
import { AttendanceCalendar } from './AttendanceCalendar.jsx';

export function JustifyRange({ profile, range, onChange }) {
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
          label={t(`students.justify.${end}`, { date: format.day(range[end]) })}
          style={layout.half}
          onPress={() => setPicking(end)}
        />
      ))}
      {picking && (
        <Dialog flush title={t(`students.justify.pick.${picking}`)} onClose={() => setPicking(null)}>
          <AttendanceCalendar profile={profile} date={range[picking]} onPick={pick} />
        </Dialog>
      )}
    </View>
  );
}
