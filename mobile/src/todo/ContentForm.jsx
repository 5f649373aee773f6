// The content of a day's lessons, without the roll call around it.
import { isBlank } from '@caderneta/core';
import { ContentCard } from '../attendance/ContentCard.jsx';
import { refusalOf, slotsOfForm } from '../attendance/form.js';
import { slotsText } from '../attendance/wording.js';
import { RestoredDraftNotice, StorageNotice } from '../data/DraftNotices.jsx';
import { useToday } from '../data/useClock.js';
import { useDraft } from '../data/useDraft.js';
import { useLeave } from '../data/useLeave.js';
import { capitalised, dotted } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { Footer, Page } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { useToast } from '../ui/Toast.jsx';
import { contentEdits } from './missingContent.js';

export function ContentForm({ classroom, opening }) {
  const texts = useTexts();
  const { t, format } = texts;
  const today = useToday();
  const toast = useToast();
  const leave = useLeave();
  const draft = useDraft(opening.name, opening.saved, opening.restored);
  const { form } = draft;
  const count = form.lessons.length;
  const problem = refusalOf(classroom, form.lessons, contentEdits(classroom.id, form), today);

  async function save() {
    if (!(await draft.save((latest) => ({ edits: contentEdits(classroom.id, latest) })))) return;
    toast(t('today.content.saved', { count }));
    leave();
  }

  return (
    <>
      <Page>
        <Heading>
          {dotted(capitalised(format.longDay(form.date)), count > 0 && slotsText(texts, slotsOfForm(form)))}
        </Heading>
        {count === 0 && <Notice tone="navy" text={t('today.content.filled')} />}
        {problem && <Notice text={problemText(texts, problem)} />}
        <RestoredDraftNotice draft={draft} />
        {(count > 0 || form.content !== '') && (
          <ContentCard
            classroom={classroom}
            date={form.date}
            slot={form.lessons[0]?.slot ?? 1}
            content={form.content}
            skills={form.skills}
            readOnly={count === 0 || problem?.code === 'periodClosed'}
            onChange={(fields) => draft.change((latest) => ({ ...latest, ...fields }))}
          />
        )}
        {count > 1 && <Text kind="small">{t('today.content.together', { lessons: count })}</Text>}
      </Page>
      <Footer>
        <StorageNotice draft={draft} />
        <Button
          label={t('common.save')}
          disabled={count === 0 || Boolean(problem) || isBlank(form.content)}
          onPress={save}
          style={layout.grow}
        />
      </Footer>
    </>
  );
}
