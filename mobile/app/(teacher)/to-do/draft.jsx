// A draft that its form can no longer save. Params: `classId`, `form`, and its key as `draft`.
import { classTitle } from '../../../src/classes/wording.js';
import { useReadOnce } from '../../../src/data/reads.js';
import { useToday } from '../../../src/data/useClock.js';
import { useTexts } from '../../../src/i18n/useTexts.js';
import { goBack, useParams } from '../../../src/links.js';
import { DraftDetails } from '../../../src/todo/DraftDetails.jsx';
import { readWholeDraft } from '../../../src/todo/drafts.js';
import { draftTitle } from '../../../src/todo/wording.js';
import { Button } from '../../../src/ui/Button.jsx';
import { Page, Screen } from '../../../src/ui/Screen.jsx';
import { EmptyState, Spinner } from '../../../src/ui/States.jsx';

export default function Draft() {
  const texts = useTexts();
  const today = useToday();
  const { classId, form, draft: key } = useParams();
  const draft = useReadOnce([classId, form, key], (store) =>
    readWholeDraft(store, { classId, form, key }, today),
  );
  const title = draft ? draftTitle(texts, draft) : texts.t('today.draft.title');
  return (
    <Screen title={title} subtitle={draft && classTitle(draft.classroom)}>
      {draft === undefined && <Spinner />}
      {draft === null && (
        <Page>
          <EmptyState icon="file-check-outline" title={texts.t('today.draft.gone')}>
            <Button label={texts.t('outbox.toList')} onPress={goBack} />
          </EmptyState>
        </Page>
      )}
      {draft && <DraftDetails draft={draft} title={title} />}
    </Screen>
  );
}
