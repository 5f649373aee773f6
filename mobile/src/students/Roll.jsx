// A class's students in roll order, each with the period's attendance. The names do not wait for the figures.
import { attendanceOf, isEnrolledOn, isInPeriod } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { StudentLine } from '../classes/StudentLine.jsx';
import { enrolmentText } from '../classes/wording.js';
import { useToday } from '../data/useClock.js';
import { useTexts } from '../i18n/useTexts.js';
import { NoStudents } from '../periods/NoStudents.jsx';
import { Badge } from '../ui/Badge.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Icon } from '../ui/Icon.jsx';
import { RollList } from '../ui/RollList.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { openStudent } from './openStudent.js';
import { useOverview } from './useOverview.js';
import { WARNING_LOOKS } from './wording.js';

export function Roll({ classroom }) {
  const { t } = useTexts();
  const today = useToday();
  const { period, overview } = useOverview(classroom);
  const { rule, students, partial } = classroom;
  const lessons = overview?.lessons.filter(({ date }) => !period || isInPeriod(period, date));
  const count = students.filter((student) => isEnrolledOn(student, today)).length;
  const column = !partial && (
    <Text kind="small">
      {period ? t('students.attendanceIn', { period: period.name }) : t('students.attendanceInYear')}
    </Text>
  );
  return (
    <RollList
      data={students}
      renderItem={({ item: student }) => (
        <RollLine
          student={student}
          today={today}
          percent={lessons && attendanceOf(rule, student, lessons).percent}
          warnings={overview?.attention.find((each) => each.student.id === student.id)?.warnings}
        />
      )}
      header={students.length > 0 && <Heading end={column}>{t('common.students', { count })}</Heading>}
      empty={<NoStudents />}
      firstRows={13}
    />
  );
}

function RollLine({ student, today, percent, warnings }) {
  const texts = useTexts();
  const { t, format } = texts;
  const away = !isEnrolledOn(student, today);
  return (
    <Touchable onPress={() => openStudent(student)}>
      <StudentLine
        wide
        student={student}
        greyed={away}
        caption={away && enrolmentText(texts, student, today)}
      >
        <View style={styles.end}>
          <View style={styles.figures}>
            {percent !== undefined && (
              <Text kind="label" maxFontSizeMultiplier={1.5}>
                {format.percent(percent)}
              </Text>
            )}
            {warnings && (
              <Badge
                tone={WARNING_LOOKS[warnings[0].kind].tone}
                label={t('students.warnings', { count: warnings.length })}
              />
            )}
          </View>
          <Icon name="chevron-right" color="quiet" />
        </View>
      </StudentLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  end: { flexDirection: 'row', alignItems: 'center' },
  figures: { minWidth: 72, alignItems: 'flex-end' },
});
