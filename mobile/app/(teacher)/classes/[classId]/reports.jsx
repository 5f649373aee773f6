// A class's reports, by period or between two dates, on screen and as a PDF.
import { currentPeriod } from '@caderneta/core';
import { useState } from 'react';
import { useSession } from '../../../../src/auth.jsx';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useToday } from '../../../../src/data/useClock.js';
import { useShare } from '../../../../src/data/useShare.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { UnsentNotice, WithRecords } from '../../../../src/reports/parts.jsx';
import { chosenSpan, periodSpan } from '../../../../src/reports/span.js';
import { SpanPicker } from '../../../../src/reports/SpanPicker.jsx';
import { REPORT_TYPES } from '../../../../src/reports/types.js';
import { Button } from '../../../../src/ui/Button.jsx';
import { layout } from '../../../../src/ui/layout.js';
import { Footer, Page } from '../../../../src/ui/Screen.jsx';
import { EmptyState } from '../../../../src/ui/States.jsx';
import { Tabs } from '../../../../src/ui/Tabs.jsx';

export default function Reports() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('reports.title')} needsHistory>
      <WithRecords classroom={classroom} Content={Report} />
    </ClassScreen>
  );
}

function Report({ classroom, records }) {
  const texts = useTexts();
  const { t } = texts;
  const { teacher } = useSession();
  const today = useToday();
  const { share, sharing } = useShare();
  const [type, setType] = useState('attendance');
  const [choice, setChoice] = useState({ value: periodSpan(currentPeriod(classroom, today)).value });
  const { build, View, pdf, lacks, byPeriod } = REPORT_TYPES[type];
  const report = build(classroom, records, chosenSpan(classroom, choice), today);
  const tabs = Object.keys(REPORT_TYPES).map((value) => ({ value, label: t(`reports.tabs.${value}`) }));
  const header = (
    <>
      <Tabs label={t('reports.type')} value={type} options={tabs} onChange={setType} />
      <SpanPicker
        classroom={classroom}
        choice={choice}
        span={report.span}
        today={today}
        byPeriod={byPeriod}
        onChange={setChoice}
      />
      <UnsentNotice report={report} />
    </>
  );
  return (
    <>
      {report.empty ? (
        <Page>
          {header}
          <EmptyState
            icon="chart-box-outline"
            title={t(`reports.empty.${lacks}`)}
            text={t('reports.empty.hint')}
          />
        </Page>
      ) : (
        <View report={report} header={header} />
      )}
      <Footer>
        <Button
          icon="share-variant-outline"
          label={t('reports.sharePdf')}
          busy={sharing}
          disabled={report.empty}
          onPress={() => share((files) => files.sharePdf(pdf(texts, report, { teacher, today })))}
          style={layout.grow}
        />
      </Footer>
    </>
  );
}
