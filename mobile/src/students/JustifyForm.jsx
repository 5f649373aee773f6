// Before a justification: its dates, the lessons that will change, and those that cannot.
import { RestoredDraftNotice, StorageNotice } from '../data/DraftNotices.jsx';
import { useEntries } from '../data/reads.js';
import { useDraft } from '../data/useDraft.js';
import { useWrite } from '../data/useWrite.js';
import { useTexts } from '../i18n/useTexts.js';
import { DateRange } from '../reports/DateRange.jsx';
import { Button } from '../ui/Button.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Footer, Page } from '../ui/Screen.jsx';
import { EmptyState, Spinner } from '../ui/States.jsx';
import { Text } from '../ui/Text.jsx';
import { AttendanceCalendar } from './AttendanceCalendar.jsx';
import { planJustification, saveMarks } from './justifying.js';
import { JustifyLessons } from './JustifyLessons.jsx';

/** The form, which is also its draft, is `{ from, to }`. `onSaved` takes `{ range, saved }`. */
export function JustifyForm({ profile, name, offered, restored, onSaved }) {
  const { t } = useTexts();
  const write = useWrite();
  const draft = useDraft(name, offered, restored);
  const range = draft.form;
  const entries = useEntries(profile.classroom.id, 'lesson', range);
  const { changes, blocked, edits } = planJustification(profile, entries ?? [], range);
  const count = changes.length;
  const listed = count + blocked.length;
  const save = () =>
    write(
      (store) => saveMarks(store, edits, { dropDrafts: [name] }),
      (saved) => onSaved({ range, saved }),
    );
  return (
    <>
      <Page>
        <RestoredDraftNotice draft={draft} />
        <Text color="quiet">{t('students.justify.lead')}</Text>
        <DateRange
          range={range}
          onChange={(next) => draft.change(() => next)}
          Calendar={AttendanceCalendar}
          profile={profile}
        />
        {!entries && <Spinner />}
        {entries && listed === 0 && (
          <EmptyState
            icon="calendar-check-outline"
            title={t('students.justify.none')}
            text={t('students.justify.onlyRecorded')}
          />
        )}
        {blocked.length > 0 && (
          <>
            <Heading>{t('students.justify.blocked', { count: blocked.length })}</Heading>
            <JustifyLessons
              items={blocked}
              badge={{ tone: 'bad', icon: 'lock-outline', label: t('students.day.absent') }}
            />
            <Text kind="small">{t('students.justify.toOffice')}</Text>
          </>
        )}
        {count > 0 && (
          <>
            <Heading>{t('students.justify.changes', { count })}</Heading>
            <JustifyLessons
              items={changes}
              badge={{ tone: 'waiting', icon: 'arrow-right', label: t('students.day.justified') }}
            />
          </>
        )}
        {listed > 0 && <Text kind="small">{t('students.justify.onlyRecorded')}</Text>}
      </Page>
      <Footer>
        <StorageNotice draft={draft} />
        <Button
          pinned
          label={t('students.justify.confirm', { count })}
          disabled={count === 0}
          style={layout.grow}
          onPress={save}
        />
      </Footer>
    </>
  );
}
