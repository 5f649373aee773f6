// The top of Classes: one day's lessons across her schools, and the arrows to other days.
import { addDays, dueRollCall } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { useTimeOfDay, useToday } from '../data/useClock.js';
import { useReadAhead } from '../data/useReadAhead.js';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Button, IconButton } from '../ui/Button.jsx';
import { RowCard } from '../ui/Card.jsx';
import { pinnedText } from '../ui/largeText.js';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { VisitRow } from './VisitRow.jsx';
import { dayTitle } from './wording.js';

export function Today({ day, onShow }) {
  const { t, format } = useTexts();
  const today = useToday();
  const time = useTimeOfDay();
  const { date, visits, events, schoolDay, nextDate } = day;
  const due = date === today ? dueRollCall(visits, time) : null;
  useReadAhead(due?.classId);
  return (
    <View role="region" aria-label={t('today.agenda')}>
      <DayStepper date={date} today={today} onShow={onShow} />
      <RowCard>
        {events.map(({ label, schools }) => (
          <Row key={label} icon="calendar-star-outline" title={label} detail={format.list(schools)} />
        ))}
        {visits.map((visit) => (
          <VisitRow
            key={visit.classId}
            visit={visit}
            date={date}
            past={date < today}
            when={due?.classId === visit.classId ? due.when : null}
          />
        ))}
        {visits.length === 0 && (
          <Row
            icon="calendar-blank-outline"
            title={t(schoolDay ? 'today.noLessons' : 'today.dayOff')}
            detail={nextDate && t('today.nextLessons', { day: format.weekdayAndDay(nextDate) })}
            onPress={nextDate ? () => onShow(nextDate) : undefined}
          />
        )}
      </RowCard>
    </View>
  );
}

function DayStepper({ date, today, onShow }) {
  const texts = useTexts();
  const { t } = texts;
  return (
    <View style={styles.stepper}>
      <Text
        kind="heading"
        role="heading"
        aria-level={2}
        aria-live="polite"
        style={styles.day}
        {...pinnedText}
      >
        {dayTitle(texts, date, today)}
      </Text>
      {date !== today && <Button pinned look="plain" label={t('today.back')} onPress={() => onShow(today)} />}
      <IconButton
        icon="chevron-left"
        label={t('today.previousDay')}
        onPress={() => onShow(addDays(date, -1))}
      />
      <IconButton icon="chevron-right" label={t('today.nextDay')} onPress={() => onShow(addDays(date, 1))} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginTop: -space.sm, marginRight: -space.sm },
  day: { flex: 1, paddingVertical: space.sm },
});
