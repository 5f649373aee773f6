// The class council's sheet on screen: results and attendance side by side, then the warnings in words.
import { View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { WARNING_LOOKS, warningText } from '../students/wording.js';
import { Table } from '../ui/Table.jsx';
import { Text } from '../ui/Text.jsx';
import {
  attendanceColumns,
  fittedColumn,
  gradeWidth,
  percentCell,
  standingCell,
  studentRow,
} from './cells.js';
import { ConceptKey, Legend } from './parts.jsx';
import { NotesCard } from './StudentNotes.jsx';
import { councilLegend } from './wording.js';

export function CouncilView({ report, header }) {
  const texts = useTexts();
  const { t } = texts;
  const { rule } = report.classroom;
  const width = gradeWidth(rule);
  const worded = (warnings) => warnings.map((warning) => warningText(texts, rule, warning));
  const columns = [
    fittedColumn(t('reports.council.warnings')),
    { title: t('reports.results.result'), width },
    ...attendanceColumns(texts),
    { title: t('reports.council.yearPercent'), width: 78 },
    ...report.periods.slice(0, -1).map(({ name }) => ({ title: name, width })),
    ...(report.withAverage ? [{ title: t('reports.council.average'), width }] : []),
  ];
  const warningCell = (warnings) =>
    warnings.length === 0
      ? { text: '', label: '0' }
      : {
          text: warnings.length,
          tone: WARNING_LOOKS[warnings[0].kind].tone,
          icon: 'alert-outline',
          label: worded(warnings).join('. '),
        };
  const rows = report.rows.map((row) =>
    studentRow(texts, row.student, report, [
      warningCell(row.warnings),
      standingCell(texts, rule, row.standings.at(-1)),
      percentCell(texts, row.percent),
      row.absent,
      row.justified,
      percentCell(texts, row.yearPercent),
      ...row.standings.slice(0, -1).map((standing) => standingCell(texts, rule, standing)),
      ...(report.withAverage ? [standingCell(texts, rule, row.average)] : []),
    ]),
  );
  const noted = report.flagged.map(({ student, warnings }) => ({
    student,
    notes: worded(warnings).map((text) => ({ text })),
  }));
  return (
    <Table
      label={t('reports.types.council')}
      corner={t('common.student')}
      columns={columns}
      rows={rows}
      header={
        <>
          {header}
          <View>
            <Text kind="label">{t('reports.council.flagged', { count: noted.length })}</Text>
            <Text kind="small">{t('reports.council.hint')}</Text>
          </View>
          <ConceptKey rule={rule} />
        </>
      }
      footer={
        <>
          <NotesCard title={t('reports.council.warnings')} report={report} rows={noted} />
          <Legend notes={councilLegend(texts, report)} />
        </>
      }
    />
  );
}
