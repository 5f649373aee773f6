// An assessment's results: a line for each student, with Next and Save always in reach above the keypad.
import { formOf, isNumeric } from '@caderneta/core';
import { use, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { StorageNotice } from '../data/DraftNotices.jsx';
import { useLeave } from '../data/useLeave.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { pinnedText } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';
import { MoreMenu } from '../ui/MoreMenu.jsx';
import { Footer, Screen } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { assessmentActions, deleteAction } from './actions.js';
import { DeleteDialog } from './DeleteDialog.jsx';
import { DraftStatus } from './DraftStatus.jsx';
import { FillDialog } from './FillDialog.jsx';
import { NextButton } from './NextButton.jsx';
import { ResultsList } from './ResultsList.jsx';
import { StudentResult } from './StudentResult.jsx';
import { ResultsContext, useResults } from './useResults.js';
import { weightText } from './wording.js';

/** `entry` is the assessment's, and `entries` are its results as they stand now. */
export function ResultsEntry({ classroom, entry, opening, entries }) {
  const texts = useTexts();
  const leave = useLeave();
  const results = useResults({ classroom, entry, opening, entries });
  const [student, setStudent] = useState(null);
  const [asking, setAsking] = useState(null);
  const { rule } = classroom;
  const { students, chain, tally, fill } = results;
  const stopAsking = () => setAsking(null);
  // iOS would bring the keypad back after the dialog, over the offer to undo.
  const withoutKeypad = (open) => (subject) => {
    Keyboard.dismiss();
    open(subject);
  };
  const [ask, openStudent] = [withoutKeypad(setAsking), withoutKeypad(setStudent)];
  return (
    <ResultsContext value={results}>
      <Screen
        title={entry.data.title}
        subtitle={dotted(
          classroom.name,
          texts.format.day(entry.data.date),
          weightText(texts, rule, entry.data),
        )}
        actions={<Menu onAsk={ask} />}
      >
        <ResultsList students={students} entries={entries} chain={chain} onOpen={openStudent} onAsk={ask} />
        <Foot />
      </Screen>
      {student && <StudentResult student={student} onStudent={setStudent} />}
      {asking === 'fill' && (
        <FillDialog rule={rule} count={tally.blanks.length} onFill={fill} onClose={stopAsking} />
      )}
      {asking === 'delete' && (
        <DeleteDialog classroom={classroom} entry={entry} onDeleted={leave} onClose={stopAsking} />
      )}
    </ResultsContext>
  );
}

function Menu({ onAsk }) {
  const texts = useTexts();
  const { t } = texts;
  const { sheet, students, entry, lock, tally, clear } = use(ResultsContext);
  const fillable = !lock && tally.blanks.length > 0 && formOf(sheet.classroom.rule) !== 'descriptive';
  return (
    <MoreMenu
      items={[
        fillable && {
          icon: 'format-color-fill',
          title: t('grades.fill.title'),
          onPress: () => onAsk('fill'),
        },
        ...assessmentActions(texts, entry, Boolean(lock)),
        !lock &&
          tally.graded > 0 && { icon: 'eraser', title: t('grades.clearAll'), onPress: () => clear(students) },
        !lock && deleteAction(texts, () => onAsk('delete')),
      ]}
    />
  );
}

function Foot() {
  const { t } = useTexts();
  const { sheet, draft, lock, tally, news, toFix, chain, save } = use(ResultsContext);
  if (lock) return null;
  const kept = draft.status === 'kept';
  return (
    <Footer>
      <StorageNotice draft={draft} />
      {toFix > 0 && (
        <Text kind="label" color="bad" role="alert" aria-live="polite" style={styles.wide} {...pinnedText}>
          {[news, t('grades.toFix', { count: toFix })].filter(Boolean).join(' ')}
        </Text>
      )}
      <DraftStatus draft={draft} />
      {isNumeric(sheet.classroom.rule) && <NextButton chain={chain} />}
      <Button
        pinned
        look={kept && tally.graded === tally.gradable ? 'gold' : 'solid'}
        label={t('common.save')}
        onPress={save}
        style={layout.grow}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({ wide: { width: '100%' } });
