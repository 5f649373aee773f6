// What the spreadsheet will hold, before she shares it.
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { RowCard } from '../ui/Card.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { spreadsheetName } from './spreadsheet.js';

export function ExportSummary({ report, today }) {
  const texts = useTexts();
  const { t } = texts;
  const sheet = (name) => t('reports.export.sheet', { name: t(`reports.export.${name}`) });
  return (
    <RowCard>
      <Row
        icon="file-excel-outline"
        title={spreadsheetName(report, today)}
        detail={t('reports.export.about')}
      />
      <Row
        icon="table"
        title={sheet('resultsSheet')}
        detail={dotted(
          t('common.students', { count: report.rows.length }),
          t('reports.export.columns', { count: report.assessments.length }),
        )}
      >
        <Text kind="small">{t('reports.export.resultsDetail')}</Text>
      </Row>
      <Row icon="book-cog-outline" title={sheet('planSheet')} detail={t('reports.export.planDetail')} />
    </RowCard>
  );
}
