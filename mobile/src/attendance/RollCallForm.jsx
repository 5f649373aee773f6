// The roll call of one date and its slot or slots: one line for each student, and Save always in reach.
import { isEnrolledOn } from '@caderneta/core';
import { useState } from 'react';
import { SchoolDayDialog } from '../classes/SchoolDayDialog.jsx';
import { RestoredDraftNotice, StorageNotice } from '../data/DraftNotices.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { RejectionNotice } from '../outbox/RejectionNotice.jsx';
import { Button } from '../ui/Button.jsx';
import { CardList } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Footer } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { ContentCard } from './ContentCard.jsx';
import { LessonActions } from './LessonActions.jsx';
import { LessonNotice } from './LessonNotice.jsx';
import { LessonPicker } from './LessonPicker.jsx';
import { MarkLine } from './MarkLine.jsx';
import { slotsOfDay, slotsOfForm } from './opening.js';
import { StudentDialog } from './StudentDialog.jsx';
import { Tally } from './Tally.jsx';
import { useRollCall } from './useRollCall.js';
import { marksAcross } from './wording.js';

/** `entries` are the day's lessons as they stand now. `onChoose` takes the route's next params. */
export function RollCallForm({ classroom, opening, entries, onChoose }) {
  const texts = useTexts();
  const { t } = texts;
  const { draft, problem, mark, markAllPresent, note, write, save } = useRollCall(classroom, opening);
  const [student, setStudent] = useState(null);
  const [moving, setMoving] = useState(false);

  const { form } = draft;
  const { date, lessons, movedFrom } = form;
  const [{ slot, saved, basedOn }] = lessons;
  const entry = saved && !movedFrom ? entries.find(({ data }) => data.slot === slot) : undefined;
  const readOnly = Boolean(problem || (movedFrom && saved));
  // On a day with no roll call, a list of Present marks would look like a record.
  const listed = !readOnly || Boolean(saved || opening.restored);
  const movable = entry && problem?.code !== 'periodClosed';
  const enrolled = classroom.students.filter((each) => isEnrolledOn(each, date)).length;

  const header = (
    <>
      <LessonPicker
        classroom={classroom}
        date={date}
        slots={slotsOfForm(opening.saved)}
        day={slotsOfDay(classroom, date, entries)}
        together={!movedFrom}
        onDate={(next) => onChoose({ date: next, slots: '' })}
        onSlots={(slots) => onChoose({ date, slots })}
      />
      {entry && (
        <RejectionNotice
          entries={[entry]}
          actions={[movable && { label: t('attendance.move'), onPress: () => setMoving(true) }]}
        />
      )}
      <LessonNotice classroom={classroom} form={form} problem={problem} entry={entry} />
      <RestoredDraftNotice draft={draft} outdated={opening.outdated} />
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
              !readOnly && (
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
      <CardList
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
        footer={
          <>
            {!readOnly && <Text kind="small">{t('attendance.tapName', { count: lessons.length })}</Text>}
            {movable && (
              <LessonActions
                entry={{ ...entry, basedOn }}
                draftName={opening.name}
                onMove={() => setMoving(true)}
              />
            )}
          </>
        }
      />
      <Footer>
        <StorageNotice draft={draft} />
        {listed && <Tally students={classroom.students} form={form} />}
        <Button label={t('common.save')} disabled={readOnly} onPress={save} style={layout.grow} />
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
          onPick={(next) => onChoose({ date: next, slots: '', move: entry.key })}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
