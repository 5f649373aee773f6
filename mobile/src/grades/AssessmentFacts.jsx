// An assessment that can no longer be changed. Its fields would look editable, and cut a long title short.
import { periodById } from '@caderneta/core';
import { capitalised } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { RowCard } from '../ui/Card.jsx';
import { Fact } from '../ui/Fact.jsx';

export function AssessmentFacts({ classroom, form }) {
  const { t, format } = useTexts();
  const facts = {
    'grades.form.title': form.title,
    'common.period': periodById(classroom, form.periodId)?.name,
    'common.date': capitalised(format.longDay(form.date)),
    'grades.form.instrument': form.instrument,
    'grades.form.weight': classroom.rule.weighted && form.weight,
    'grades.description': form.description,
  };
  return (
    <RowCard>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <Fact key={name} label={t(name)} value={value} />
        ))}
    </RowCard>
  );
}
