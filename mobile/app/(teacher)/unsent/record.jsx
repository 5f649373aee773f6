// One unsent record: why it is still here, what it holds, and what she can do with it.
import { useState } from 'react';
import { useLeave } from '../../../src/data/useLeave.js';
import { useWrite } from '../../../src/data/useWrite.js';
import { discardEdits } from '../../../src/db/edits.js';
import { useTexts } from '../../../src/i18n/useTexts.js';
import { DiscardDialog } from '../../../src/outbox/DiscardDialog.jsx';
import { GroupScreen } from '../../../src/outbox/GroupScreen.jsx';
import { isLocked } from '../../../src/outbox/locked.js';
import { editInstead } from '../../../src/outbox/openRecord.js';
import { useUnsent } from '../../../src/outbox/reads.js';
import { RecordField } from '../../../src/outbox/RecordField.jsx';
import { RejectionNotice } from '../../../src/outbox/RejectionNotice.jsx';
import { ShareRecordButton } from '../../../src/outbox/ShareRecordButton.jsx';
import { sectionOf, SECTIONS } from '../../../src/outbox/UnsentSection.jsx';
import { recordFields } from '../../../src/outbox/wording.js';
import { Button } from '../../../src/ui/Button.jsx';
import { RowCard } from '../../../src/ui/Card.jsx';
import { layout } from '../../../src/ui/layout.js';
import { Notice } from '../../../src/ui/Notice.jsx';
import { Footer, Page } from '../../../src/ui/Screen.jsx';

export default function UnsentRecord() {
  return <GroupScreen groups={useUnsent().groups} Details={Details} />;
}

function Details({ group }) {
  const texts = useTexts();
  const { t } = texts;
  const write = useWrite();
  const leave = useLeave();
  const [asking, setAsking] = useState(false);
  const section = sectionOf(group);
  const datas = group.entries.map(({ data }) => data);
  const fields = recordFields(texts, group, datas);
  const deletions = datas.filter((data) => data === null).length;
  return (
    <>
      <Page tabIndex={0}>
        {section === 'rejected' ? (
          <RejectionNotice entries={group.entries} rule={group.classroom.rule} />
        ) : (
          <Notice
            tone={group.unassigned ? 'bad' : 'waiting'}
            icon={SECTIONS[section].icon}
            title={t(`outbox.sections.${section}`)}
            text={t(`outbox.why.${section}`)}
            actions={[group.unassigned && { label: t('common.delete'), onPress: () => setAsking(true) }]}
          />
        )}
        {section === 'rejected' && isLocked(group) && fields.length > 0 && (
          <Notice tone="navy" icon="lock-outline" text={t('outbox.why.closed')} />
        )}
        {deletions > 0 && (section !== 'rejected' || fields.length > 0) && (
          <Notice tone="navy" icon="delete-outline" text={t('outbox.deletions', { count: deletions })} />
        )}
        {fields.length > 0 && (
          <RowCard>
            {fields.map(({ id, label, value }) => (
              <RecordField key={id} label={label} value={value} />
            ))}
          </RowCard>
        )}
      </Page>
      {fields.length > 0 && (
        <Footer>
          <ShareRecordButton group={group} datas={datas} style={layout.grow} />
          {!isLocked(group) && (
            <Button
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => editInstead(group)}
              style={layout.grow}
            />
          )}
        </Footer>
      )}
      {asking && (
        <DiscardDialog
          onDiscard={() => write((store) => discardEdits(store, group.entries), leave)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
