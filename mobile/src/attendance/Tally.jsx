// The count beside Save. Slots taken together get a line each when their counts differ.
import { countMarks, sameJson } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { Text } from '../ui/Text.jsx';
import { absencesText, slotsText } from './wording.js';

export function Tally({ students, form }) {
  const texts = useTexts();
  const counts = form.lessons.map(({ marks }) => countMarks(students, { date: form.date, marks }));
  const present = (count) => texts.t('attendance.presentOf', count);
  return (
    <View accessible aria-live="polite" style={styles.tally}>
      {counts.every((count) => sameJson(count, counts[0])) ? (
        <>
          <Text kind="strong">{present(counts[0])}</Text>
          <Text kind="small">{absencesText(texts, counts[0])}</Text>
        </>
      ) : (
        form.lessons.map(({ slot }, index) => (
          <Text key={slot} kind="label">{`${slotsText(texts, [slot])}: ${present(counts[index])}`}</Text>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tally: { flexGrow: 1, flexBasis: 170 } });
