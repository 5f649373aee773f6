// What the school set for the class: assessment rule, curriculum base, periods and calendar.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { SchoolCalendar } from '../../../../src/classes/SchoolCalendar.jsx';
import { ruleFacts } from '../../../../src/classes/wording.js';
import { useToday } from '../../../../src/data/useClock.js';
import { DASH, dotted } from '../../../../src/i18n/format.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { space } from '../../../../src/theme.js';
import { Badge } from '../../../../src/ui/Badge.jsx';
import { BelowTheFold } from '../../../../src/ui/BelowTheFold.jsx';
import { RowCard } from '../../../../src/ui/Card.jsx';
import { Fact } from '../../../../src/ui/Fact.jsx';
import { Heading } from '../../../../src/ui/Heading.jsx';
import { Notice } from '../../../../src/ui/Notice.jsx';
import { Row } from '../../../../src/ui/Row.jsx';
import { Page } from '../../../../src/ui/Screen.jsx';

export default function ClassRules() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('classes.rules')}>
      <Rules classroom={classroom} />
    </ClassScreen>
  );
}

function Rules({ classroom }) {
  const texts = useTexts();
  const { t, format } = texts;
  const today = useToday();
  const [month, setMonth] = useState(today.slice(0, 7));
  const namedDays = Object.values(classroom.days).filter(
    ({ date, label }) => label && date.startsWith(month),
  );
  const weighted = classroom.periods.some(({ weight }) => weight !== 1);
  return (
    <Page>
      <Notice tone="navy" text={t('classes.rulesSource')} />
      <Heading>{t('classes.assessmentRule')}</Heading>
      <RowCard>
        {ruleFacts(texts, classroom.rule).map(([label, value]) => (
          <Fact key={label} label={label} value={value} />
        ))}
      </RowCard>
      <Heading>{t('classes.curriculum')}</Heading>
      <RowCard>
        <Fact label={t('classes.component')} value={classroom.component.name} />
        <Fact label={t('classes.curriculumBase')} value={classroom.component.curriculumBase || DASH} />
        <Fact label={t('classes.schoolYear')} value={classroom.schoolYear} />
      </RowCard>
      <Heading>{t('classes.periods')}</Heading>
      <RowCard>
        {classroom.periods.length === 0 && <Row title={t('classes.noPeriods')} />}
        {classroom.periods.map(({ id, name, startDate, endDate, weight, closed }) => (
          <Row
            key={id}
            title={name}
            detail={dotted(
              t('common.range', { from: format.day(startDate), to: format.date(endDate) }),
              weighted && t('common.weight', { weight: format.number(weight) }),
            )}
            end={
              closed ? (
                <Badge icon="lock-outline" label={t('classes.closed')} />
              ) : (
                <Badge tone="good" label={t('classes.open')} />
              )
            }
          />
        ))}
      </RowCard>
      <BelowTheFold>
        <Heading>{t('classes.calendar')}</Heading>
        <RowCard>
          <View style={styles.calendar}>
            <SchoolCalendar classroom={classroom} date={today} onMonth={setMonth} />
          </View>
          {namedDays.map(({ date, label }) => (
            <Fact key={date} label={format.weekdayAndDay(date)} value={label} />
          ))}
        </RowCard>
      </BelowTheFold>
    </Page>
  );
}

const styles = StyleSheet.create({ calendar: { paddingBottom: space.md } });
