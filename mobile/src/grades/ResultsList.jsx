// The students of results entry, under how far the grading is and over what comes after it.
import { formOf, isNumeric } from '@caderneta/core';
import { memo, use } from 'react';
import { View } from 'react-native';
import { scaleText } from '../classes/wording.js';
import { goesAgain } from '../db/records.js';
import { useTexts } from '../i18n/useTexts.js';
import { RejectionNotice } from '../outbox/RejectionNotice.jsx';
import { NoStudents } from '../periods/NoStudents.jsx';
import { Button } from '../ui/Button.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Progress } from '../ui/Progress.jsx';
import { RollList } from '../ui/RollList.jsx';
import { Text } from '../ui/Text.jsx';
import { editAssessment } from './actions.js';
import { FormNotices } from './FormNotices.jsx';
import { ResultRow } from './ResultRow.jsx';
import { studentIdOf } from './resultsForm.js';
import { ResultsContext } from './useResults.js';

export const ResultsList = memo(function ResultsList({ students, entries, chain, onOpen, onAsk }) {
  const byStudent = new Map(entries.map((entry) => [studentIdOf(entry), entry]));
  return (
    <RollList
      {...chain.listProps}
      data={students}
      renderItem={({ item }) => <ResultRow student={item} entry={byStudent.get(item.id)} onOpen={onOpen} />}
      header={<Top />}
      footer={<End onAsk={onAsk} />}
      empty={<NoStudents />}
    />
  );
});

function Top() {
  const texts = useTexts();
  const { t } = texts;
  const { sheet, entry, entries, draft, outdated, lock, tally } = use(ResultsContext);
  const { rule } = sheet.classroom;
  const { graded, gradable } = tally;
  const progress = t(`grades.progress.${formOf(rule)}`, { graded, count: gradable });
  return (
    <>
      <RejectionNotice
        entries={[entry, ...entries]}
        rule={rule}
        actions={[
          goesAgain(entry) && !lock && { label: t('grades.edit'), onPress: () => editAssessment(entry) },
        ]}
      />
      <FormNotices lock={lock} draft={draft} outdated={outdated} />
      {entry.data.description ? (
        <Text kind="small" numberOfLines={2}>
          {entry.data.description}
        </Text>
      ) : null}
      <View style={layout.tight}>
        <Heading end={isNumeric(rule) && <Text kind="small">{scaleText(texts, rule)}</Text>}>
          {progress}
        </Heading>
        <Progress label={progress} done={graded} total={gradable} />
      </View>
    </>
  );
}

function End({ onAsk }) {
  const { t } = useTexts();
  const { sheet, lock, tally, complete } = use(ResultsContext);
  if (lock || tally.gradable === 0) return null;
  const inLine = formOf(sheet.classroom.rule) !== 'descriptive';
  return (
    <>
      {inLine && <Text kind="small">{t('grades.tapName')}</Text>}
      {inLine && tally.blanks.length > 0 && (
        <Button
          look="outline"
          icon="format-color-fill"
          label={t('grades.fill.title')}
          onPress={() => onAsk('fill')}
        />
      )}
      <Button
        look="outline"
        icon="clipboard-check-outline"
        label={t('grades.markComplete')}
        onPress={complete}
      />
    </>
  );
}
