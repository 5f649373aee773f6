// The top of a student's page: enrolment, warnings, and attendance in the period and in the year.
import { useTexts } from '../i18n/useTexts.js';
import { departureText } from '../periods/wording.js';
import { Card } from '../ui/Card.jsx';
import { Figure, Figures } from '../ui/Figure.jsx';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { Text } from '../ui/Text.jsx';
import { WarningLines } from './WarningLines.jsx';

export function StudentSummary({ profile: { classroom, student, today, warnings, current, attendance } }) {
  const texts = useTexts();
  const { t, format } = texts;
  const departure = departureText(texts, student, today);
  return (
    <>
      {departure ? <Notice tone="navy" text={departure} /> : null}
      {warnings.length > 0 && (
        <Card style={layout.tight}>
          <Text kind="strong" role="heading" aria-level={2}>
            {t('students.attention.ofOne')}
          </Text>
          <WarningLines rule={classroom.rule} warnings={warnings} />
          <Text kind="small">{t('students.passOn')}</Text>
        </Card>
      )}
      <Figures>
        {current && (
          <Figure
            label={t('students.attendanceInPeriod')}
            value={format.percent(current.attendance.percent)}
          />
        )}
        <Figure label={t('students.attendanceInYear')} value={format.percent(attendance.percent)} />
      </Figures>
    </>
  );
}
