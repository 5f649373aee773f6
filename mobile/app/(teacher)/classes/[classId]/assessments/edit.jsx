// The assessment's form. Params: `assessmentId`, or `periodId` for a new one, and `conflict` to fill it in.
import { localDate } from '@caderneta/core';
import { ClassScreen, useRouteClassroom } from '../../../../../src/classes/ClassScreen.jsx';
import { useReadOnce } from '../../../../../src/data/reads.js';
import { useDevice } from '../../../../../src/deviceParts.js';
import { AssessmentEditor } from '../../../../../src/grades/AssessmentEditor.jsx';
import { AssessmentGone } from '../../../../../src/grades/AssessmentGone.jsx';
import { readAssessmentOpening } from '../../../../../src/grades/assessmentOpening.js';
import { useAssessmentEntry } from '../../../../../src/grades/reads.js';
import { useTexts } from '../../../../../src/i18n/useTexts.js';
import { useParams } from '../../../../../src/links.js';
import { Spinner } from '../../../../../src/ui/States.jsx';

export default function EditAssessment() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  const { classId, assessmentId, periodId, conflict } = useParams();
  const asked = { classId, assessmentId, periodId, conflict };
  return (
    <ClassScreen classroom={classroom} title={t(assessmentId ? 'grades.assessment' : 'grades.add')}>
      <Opened key={JSON.stringify(asked)} classroom={classroom} asked={asked} />
    </ClassScreen>
  );
}

function Opened({ classroom, asked }) {
  const { format } = useTexts();
  const { newId } = useDevice();
  const opening = useReadOnce([asked], (store) =>
    readAssessmentOpening(store, classroom, { ...asked, format, newId, today: localDate() }),
  );
  const entry = useAssessmentEntry(classroom.id, asked.assessmentId);
  if (opening === undefined || entry === undefined) return <Spinner />;
  if (opening === null) return <AssessmentGone classId={classroom.id} />;
  return <AssessmentEditor classroom={classroom} opening={opening} entry={entry} />;
}
