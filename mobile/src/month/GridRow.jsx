// One student's cells. A cell is a single Text and a row's marks are a single string, to keep both cheap.
import { displayName, isEnrolledOn, markOf } from '@caderneta/core';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { markLooks } from '../attendance/MarkToggle.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { colors, fonts } from '../theme.js';
import { marksIn } from './form.js';
import { cellWords, lessonText } from './wording.js';

function stateOfCell(student, column, form) {
  if (!isEnrolledOn(student, column.date)) return 'away';
  if (column.problem) return 'locked';
  const touched = form.lessons[column.key];
  return touched?.saved && touched.marks[student.id] !== touched.saved.marks[student.id] ? 'changed' : 'open';
}

/** `mark:state` for each of `columns`, with commas between. */
export const cellsOf = (student, columns, form) =>
  columns
    .map((column) => {
      const mark = markOf(student, { date: column.date, marks: marksIn(form, column) });
      return `${mark ?? 'none'}:${stateOfCell(student, column, form)}`;
    })
    .join();

/** `cells` is from cellsOf, for the columns that begin at `from`. */
export const GridRow = memo(function GridRow({ student, columns, from, cells, size, onPress }) {
  const texts = useTexts();
  return (
    <View style={styles.row}>
      {cells
        .split(',')
        .map(
          (cell, index) =>
            cell !== '' && (
              <Cell
                key={columns[from + index].key}
                texts={texts}
                student={student}
                column={columns[from + index]}
                cell={cell}
                size={size}
                onPress={onPress}
              />
            ),
        )}
    </View>
  );
});

const Cell = memo(function Cell({ texts, student, column, cell, size, onPress }) {
  const [mark, state] = cell.split(':');
  const { letter, spoken } = cellWords(texts, mark, state);
  const square = {
    width: size,
    height: size,
    fontSize: size / 3,
    lineHeight: size - (state === 'changed' ? 6 : 1),
  };
  return (
    <Text
      role="button"
      aria-label={`${displayName(student)}, ${lessonText(texts, column)}: ${spoken}`}
      allowFontScaling={false}
      onPress={() => onPress(column, student)}
      style={[styles.cell, square, markLooks[mark], styles[state], state === 'locked' && lockedInks[mark]]}
    >
      {letter}
    </Text>
  );
});

const greyed = { backgroundColor: colors.page, borderColor: colors.border, color: colors.quiet };

const lockedInks = StyleSheet.create({ absent: { color: colors.bad }, justified: { color: colors.waiting } });

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: {
    borderRightWidth: 1,
    borderBottomWidth: 1,
    fontFamily: fonts.bold,
    textAlign: 'center',
    userSelect: 'none',
  },
  open: { borderColor: colors.border },
  changed: { borderWidth: 3, borderRightWidth: 3, borderBottomWidth: 3, borderColor: colors.navy },
  locked: greyed,
  away: { ...greyed, fontFamily: fonts.regular },
});
