// A student's results: the periods as a chart, the year's forecast, and the grades behind each period.
import { isNumeric } from '@caderneta/core';
import { useState } from 'react';
import { View } from 'react-native';
import { PeriodTabs } from '../classes/PeriodTabs.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { StandingGrades } from '../periods/StandingGrades.jsx';
import { briefValue, yearValueText } from '../periods/wording.js';
import { passMarkText } from '../reports/wording.js';
import { BarChart } from '../ui/BarChart.jsx';
import { Card, RowCard } from '../ui/Card.jsx';
import { Fact } from '../ui/Fact.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { forecastLines, resultDetail, WARNING_LOOKS } from './wording.js';

// Three trimesters' names fit under the chart; four bimesters' do not.
const LETTERS_ACROSS = 36;

export function StudentResults({ profile }) {
  const texts = useTexts();
  const { t } = texts;
  const { classroom, periods, current, year } = profile;
  const [periodId, setPeriodId] = useState(null);
  const part = periods.find(({ period }) => period.id === periodId) ?? current;
  if (!part) return null;
  return (
    <>
      <Heading>{t('students.results')}</Heading>
      {isNumeric(classroom.rule) && periods.some(({ value }) => Number.isFinite(value)) && (
        <Card>
          <PeriodChart rule={classroom.rule} periods={periods} />
          {year.average !== null && <Forecast profile={profile} />}
        </Card>
      )}
      {classroom.rule.form === 'concept' && periods.length > 1 && (
        <RowCard>
          {periods.map((each) => (
            <Fact
              key={each.period.id}
              label={each.period.name}
              value={yearValueText(texts, classroom.rule, each)}
            />
          ))}
        </RowCard>
      )}
      {periods.length > 1 && (
        <PeriodTabs classroom={classroom} value={part.period.id} onChange={setPeriodId} />
      )}
      {part.standing ? (
        <PeriodGrades classroom={classroom} part={part} />
      ) : (
        <Text kind="small">{t('students.notInPeriod')}</Text>
      )}
    </>
  );
}

function PeriodChart({ rule, periods }) {
  const texts = useTexts();
  const namesFit = periods.every(({ period }) => period.name.length * periods.length <= LETTERS_ACROSS);
  const bars = periods.map(({ period, value, standing, phase, counted }, index) => ({
    label: namesFit ? period.name : texts.t('students.nthPeriod', { place: index + 1 }),
    spoken: period.name,
    value: Number.isFinite(value) ? value : null,
    text: briefValue(texts, rule, value),
    // A sum that is still adding up is no bad result.
    tone: standing?.belowPass && (counted || phase === 'finished') ? WARNING_LOOKS.belowPass.tone : 'navy',
  }));
  const reference =
    rule.passMark === null ? undefined : { label: passMarkText(texts, rule), value: rule.passMark };
  return (
    <BarChart
      label={texts.t('students.byPeriod')}
      bars={bars}
      min={rule.min}
      max={rule.max}
      reference={reference}
    />
  );
}

function Forecast({ profile }) {
  const texts = useTexts();
  const { t } = texts;
  return (
    <View style={layout.tight}>
      <Text kind="strong">{t('students.forecast.title')}</Text>
      {forecastLines(texts, profile).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <Text kind="small">{t('periods.year.lastWord')}</Text>
    </View>
  );
}

function PeriodGrades({ classroom: { id, rule }, part }) {
  const texts = useTexts();
  const { period, standing } = part;
  return (
    <RowCard>
      <View style={[layout.page, layout.stack]}>
        <StandingGrades rule={rule} standing={standing} />
      </View>
      <Row
        title={texts.t('periods.result')}
        detail={resultDetail(texts, rule, standing)}
        end={<Text kind="strong">{yearValueText(texts, rule, part)}</Text>}
        chevron
        onPress={() =>
          openClass(id, 'period-results', { periodId: period.id, studentId: standing.student.id })
        }
      />
    </RowCard>
  );
}
