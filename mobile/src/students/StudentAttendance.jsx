// A student's attendance: day by day on a calendar, and summed up by period.
import { StyleSheet, View } from 'react-native';
import { absencesText } from '../attendance/wording.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { justifiedText } from '../reports/wording.js';
import { space } from '../theme.js';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { AttendanceCalendar } from './AttendanceCalendar.jsx';

export function StudentAttendance({ profile }) {
  const texts = useTexts();
  const { t, format } = texts;
  const marked = profile.periods.filter(({ attendance }) => attendance.marked > 0);
  return (
    <>
      <Heading>{t('students.attendance')}</Heading>
      <RowCard>
        <View style={styles.calendar}>
          <AttendanceCalendar profile={profile} />
        </View>
        {marked.map(({ period, attendance }) => (
          <Row
            key={period.id}
            title={period.name}
            detail={dotted(
              t('students.lessons', { count: attendance.marked }),
              absencesText(texts, attendance),
            )}
            end={<Text kind="strong">{format.percent(attendance.percent)}</Text>}
          />
        ))}
      </RowCard>
      <Text kind="small">
        {profile.days.length > 0 ? justifiedText(texts, profile.classroom.rule) : t('students.noMarks')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ calendar: { padding: space.xs, paddingBottom: space.md } });
