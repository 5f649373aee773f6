// The attendance report on screen: the class by week, then each student's totals and months.
import { MINIMUM_ATTENDANCE } from '@caderneta/core';
import { capitalised } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Table } from '../ui/Table.jsx';
import { attendanceColumns, isLow, percentCell, studentRow } from './cells.js';
import { ChartCard, Legend } from './parts.jsx';
import { justifiedText, lessonCountText } from './wording.js';

export function AttendanceView({ report, header }) {
  const texts = useTexts();
  const { t, format } = texts;
  const months = report.months.length > 1 ? report.months : [];
  const columns = [
    ...attendanceColumns(texts),
    { title: t('reports.attendance.present') },
    { title: t('reports.attendance.marked'), width: 60 },
    ...months.map((month) => ({ title: capitalised(format.monthName(month)), width: 76 })),
  ];
  const rows = report.rows.map((row) =>
    studentRow(texts, row.student, report, [
      percentCell(texts, row.percent),
      row.absent,
      row.justified,
      row.present,
      row.marked,
      ...months.map((_, index) => format.percent(row.byMonth[index])),
    ]),
  );
  const bars = report.weeks.map(({ monday, percent }) => ({
    label: format.day(monday),
    spoken: t('reports.attendance.week', { date: format.day(monday) }),
    value: percent,
    text: format.percent(percent),
    tone: isLow(percent) ? 'bad' : 'navy',
  }));
  return (
    <Table
      label={t('reports.types.attendance')}
      corner={t('common.student')}
      columns={columns}
      rows={rows}
      header={
        <>
          {header}
          <ChartCard
            title={t('reports.attendance.ofClass', { percent: format.percent(report.percent) })}
            label={t('reports.attendance.byWeek')}
            detail={lessonCountText(texts, report)}
            bars={bars}
            max={100}
            reference={{
              value: MINIMUM_ATTENDANCE,
              label: t('reports.attendance.minimum', { percent: MINIMUM_ATTENDANCE }),
            }}
          />
        </>
      }
      footer={<Legend notes={[justifiedText(texts, report.classroom.rule)]} />}
    />
  );
}
