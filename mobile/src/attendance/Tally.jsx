// The count beside Save, with anyone whom Save would leave unmarked.
import { countMarks, isEnrolledOn, sameJson } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { pinnedText } from '../ui/largeText.js';
import { Text } from '../ui/Text.jsx';
import { slotsOfForm } from './form.js';
import { absencesText, presenceText, slotsText } from './wording.js';

export function Tally({ students, form }) {
  const texts = useTexts();
  const { date, lessons } = form;
  const counts = lessons.map(({ marks }) => countMarks(students, { date, marks }));
  const alike = counts.every((count) => sameJson(count, counts[0]));
  const unmarked = students.filter(
    (student) => isEnrolledOn(student, date) && lessons.some(({ marks }) => !marks[student.id]),
  ).length;
  return (
    <View accessible aria-live="polite" style={styles.tally}>
      <Text kind="strong" {...pinnedText}>
        {presenceText(texts, counts)}
      </Text>
      {unmarked > 0 ? (
        <Text kind="small" color="waiting" {...pinnedText}>
          {texts.t('attendance.unmarkedCount', { count: unmarked })}
        </Text>
      ) : (
        <Text kind="small" {...pinnedText}>
          {alike ? absencesText(texts, counts[0]) : slotsText(texts, slotsOfForm(form))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tally: { flexGrow: 1, flexBasis: 170 } });
