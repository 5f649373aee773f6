// A period's results as an XLS file, for the share sheet.
import { currentPeriod, periodById } from '@caderneta/core';
import { useState } from 'react';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { PeriodTabs } from '../../../../src/classes/PeriodTabs.jsx';
import { useToday } from '../../../../src/data/useClock.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { openClass } from '../../../../src/links.js';
import { NoPeriods } from '../../../../src/periods/NoPeriods.jsx';
import { ExportSummary } from '../../../../src/reports/ExportSummary.jsx';
import { UnsentNotice, WithRecords } from '../../../../src/reports/parts.jsx';
import { ShareFooter } from '../../../../src/reports/ShareFooter.jsx';
import { exportReport, spreadsheetFile } from '../../../../src/reports/spreadsheet.js';
import { Button } from '../../../../src/ui/Button.jsx';
import { Page } from '../../../../src/ui/Screen.jsx';
import { EmptyState } from '../../../../src/ui/States.jsx';

export default function Export() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('reports.export.title')} needsHistory>
      <WithRecords classroom={classroom} Content={PeriodExport} />
    </ClassScreen>
  );
}

function PeriodExport({ classroom, records }) {
  const texts = useTexts();
  const { t } = texts;
  const today = useToday();
  const [periodId, setPeriodId] = useState(null);
  const period = periodById(classroom, periodId) ?? currentPeriod(classroom, today);
  if (!period) return <NoPeriods />;
  const report = exportReport(classroom, records, period);
  const plan = () => openClass(classroom.id, 'assessments', { periodId: period.id });
  return (
    <>
      <Page>
        <PeriodTabs classroom={classroom} value={period.id} onChange={setPeriodId} />
        <UnsentNotice report={report} />
        {report.empty ? (
          <EmptyState
            icon="file-table-outline"
            title={t('reports.export.empty')}
            text={t('reports.export.emptyHint')}
          >
            {!period.closed && (
              <Button look="outline" label={t('classes.pages.assessments')} onPress={plan} />
            )}
          </EmptyState>
        ) : (
          <ExportSummary report={report} today={today} />
        )}
      </Page>
      <ShareFooter
        label={t('reports.export.action')}
        disabled={report.empty}
        work={async (files) => files.share(await spreadsheetFile(texts, report, today))}
      />
    </>
  );
}
