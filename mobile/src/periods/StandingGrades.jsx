// A student's grades in a period, and how the rule turns them into the result.
import { countedWeight, isComputed } from '@caderneta/core';
import { formulaText } from '../classes/wording.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Text } from '../ui/Text.jsx';
import { briefValue, workingLines } from './wording.js';
import { Term, Working } from './Working.jsx';

function Grade({ rule, grade: { assessment, value, exempt, expected, missing, misfit } }) {
  const texts = useTexts();
  const { t, format } = texts;
  const weight = format.number(countedWeight(rule, assessment.weight));
  return (
    <Term
      name={assessment.title}
      detail={dotted(
        format.day(assessment.date),
        isComputed(rule) && rule.formula === 'weightedMean' && t('common.weight', { weight }),
        misfit && t('periods.grade.misfit'),
        missing && t(isComputed(rule) ? 'periods.grade.leftOut' : 'periods.grade.missing'),
        !expected && !exempt && t('periods.grade.notEnrolled'),
      )}
      value={exempt ? t('common.exempt') : briefValue(texts, rule, value)}
      color={misfit ? 'bad' : 'text'}
    />
  );
}

export function StandingGrades({ rule, standing: { grades, computed, recomputed } }) {
  const texts = useTexts();
  const { t, format } = texts;
  if (grades.length === 0) return <Text color="quiet">{t('grades.empty')}</Text>;
  const weighed = grades.map(({ value, assessment }) => ({ value, weight: assessment.weight }));
  const frozen = computed !== recomputed && t('periods.frozen', { value: format.grade(rule, computed) });
  return (
    <>
      {grades.map((grade) => (
        <Grade key={grade.assessment.id} rule={rule} grade={grade} />
      ))}
      {recomputed !== null && (
        <Working title={formulaText(texts, rule)} lines={[...workingLines(texts, rule, weighed), frozen]} />
      )}
    </>
  );
}
