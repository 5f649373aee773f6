// Above a period's results: its tabs, whatever needs her attention, and how many results are in each state.
import { closedProblem } from '@caderneta/core';
import { View } from 'react-native';
import { PeriodTabs } from '../classes/PeriodTabs.jsx';
import { FormNotices } from '../grades/FormNotices.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { AttentionNotice } from '../outbox/AttentionNotice.jsx';
import { RejectionNotice } from '../outbox/RejectionNotice.jsx';
import { EntriesBadge } from '../outbox/SyncBadge.jsx';
import { SyncNotice } from '../outbox/SyncNotice.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { Text } from '../ui/Text.jsx';
import { isOutdated } from './form.js';
import { STATE_LOOKS, StateBadge } from './StateBadge.jsx';
import { ruleText } from './wording.js';

function Summary({ sheet: { classroom, rows }, entries }) {
  const texts = useTexts();
  const badges = Object.keys(STATE_LOOKS).map((state) => {
    const count = rows.filter((row) => row.state === state).length;
    return count > 0 && <StateBadge key={state} state={state} count={count} />;
  });
  const pending = entries.filter(({ syncState }) => syncState === 'pending');
  return (
    <View style={layout.tight}>
      <Heading
        end={
          <View style={[layout.wrap, layout.shrink]}>
            {badges}
            {pending.length > 0 && <EntriesBadge entries={pending} />}
          </View>
        }
      >
        {texts.t('common.students', { count: rows.length })}
      </Heading>
      <Text kind="small">{ruleText(texts, classroom.rule)}</Text>
    </View>
  );
}

export function SheetHeader({ sheet, draft, onPeriod }) {
  const { t } = useTexts();
  const { classroom, period, rows } = sheet;
  const entries = rows.flatMap(({ entry }) => entry ?? []);
  // Without it, a result that lost a conflict would just turn into another number before her eyes.
  const toldAlready = draft.form.conflictIds || entries.some(({ rejection }) => rejection);
  const reopened = period.closed ? 0 : rows.filter(({ standing }) => standing.reopened).length;
  return (
    <>
      <SyncNotice />
      <PeriodTabs classroom={classroom} value={period.id} onChange={onPeriod} />
      {!toldAlready && <AttentionNotice classId={classroom.id} leaves />}
      <RejectionNotice entries={entries} rule={classroom.rule} />
      {reopened > 0 && <Notice icon="restore" text={t('periods.reopened', { count: reopened })} />}
      <FormNotices
        lock={closedProblem(period)}
        draft={draft}
        outdated={rows.some((row) => isOutdated(row, draft.form.typed[row.key]))}
      />
      {rows.length > 0 && <Summary sheet={sheet} entries={entries} />}
    </>
  );
}
