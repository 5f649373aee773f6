// The last fifty things that sync did, as a list under its children.
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { CardList } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { ConflictList } from './ConflictList.jsx';
import { useConflictGroups, useLog } from './reads.js';
import { RejectionLine } from './RejectionLine.jsx';
import { recordTitle } from './wording.js';

const LOOKS = {
  ok: { icon: 'check-circle-outline', iconColor: 'good' },
  rejected: { icon: 'alert-circle-outline', iconColor: 'bad' },
  conflict: { icon: 'compare-horizontal', iconColor: 'bad' },
  failed: { icon: 'cloud-off-outline', iconColor: 'waiting' },
};

export function SyncLog({ children }) {
  const { t } = useTexts();
  const log = useLog();
  const conflicts = useConflictGroups();
  return (
    <CardList
      data={log ?? []}
      keyExtractor={(line) => line.id}
      renderItem={({ item }) => <LogLine line={item} />}
      header={
        <>
          {children}
          <ConflictList conflicts={conflicts ?? []} />
          <Heading>{t('outbox.log.title')}</Heading>
        </>
      }
      empty={log && <Text color="quiet">{t('outbox.log.empty')}</Text>}
      initialNumToRender={4}
    />
  );
}

function LogLine({ line }) {
  const texts = useTexts();
  const { t, format } = texts;
  const { outcome, code, count, kind } = line;
  const title = kind
    ? recordTitle(texts, line)
    : t(outcome === 'ok' ? 'outbox.log.upToDate' : `outbox.log.cause.${code}`);
  const what = (kind || outcome === 'failed') && t(`outbox.log.${outcome}`, { count });
  return (
    <Row {...LOOKS[outcome]} title={title} detail={dotted(what, line.className, format.moment(line.at))}>
      {outcome === 'rejected' && <RejectionLine rejection={line} rule={line.classroom?.rule} />}
    </Row>
  );
}
