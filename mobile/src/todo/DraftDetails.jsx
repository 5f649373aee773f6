// A draft that can no longer be saved: why, what it holds, and the ways to share or discard it.
import { useState } from 'react';
import { useLeave } from '../data/useLeave.js';
import { useWrite } from '../data/useWrite.js';
import { dropDraft } from '../db/drafts.js';
import { useTexts } from '../i18n/useTexts.js';
import { DiscardDialog } from '../outbox/DiscardDialog.jsx';
import { RecordField } from '../outbox/RecordField.jsx';
import { ShareFieldsButton } from '../outbox/ShareRecordButton.jsx';
import { Button } from '../ui/Button.jsx';
import { CardList } from '../ui/Card.jsx';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { Footer } from '../ui/Screen.jsx';
import { draftFields } from './draftFields.js';

export function DraftDetails({ draft, title }) {
  const texts = useTexts();
  const { t } = texts;
  const write = useWrite();
  const leave = useLeave();
  const [asking, setAsking] = useState(false);
  const fields = draftFields(texts, draft);
  return (
    <>
      <CardList
        data={fields}
        keyExtractor={(_field, index) => String(index)}
        renderItem={({ item }) => <RecordField label={item.label} value={item.value} />}
        header={
          draft.obstacle && (
            <Notice
              icon="lock-outline"
              title={t(`today.draft.obstacle.${draft.obstacle}`)}
              text={t('today.draft.stuck')}
            />
          )
        }
        // It holds no control, so a keyboard could not otherwise scroll it.
        tabIndex={0}
      />
      <Footer>
        <ShareFieldsButton classroom={draft.classroom} title={title} fields={fields} style={layout.grow} />
        <Button
          look="outline"
          color="bad"
          label={t('common.discard')}
          onPress={() => setAsking(true)}
          style={layout.grow}
        />
      </Footer>
      {asking && (
        <DiscardDialog
          onDiscard={() => write((store) => dropDraft(store, draft), leave)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
