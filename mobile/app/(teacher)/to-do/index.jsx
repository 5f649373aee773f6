// To do, across her classes or, with the param `classId`, for one.
import { classTitle } from '../../../src/classes/wording.js';
import { useClasses } from '../../../src/data/reads.js';
import { useTexts } from '../../../src/i18n/useTexts.js';
import { useParams } from '../../../src/links.js';
import { Setbacks } from '../../../src/todo/Setbacks.jsx';
import { ToDoSection } from '../../../src/todo/ToDoSection.jsx';
import { useHasSetbacks, useToDo } from '../../../src/todo/useToDo.js';
import { Notice } from '../../../src/ui/Notice.jsx';
import { Page, Screen } from '../../../src/ui/Screen.jsx';
import { EmptyState, Spinner } from '../../../src/ui/States.jsx';

export default function ToDo() {
  const { t } = useTexts();
  const { classId } = useParams();
  const row = useClasses()?.find(({ id }) => id === classId);
  return (
    <Screen
      title={t('today.toDo.title')}
      subtitle={classId ? row && classTitle(row) : t('today.toDo.allClasses')}
    >
      <List classId={classId} />
    </Screen>
  );
}

function List({ classId }) {
  const { t } = useTexts();
  const toDo = useToDo(classId);
  const setbacks = useHasSetbacks(classId);
  if (!toDo || setbacks === undefined) return <Spinner />;
  const sections = toDo.groups.map((group) => <ToDoSection key={group.kind} {...group} classId={classId} />);
  return (
    <Page>
      {toDo.partial && <Notice tone="navy" icon="cloud-download-outline" text={t('today.toDo.partial')} />}
      {setbacks ? <Setbacks classId={classId}>{sections}</Setbacks> : sections}
      {toDo.total === 0 && !toDo.partial && !setbacks && (
        <EmptyState
          icon="clipboard-check-outline"
          title={t('today.toDo.nothing')}
          text={t('today.toDo.nothingText')}
        />
      )}
    </Page>
  );
}
