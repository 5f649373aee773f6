// One medical note, one step: justifies a student's absences over a range of dates.
import { latestAbsences } from '@caderneta/core';
import { useState } from 'react';
import { useTexts } from '../../../../../../src/i18n/useTexts.js';
import { Justified } from '../../../../../../src/students/Justified.jsx';
import { JustifyForm } from '../../../../../../src/students/JustifyForm.jsx';
import { StudentScreen } from '../../../../../../src/students/StudentScreen.jsx';

export default function Justify() {
  const { t } = useTexts();
  return <StudentScreen title={t('students.justify.title')} Content={Justification} />;
}

function Justification({ profile }) {
  const { days, today } = profile;
  const [range, setRange] = useState(latestAbsences(days) ?? { from: today, to: today });
  const [saved, setSaved] = useState(null);
  if (saved) return <Justified profile={profile} saved={saved} onUndone={() => setSaved(null)} />;
  return <JustifyForm profile={profile} range={range} onRange={setRange} onSaved={setSaved} />;
}
