// The roll call of one date and its slot or slots: one line for each student, and Save always in reach.
import { isEnrolledOn, lessonKey } from '@caderneta/core';
import { useState } from 'react';
import { SchoolDayDialog } from '../classes/SchoolDayDialog.jsx';
import { StorageNotice } from '../data/DraftNotices.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { RollList } from '../ui/RollList.jsx';
import { Footer } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { ContentCard } from './ContentCard.jsx';
import { slotsOfForm } from './form.js';
import { LessonActions } from './LessonActions.jsx';
import { LessonNotices } from './LessonNotices.jsx';
import { LessonPicker } from './LessonPicker.jsx';
import { MarkLine } from './MarkLine.jsx';
import { slotsOfDay } from './slots.js';
import { StudentDialog } from './StudentDialog.jsx';
import { Tally } from './Tally.jsx';
import { useRollCall } from './useRollCall.js';
import { marksAcross } from './wording.js';

/** `entries` are the day's lessons as they stand now, deleted ones too. `onChoose` takes the next params. */
export function RollCallForm({ classroom, opening, entries, onChoose }) {
  const texts = useTexts();
  const { t } = texts;
  const { date } = opening.saved;
  const slots = slotsOfForm(opening.saved);
  const own = entries.filter(({ key }) => slots.some((slot) => key === lessonKey(date, slot)));
  const { draft, problem, mark, markAllPresent, note, write, save, remove } = useRollCall(
    classroom,
    opening,
    own,
  );
  const [student, setStudent] = useState(null);
  const [moving, setMoving] = useState(false);

  const { form } = draft;
  const { lessons, movedFrom, conflictIds } = form;
  const [{ slot, saved }] = lessons;
  const readOnly = Boolean(problem || (movedFrom && saved));
  // On a day with no roll call, a list of Present marks would look like a record.
  const listed = !readOnly || Boolean(saved) || draft.status !== 'clean';
  const deletable = Boolean(saved) && !movedFrom && problem?.code !== 'periodClosed';
  const move = deletable && lessons.length === 1 && !conflictIds ? () => setMoving(true) : null;
  const actions = deletable && <LessonActions form={form} onMove={move} onDelete={remove} />;
  const choose = (next) =>
    onChoose({ date, slots: '', move: movedFrom?.key ?? '', from: opening.name.key, ...next });
  const enrolled = classroom.students.filter((each) => isEnrolledOn(each, date)).length;
  const markable = !readOnly && enrolled > 0;

  const header = (
    <>
      <LessonPicker
        classroom={classroom}
        date={date}
        slots={slots}
        day={slotsOfDay(classroom, date, entries)}
        together={!movedFrom && !conflictIds}
        onDate={(next) => next !== date && choose({ date: next })}
        onSlots={(next) => choose({ slots: next })}
      />
      <LessonNotices
        classroom={classroom}
        opening={opening}
        draft={draft}
        problem={problem}
        entries={movedFrom ? [] : own}
        onMove={move}
        onChoose={choose}
      />
      {opening.sheHadDeleted && actions}
      {listed && (
        <>
          <ContentCard
            classroom={classroom}
            date={date}
            slot={slot}
            content={form.content}
            skills={form.skills}
            readOnly={readOnly}
            onChange={write}
          />
          <Heading
            end={
              markable && (
                <Button
                  look="plain"
                  icon="check-all"
                  label={t('attendance.allPresent')}
                  onPress={markAllPresent}
                />
              )
            }
          >
            {t('common.students', { count: enrolled })}
          </Heading>
        </>
      )}
    </>
  );

  return (
    <>
      <RollList
        firstRows={8}
        data={listed ? classroom.students : []}
        renderItem={({ item }) => (
          <MarkLine
            student={item}
            date={date}
            {...marksAcross(texts, lessons, item.id)}
            note={form.notes[item.id]}
            readOnly={readOnly}
            onMark={mark}
            onOpen={setStudent}
          />
        )}
        header={header}
        empty={listed ? <Text color="quiet">{t('attendance.noStudents')}</Text> : null}
        footer={
          <>
            {markable && <Text kind="small">{t('attendance.tapName', { count: lessons.length })}</Text>}
            {!opening.sheHadDeleted && actions}
          </>
        }
      />
      <Footer>
        <StorageNotice draft={draft} />
        {listed && enrolled > 0 && <Tally students={classroom.students} form={form} />}
        <Button pinned label={t('common.save')} disabled={readOnly} onPress={save} style={layout.grow} />
      </Footer>
      {student && (
        <StudentDialog
          student={student}
          form={form}
          readOnly={readOnly}
          onMark={mark}
          onNote={note}
          onClose={() => setStudent(null)}
        />
      )}
      {moving && (
        <SchoolDayDialog
          title={t('attendance.moveTo')}
          classroom={classroom}
          date={date}
          onPick={(next) => choose({ date: next, move: lessonKey(date, slot) })}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
