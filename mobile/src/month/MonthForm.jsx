// A month of roll calls on one sheet, like the paper register, with one Save for all that she touched.
import { studentsInRange } from '@caderneta/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RestoredDraftNotice, StorageNotice } from '../data/DraftNotices.jsx';
import { useToday } from '../data/useClock.js';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Button, IconButton } from '../ui/Button.jsx';
import { pinnedText } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { Footer, Page } from '../ui/Screen.jsx';
import { EmptyState } from '../ui/States.jsx';
import { Text } from '../ui/Text.jsx';
import { ColumnDialog } from './ColumnDialog.jsx';
import { stateOfColumn } from './ColumnHead.jsx';
import { columnsOf, lessonToRepeat, lockedKeys, outdatedColumns } from './form.js';
import { Grid } from './Grid.jsx';
import { OtherMonthsNotice } from './OtherMonthsNotice.jsx';
import { useMonth } from './useMonth.js';

/** `entries` are the month's lessons as they stand now, and `drafts` those of all the class's months. */
export function MonthForm({ classroom, month, entries, drafts }) {
  const today = useToday();
  const columns = columnsOf(classroom, month, entries, today);
  const students = studentsInRange(classroom.students, {
    from: `${month}-01`,
    to: `${month}-31`,
    lessons: entries.flatMap(({ data }) => data ?? []),
  });
  const restored = drafts.find(({ key }) => key === month)?.body;
  const unsavedMonths = drafts
    .map(({ key }) => key)
    .filter((key) => key !== month)
    .sort();
  return (
    <Sheet
      opening={{ classroom, month, restored, today }}
      unsavedMonths={unsavedMonths}
      students={students}
      columns={columns}
    />
  );
}

function Sheet({ opening, unsavedMonths, students, columns }) {
  const { t } = useTexts();
  const { draft, tap, markAllPresent, repeat, revert, undo, save } = useMonth(opening);
  const [openKey, setOpenKey] = useState(null);
  const { form } = draft;
  const isBlank = (column) => stateOfColumn(column, form) === 'blank';
  const opened = columns.find(({ key }) => key === openKey);
  const locked = lockedKeys(columns, form);
  const toSave = Object.keys(form.lessons).length - locked.length;
  const lacking = (columns.length === 0 && 'noLessons') || (students.length === 0 && 'noStudents');

  function tapColumn(column) {
    if (isBlank(column) && !lessonToRepeat(columns, form, column)) markAllPresent(column);
    else setOpenKey(column.key);
  }

  return (
    <>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        style={styles.above}
        contentContainerStyle={[layout.column, styles.notices]}
      >
        <Notices columns={columns} draft={draft} locked={locked} onRevert={revert} />
        <OtherMonthsNotice months={unsavedMonths} />
        {!lacking && (
          <Text kind="small" {...pinnedText}>
            {hintOf(t, columns)}
          </Text>
        )}
      </ScrollView>
      {lacking ? (
        <Page>
          <EmptyState
            icon="calendar-blank-outline"
            title={t(`month.${lacking}`)}
            text={t('month.tryAnother')}
          />
        </Page>
      ) : (
        <Grid students={students} columns={columns} form={form} onCell={tap} onColumn={tapColumn} />
      )}
      <Footer>
        <StorageNotice draft={draft} />
        <Count toSave={toSave} blank={columns.filter(isBlank).length} />
        <IconButton icon="undo" label={t('common.undo')} disabled={!undo} onPress={undo} />
        <Button pinned label={t('common.save')} disabled={toSave === 0} onPress={save} style={layout.grow} />
      </Footer>
      {opened && (
        <ColumnDialog
          classroom={opening.classroom}
          column={opened}
          form={form}
          earlier={lessonToRepeat(columns, form, opened)}
          onRepeat={repeat}
          onAllPresent={markAllPresent}
          onRevert={revert}
          onClose={() => setOpenKey(null)}
        />
      )}
    </>
  );
}

function hintOf(t, columns) {
  if (columns.some(({ problem }) => !problem)) return t('month.hint');
  return t(
    columns.some(({ problem }) => problem.code === 'periodClosed') ? 'problems.periodClosed' : 'month.toCome',
  );
}

function Notices({ columns, draft, locked, onRevert }) {
  const { t, format } = useTexts();
  const outdated = outdatedColumns(columns, draft.form);
  const daysOf = (lessons) => format.list([...new Set(lessons.map(({ date }) => format.day(date)))]);
  return (
    <>
      {locked.length > 0 && (
        <Notice
          text={t('month.locked', { days: daysOf(locked.map((key) => draft.form.lessons[key])) })}
          actions={[{ label: t('month.dropLocked'), onPress: () => onRevert(locked) }]}
        />
      )}
      {outdated.length > 0 && draft.status !== 'saving' && (
        <Notice
          text={t('month.outdated', { days: daysOf(outdated) })}
          actions={[{ label: t('month.takeNewer'), onPress: () => onRevert(outdated.map(({ key }) => key)) }]}
        />
      )}
      <RestoredDraftNotice draft={draft} />
    </>
  );
}

function Count({ toSave, blank }) {
  const { t } = useTexts();
  return (
    <View accessible aria-live="polite" style={styles.count}>
      <Text kind="strong" {...pinnedText}>
        {t('month.toSave', { count: toSave })}
      </Text>
      {blank > 0 && (
        <Text kind="small" {...pinnedText}>
          {t('month.blank', { count: blank })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Notices scroll in their own space, so that on a small phone they never push the grid out of sight.
  above: { flexGrow: 0, flexShrink: 0, maxHeight: '34%' },
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  count: { flexGrow: 1, flexBasis: 130 },
});
