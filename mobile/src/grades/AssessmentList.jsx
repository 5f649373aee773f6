// One period's assessments, and the ways on from them.
import { assessmentsOf, closedProblem, resultKey } from '@caderneta/core';
import { useState } from 'react';
import { PeriodTabs } from '../classes/PeriodTabs.jsx';
import { formulaText } from '../classes/wording.js';
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { AttentionNotice } from '../outbox/AttentionNotice.jsx';
import { SyncNotice } from '../outbox/SyncNotice.jsx';
import { Button } from '../ui/Button.jsx';
import { CardList, RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Row } from '../ui/Row.jsx';
import { Footer } from '../ui/Screen.jsx';
import { EmptyState } from '../ui/States.jsx';
import { Text } from '../ui/Text.jsx';
import { AssessmentRow } from './AssessmentRow.jsx';
import { LockNotice } from './FormNotices.jsx';
import { OptionsDialog } from './OptionsDialog.jsx';
import { spanText } from './wording.js';

/** `plan` is from usePlan. */
export function AssessmentList({ classroom, period, plan, today, onPeriod }) {
  const texts = useTexts();
  const { t } = texts;
  const [optionsKey, setOptionsKey] = useState(null);
  const periodId = period.id;
  const open = (page) => openClass(classroom.id, page, { periodId });
  const entryOf = (id) => plan.assessments.find(({ key }) => key === id);
  const listed = assessmentsOf(
    periodId,
    plan.assessments.flatMap(({ data }) => data ?? []),
  );
  const chosen = entryOf(optionsKey);
  const begun = plan.drafts.some(({ form, key }) => form === 'newAssessment' && key === periodId);

  return (
    <>
      <CardList
        data={listed}
        renderItem={({ item: { id } }) => (
          <AssessmentRow
            classroom={classroom}
            entry={entryOf(id)}
            results={plan.results.filter(({ key }) => key.startsWith(resultKey(id, '')))}
            hasDraft={plan.drafts.some(({ key }) => key === id)}
            today={today}
            onOptions={setOptionsKey}
          />
        )}
        header={
          <>
            <SyncNotice />
            <AttentionNotice classId={classroom.id} />
            <PeriodTabs classroom={classroom} value={periodId} onChange={onPeriod} />
            <LockNotice lock={closedProblem(period)} />
            <Heading end={<Text kind="small">{spanText(texts, period)}</Text>}>
              {t('grades.count', { count: listed.length })}
            </Heading>
          </>
        }
        empty={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('grades.empty')}
            text={!period.closed && t('grades.emptyHint')}
          />
        }
        footer={
          <RowCard>
            <Row
              icon="clipboard-check-outline"
              title={t('classes.pages.period-results')}
              detail={formulaText(texts, classroom.rule)}
              onPress={() => open('period-results')}
            />
            {listed.length > 0 && (
              <Row
                icon="content-copy"
                title={t('grades.copyPlan')}
                onPress={() => open('assessments/copy')}
              />
            )}
          </RowCard>
        }
        initialNumToRender={6}
      />
      {!period.closed && (
        <Footer>
          <Button
            pinned
            icon={begun ? 'file-restore-outline' : 'plus'}
            label={t(begun ? 'grades.resume' : 'grades.add')}
            onPress={() => open('assessments/edit')}
            style={layout.grow}
          />
        </Footer>
      )}
      {chosen?.data && (
        <OptionsDialog
          classroom={classroom}
          entry={chosen}
          locked={period.closed}
          onClose={() => setOptionsKey(null)}
        />
      )}
    </>
  );
}
