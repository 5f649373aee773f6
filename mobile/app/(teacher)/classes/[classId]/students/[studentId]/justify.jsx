// One medical note, one step: justifies a student's absences over a range of dates.
import { latestAbsences } from '@caderneta/core';
import { useState } from 'react';
import { useReadOnce } from '../../../../../../src/data/reads.js';
import { readDraft } from '../../../../../../src/db/drafts.js';
import { useTexts } from '../../../../../../src/i18n/useTexts.js';
import { Justified } from '../../../../../../src/students/Justified.jsx';
import { JustifyForm } from '../../../../../../src/students/JustifyForm.jsx';
import { justifyDraftName } from '../../../../../../src/students/justifying.js';
import { StudentScreen } from '../../../../../../src/students/StudentScreen.jsx';
import { Spinner } from '../../../../../../src/ui/States.jsx';

export default function Justify() {
  const { t } = useTexts();
  return <StudentScreen title={t('students.justify.title')} Content={Justification} />;
}

function Justification({ profile }) {
  const { days, today } = profile;
  const [{ range, saved }, setStep] = useState({ range: latestAbsences(days) ?? { from: today, to: today } });
  if (saved) return <Justified profile={profile} saved={saved} onUndone={() => setStep({ range })} />;
  return <Dates profile={profile} offered={range} onSaved={setStep} />;
}

function Dates(props) {
  const name = justifyDraftName(props.profile);
  const restored = useReadOnce([name], (store) => readDraft(store, name));
  return restored === undefined ? <Spinner /> : <JustifyForm {...props} name={name} restored={restored} />;
}
