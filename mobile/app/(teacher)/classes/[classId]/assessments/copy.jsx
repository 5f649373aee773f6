// Copies to other classes. Params: `assessmentId` for one assessment, or `periodId` for that period's plan.
import { assessmentsOf, periodById } from '@caderneta/core';
import { ClassScreen, useRouteClassroom } from '../../../../../src/classes/ClassScreen.jsx';
import { bySchoolAndName } from '../../../../../src/classes/wording.js';
import { useClasses, useEntries, useReadOnce } from '../../../../../src/data/reads.js';
import { useTexts } from '../../../../../src/i18n/useTexts.js';
import { useParams } from '../../../../../src/links.js';
import { copyDraftName, readCopyOpening } from '../../../../../src/reuse/copies.js';
import { CopyForm } from '../../../../../src/reuse/CopyForm.jsx';
import { Page } from '../../../../../src/ui/Screen.jsx';
import { EmptyState, Spinner } from '../../../../../src/ui/States.jsx';

export default function CopyAssessments() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  const { assessmentId, periodId } = useParams();
  return (
    <ClassScreen
      classroom={classroom}
      title={t(assessmentId ? 'reuse.copy.title' : 'reuse.copy.planTitle')}
      needsHistory={!assessmentId}
    >
      <Chosen classroom={classroom} assessmentId={assessmentId} periodId={periodId} />
    </ClassScreen>
  );
}

function Chosen({ classroom, assessmentId, periodId }) {
  const { t } = useTexts();
  const classes = useClasses();
  const entries = useEntries(classroom.id, 'assessment');
  const name = copyDraftName(classroom.id, { assessmentId, periodId });
  const opening = useReadOnce([name], (store) => readCopyOpening(store, name));
  if (!classes || !entries || !opening) return <Spinner />;

  const all = entries.map(({ data }) => data);
  const period = assessmentId ? null : periodById(classroom, periodId);
  const assessments = period ? assessmentsOf(period.id, all) : all.filter(({ id }) => id === assessmentId);
  const others = classes.filter(({ id }) => id !== classroom.id).sort(bySchoolAndName);
  if (assessments.length > 0 && others.length > 0)
    return <CopyForm source={{ classroom, period, assessments, all }} others={others} opening={opening} />;

  const lacking = assessments.length === 0 ? 'nothing' : 'noClasses';
  return (
    <Page>
      <EmptyState
        icon="content-copy"
        title={t(`reuse.copy.${lacking}`)}
        text={t(`reuse.copy.${lacking}Hint`)}
      />
    </Page>
  );
}
