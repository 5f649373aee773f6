// A class's reports, by period or between two dates, on screen and as a PDF.
import { useState } from 'react';
import { useSession } from '../../../../src/auth.jsx';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useToday } from '../../../../src/data/useClock.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { UnsentNotice, WithRecords } from '../../../../src/reports/parts.jsx';
import { ReportTabs } from '../../../../src/reports/ReportTabs.jsx';
import { ShareFooter } from '../../../../src/reports/ShareFooter.jsx';
import { chosenSpan, firstChoice } from '../../../../src/reports/span.js';
import { SpanPicker } from '../../../../src/reports/SpanPicker.jsx';
import { REPORT_TYPES } from '../../../../src/reports/types.js';
import { civilNamesNote } from '../../../../src/reports/wording.js';
import { Page } from '../../../../src/ui/Screen.jsx';
import { EmptyState } from '../../../../src/ui/States.jsx';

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
  const [type, setType] = useState('attendance');
  const [choice, setChoice] = useState(() => firstChoice(classroom, today));
  const { build, View, pdf, lacks, byPeriod, isRegister } = REPORT_TYPES[type];
  const report = build(classroom, records, chosenSpan(classroom, choice), today);
  const header = (
    <>
      <ReportTabs classroom={classroom} value={type} onChange={setType} />
      <SpanPicker
        classroom={classroom}
        span={report.span}
        byPeriod={byPeriod}
        onChange={(change) => setChoice({ ...choice, ...change })}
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
      <ShareFooter
        label={t('reports.sharePdf')}
        note={isRegister && civilNamesNote(texts, report)}
        disabled={report.empty}
        work={(files) => files.sharePdf(pdf(texts, report, { teacher, today }))}
      />
    </>
  );
}
