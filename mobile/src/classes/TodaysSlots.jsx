// The top of a class's home: today's lessons, and the way into the roll call.
import { agendaOf, isSchoolDay, slotsOn } from '@caderneta/core';
import { View } from 'react-native';
import { useEntries } from '../data/reads.js';
import { useToday } from '../data/useClock.js';
import { useReadAhead } from '../data/useReadAhead.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';

export function TodaysSlots({ classroom }) {
  const { t } = useTexts();
  const today = useToday();
  const entries = useEntries(classroom.id, 'lesson', { prefix: today });
  useReadAhead(classroom.id);
  const [visit] = agendaOf([{ ...classroom, lessons: (entries ?? []).map(({ data }) => data) }], today);
  return (
    <Card>
      <View style={layout.tight}>
        <Text kind="strong" role="heading" aria-level={2}>
          {t('classes.todaysLessons')}
        </Text>
        {!visit && <NoLessons classroom={classroom} today={today} />}
        {visit?.slots.map(({ slot, time, counts }) => (
          <View key={slot} style={layout.line}>
            <Icon
              name={counts ? 'check-circle' : 'clock-outline'}
              color={counts ? 'good' : 'quiet'}
              size={16}
            />
            <Text kind="small" style={layout.fill}>
              {dotted(
                time
                  ? t('attendance.slotAt', { slot, time })
                  : t('attendance.slots', { count: 1, slots: slot }),
                counts && t('attendance.presentOf', counts),
              )}
            </Text>
          </View>
        ))}
      </View>
      <Button
        icon="account-check-outline"
        label={t('attendance.title')}
        onPress={() => openClass(classroom.id, 'roll-call')}
      />
    </Card>
  );
}

function NoLessons({ classroom, today }) {
  const { t, format } = useTexts();
  const next = Object.keys(classroom.days)
    .sort()
    .find((date) => date > today && slotsOn(classroom, date).length > 0);
  return (
    <Text kind="small">
      {dotted(
        t(isSchoolDay(classroom, today) ? 'classes.noLessonToday' : 'classes.dayOffToday'),
        classroom.days[today]?.label,
        next && t('classes.nextLesson', { date: format.weekdayAndDay(next) }),
      )}
    </Text>
  );
}
