// An assessment's results. The param `conflict` fills them in from her conflict copies.
import { ClassScreen, useRouteClassroom } from '../../../../../src/classes/ClassScreen.jsx';
import { useReadOnce } from '../../../../../src/data/reads.js';
import { AssessmentGone } from '../../../../../src/grades/AssessmentGone.jsx';
import { useAssessmentEntry, useResultEntries } from '../../../../../src/grades/reads.js';
import { ResultsEntry } from '../../../../../src/grades/ResultsEntry.jsx';
import { readOpening } from '../../../../../src/grades/resultsOpening.js';
import { useTexts } from '../../../../../src/i18n/useTexts.js';
import { useParams } from '../../../../../src/links.js';
import { readConflictCopies } from '../../../../../src/outbox/named.js';
import { Spinner } from '../../../../../src/ui/States.jsx';

export default function Results() {
  const classroom = useRouteClassroom();
  const { classId, assessmentId, conflict } = useParams();
  // Should the class go and come back, the form opens afresh, on its draft.
  if (!classroom || classroom.partial) return <Waiting classroom={classroom} />;
  const key = JSON.stringify([classId, assessmentId, conflict]);
  return <Opened key={key} classroom={classroom} assessmentId={assessmentId} conflict={conflict} />;
}

function Opened({ classroom, assessmentId, conflict }) {
  const entry = useAssessmentEntry(classroom.id, assessmentId);
  const entries = useResultEntries(classroom.id, assessmentId);
  const gone = entry !== undefined && !entry?.data;
  const opening = useReadOnce([gone], async (store) => ({
    ...(await readOpening(store, classroom.id, assessmentId)),
    copies: await readConflictCopies(store, classroom.id, conflict),
  }));
  if (entry?.data && entries && opening) {
    return <ResultsEntry classroom={classroom} entry={entry} opening={opening} entries={entries} />;
  }
  return (
    <Waiting classroom={classroom}>{gone ? <AssessmentGone classId={classroom.id} /> : <Spinner />}</Waiting>
  );
}

function Waiting(props) {
  const { t } = useTexts();
  return <ClassScreen title={t('grades.assessment')} needsHistory {...props} />;
}
