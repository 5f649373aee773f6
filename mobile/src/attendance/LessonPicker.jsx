// The roll call's date and slot.
import { hasRollCall } from '@caderneta/core';
import { useState } from 'react';
import { View } from 'react-native';
import { SchoolDayDialog } from '../classes/SchoolDayDialog.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { layout } from '../ui/layout.js';
import { Select } from '../ui/Select.jsx';
import { lessonIn, slotsTogether } from './slots.js';
import { slotsText } from './wording.js';

/** `day` is from slotsOfDay. `together` also offers several slots as one roll call. */
export function LessonPicker({ classroom, date, slots, day, together, onDate, onSlots }) {
  const texts = useTexts();
  const { t, format } = texts;
  const [picking, setPicking] = useState(false);

  const choices = [...day.map(({ slot }) => [slot]), ...(together ? slotsTogether(day) : []), slots];
  const labelOf = (choice) => {
    const name = slotsText(texts, choice);
    const lesson = lessonIn(day, choice[0]);
    return lesson && hasRollCall(classroom.students, lesson)
      ? t('attendance.slotRecorded', { name, count: choice.length })
      : name;
  };
  const options = [...new Map(choices.map((choice) => [choice.join(), labelOf(choice)]))];

  return (
    <View style={layout.wrap}>
      <Button
        look="outline"
        icon="calendar"
        label={format.weekdayAndDay(date)}
        aria-label={`${t('common.date')}: ${format.weekdayAndDay(date)}`}
        onPress={() => setPicking(true)}
        style={layout.grow}
      />
      {day.length > 0 && (
        <Select
          label={t('attendance.slot')}
          value={slots.join()}
          options={options.map(([value, label]) => ({ value, label }))}
          // A phone's picker also reports the choice that it already had, which would open the form afresh.
          onChange={(next) => next !== slots.join() && onSlots(next)}
          style={layout.grow}
        />
      )}
      {picking && (
        <SchoolDayDialog
          title={t('attendance.pickDate')}
          classroom={classroom}
          date={date}
          onPick={onDate}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
