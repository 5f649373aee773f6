// The lesson records on screen: each lesson's date and slot beside its whole content.
import { lessonKey } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { slotsText } from '../attendance/wording.js';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { CardList } from '../ui/Card.jsx';
import { textRoom } from '../ui/largeText.js';
import { Text } from '../ui/Text.jsx';
import { lessonCountText, presentText, skillsText } from './wording.js';

export function LessonsView({ report, header }) {
  const texts = useTexts();
  return (
    <CardList
      data={report.lessons}
      keyExtractor={({ date, slot }) => lessonKey(date, slot)}
      renderItem={({ item }) => <Lesson students={report.classroom.students} lesson={item} />}
      header={
        <>
          {header}
          <Text kind="label">{lessonCountText(texts, report)}</Text>
        </>
      }
      initialNumToRender={8}
      windowSize={5}
    />
  );
}

function Lesson({ students, lesson }) {
  const texts = useTexts();
  const { t, format } = texts;
  const content = lesson.content?.trim();
  return (
    <View accessible style={styles.lesson}>
      <View style={styles.when}>
        <Text kind="strong">{format.day(lesson.date)}</Text>
        <Text kind="small">{slotsText(texts, [lesson.slot])}</Text>
      </View>
      <View style={styles.what}>
        <Text color={content ? 'text' : 'waiting'}>{content || t('attendance.noContent')}</Text>
        <Text kind="small">{presentText(texts, 'attendance.presentOf', students, lesson)}</Text>
        {lesson.skills?.length > 0 && <Text kind="small">{skillsText(texts, lesson)}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lesson: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  when: { minWidth: textRoom(48) },
  what: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(120) },
});
