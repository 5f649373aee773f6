// The class's year, as a forecast: each student's period results, their average, and what is still needed to pass.
import { isNumeric } from '@caderneta/core';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { SyncNotice } from '../outbox/SyncNotice.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { RollList } from '../ui/RollList.jsx';
import { Text } from '../ui/Text.jsx';
import { NoStudents } from './NoStudents.jsx';
import { FigureLine } from './ResultLine.jsx';
import { departureText, outlookText, yearValueText } from './wording.js';
import { YearDialog } from './YearDialog.jsx';

function outlookLook(rule, { status, needed }) {
  if (status === 'needs') return { tone: needed > rule.passMark ? 'waiting' : 'navy', icon: 'target' };
  const passes = status === 'safe' || status === 'reached';
  return passes ? { tone: 'good', icon: 'check-circle-outline' } : { tone: 'bad', icon: 'trending-down' };
}

function YearLine({ classroom: { rule, periods }, year, onOpen }) {
  const texts = useTexts();
  const { t, format } = texts;
  const { student, outlook, ifKept } = year;
  const departure = departureText(texts, student, periods.at(-1).endDate);
  const results = year.periods.map(
    (part, index) =>
      part.phase !== 'toCome' &&
      t('periods.year.nth', { order: index + 1, value: yearValueText(texts, rule, part) }),
  );
  const badges = [
    departure && { icon: 'account-arrow-right-outline', label: departure },
    outlook && { ...outlookLook(rule, outlook), label: outlookText(texts, rule, outlook) },
    ifKept?.status === 'needs' && {
      label: t('periods.year.neededIfKept', {
        needed: format.grade(rule, ifKept.needed),
        periods: format.list(ifKept.left.map(({ name }) => name)),
      }),
    },
  ];
  return (
    <FigureLine
      student={student}
      caption={dotted(...results) || t('periods.year.none')}
      figure={isNumeric(rule) && format.grade(rule, year.average)}
      figureColor={year.belowPass ? 'bad' : 'text'}
      word={t(year.provisional ? 'periods.year.soFar' : 'periods.year.average')}
      wordColor="quiet"
      badges={badges.filter(Boolean)}
      hint={t('periods.open')}
      onPress={() => onOpen(student.id)}
    />
  );
}

function YearHeader({ classroom: { rule, periods }, years }) {
  const { t, format } = useTexts();
  const numeric = isNumeric(rule);
  const weights = format.list(periods.map(({ weight }) => format.number(weight)));
  const underWay = periods.filter((_, index) =>
    years.some((year) => year.periods[index].phase === 'underWay'),
  );
  const partial = t('periods.year.underWay', { periods: format.list(underWay.map(({ name }) => name)) });
  return (
    <>
      <SyncNotice />
      <Notice
        tone="navy"
        title={t('periods.year.forecast')}
        text={`${t('periods.year.lastWord')}${underWay.length > 0 ? ` ${partial}` : ''}`}
      />
      <View style={layout.tight}>
        <Heading>{t('common.students', { count: years.length })}</Heading>
        {numeric && (
          <Text kind="small">
            {dotted(
              periods.some(({ weight }) => weight !== 1)
                ? t('periods.year.weights', { weights })
                : t('classes.formula.mean'),
              rule.passMark !== null && t('periods.passMark', { value: format.grade(rule, rule.passMark) }),
            )}
          </Text>
        )}
      </View>
    </>
  );
}

/** `years` is core's `yearsOf`. */
export function YearList({ classroom, years }) {
  const [openId, setOpenId] = useState(null);
  const open = years.find(({ student }) => student.id === openId);
  return (
    <>
      <RollList
        data={years}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => <YearLine classroom={classroom} year={item} onOpen={setOpenId} />}
        header={<YearHeader classroom={classroom} years={years} />}
        empty={<NoStudents />}
        firstRows={6}
      />
      {open && <YearDialog classroom={classroom} year={open} onClose={() => setOpenId(null)} />}
    </>
  );
}
