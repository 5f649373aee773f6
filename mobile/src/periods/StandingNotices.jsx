// What she should know about one student's result before she changes it or sends it.
import { isComputed } from '@caderneta/core';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { rejectionTitle } from '../outbox/wording.js';
import { Notice } from '../ui/Notice.jsx';
import { isOutdated } from './form.js';
import { briefValue } from './wording.js';

export function StandingNotices({ sheet, row, typed, onKeep }) {
  const texts = useTexts();
  const { t } = texts;
  const { rule } = sheet.classroom;
  const { standing, entry } = row;
  const brief = (value) => ({ value: briefValue(texts, rule, value) });
  const stillHeld = standing.reopened && standing.submittedValue !== null && entry.syncState === 'synced';
  return (
    <>
      {entry?.rejection && (
        <Notice
          tone="bad"
          title={rejectionTitle(texts, entry.rejection)}
          text={problemText(texts, entry.rejection, rule)}
        />
      )}
      {isOutdated(row, typed) && <Notice text={t('periods.changedElsewhere', brief(standing.value))} />}
      {stillHeld && <Notice icon="restore" text={t('periods.stillHeld', brief(standing.submittedValue))} />}
      {standing.needsOverride && <Notice text={t('problems.overrideNeeded')} />}
      {standing.overrideStale && (
        <Notice
          text={t(isComputed(rule) ? 'periods.staleOverride' : 'periods.staleEntry')}
          actions={[!sheet.period.closed && !typed && { label: t('periods.keep'), onPress: onKeep }]}
        />
      )}
    </>
  );
}
