// A conflict: how her copy differs from the version that stood, and the choice between them.
import { useState } from 'react';
import { useLeave } from '../../../src/data/useLeave.js';
import { useWrite } from '../../../src/data/useWrite.js';
import { settleConflicts } from '../../../src/db/log.js';
import { useTexts } from '../../../src/i18n/useTexts.js';
import { useParams } from '../../../src/links.js';
import { Difference } from '../../../src/outbox/Difference.jsx';
import { DiscardDialog } from '../../../src/outbox/DiscardDialog.jsx';
import { GroupScreen } from '../../../src/outbox/GroupScreen.jsx';
import { isLocked } from '../../../src/outbox/locked.js';
import { editInstead } from '../../../src/outbox/openRecord.js';
import { useComparison } from '../../../src/outbox/reads.js';
import { ShareRecordButton } from '../../../src/outbox/ShareRecordButton.jsx';
import { differencesOf } from '../../../src/outbox/wording.js';
import { Button } from '../../../src/ui/Button.jsx';
import { RowCard } from '../../../src/ui/Card.jsx';
import { Heading } from '../../../src/ui/Heading.jsx';
import { layout } from '../../../src/ui/layout.js';
import { Notice } from '../../../src/ui/Notice.jsx';
import { Footer, Page } from '../../../src/ui/Screen.jsx';

export default function Conflict() {
  return <GroupScreen groups={useComparison(useParams().id)} Details={Details} />;
}

function Details({ group }) {
  const texts = useTexts();
  const { t } = texts;
  const write = useWrite();
  const leave = useLeave();
  const [asking, setAsking] = useState(false);
  const { copies } = group;
  const deletedBy = ['mine', 'theirs'].find((side) => copies.every((copy) => copy[side] === null));
  const cause = group.local ? 'here' : 'elsewhere';
  const differences = differencesOf(texts, group);
  const keepTheirs = () =>
    write(
      (store) =>
        settleConflicts(
          store,
          copies.map(({ id }) => id),
        ),
      leave,
    );
  return (
    <>
      <Page tabIndex={0}>
        <Notice
          icon="compare-horizontal"
          title={t(`outbox.conflict.title.${cause}`)}
          text={t(`outbox.conflict.text.${cause}`)}
        />
        {deletedBy && (
          <Notice tone="navy" icon="delete-outline" text={t(`outbox.conflict.deleted.${deletedBy}`)} />
        )}
        <Heading>{t('outbox.conflict.differences', { count: differences.length })}</Heading>
        {differences.length > 0 && (
          <RowCard>
            {differences.map(({ id, ...difference }) => (
              <Difference key={id} {...difference} />
            ))}
          </RowCard>
        )}
        {deletedBy !== 'mine' && <ShareRecordButton group={group} datas={copies.map(({ mine }) => mine)} />}
      </Page>
      <Footer>
        <Button
          look="outline"
          label={t('outbox.conflict.keepTheirs')}
          onPress={() => setAsking(true)}
          style={layout.grow}
        />
        {!isLocked(group) && (
          <Button
            label={t(
              deletedBy === 'mine' && group.kind !== 'result'
                ? 'outbox.conflict.openToDelete'
                : 'outbox.conflict.openMine',
            )}
            onPress={() => editInstead(group, { conflict: group.id })}
            style={layout.grow}
          />
        )}
      </Footer>
      {asking && (
        <DiscardDialog
          deletion={deletedBy === 'mine'}
          text={group.local && t('outbox.conflict.discardText')}
          onDiscard={keepTheirs}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
