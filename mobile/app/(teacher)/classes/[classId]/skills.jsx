// The class's curriculum skills: which have been covered, and when.
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useRead } from '../../../../src/data/reads.js';
import { useToday } from '../../../../src/data/useClock.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { coverageOf, readSkillUses } from '../../../../src/skills/coverage.js';
import { CoverageList } from '../../../../src/skills/CoverageList.jsx';
import { Page } from '../../../../src/ui/Screen.jsx';
import { EmptyState, Spinner } from '../../../../src/ui/States.jsx';

export default function Skills() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('reuse.skills.title')} needsHistory>
      <Covered classroom={classroom} />
    </ClassScreen>
  );
}

function Covered({ classroom: { id: classId, component } }) {
  const { t } = useTexts();
  const today = useToday();
  const uses = useRead(['skill uses', classId], { topics: ['lesson', 'assessment'], classId }, (store) =>
    readSkillUses(store, classId),
  );
  if (!uses) return <Spinner />;
  const skills = coverageOf(component, uses, today);
  if (skills.length > 0) return <CoverageList component={component} skills={skills} />;
  return (
    <Page>
      <EmptyState icon="bullseye-arrow" title={t('reuse.skills.none')} text={t('reuse.skills.noneHint')} />
    </Page>
  );
}
