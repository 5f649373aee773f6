// A class's home: today's lessons, the way to everything else about the class, and how its period stands.
import { ClassPages, OtherClassPages } from '../../../../src/classes/ClassPages.jsx';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { TodaysSlots } from '../../../../src/classes/TodaysSlots.jsx';
import { classTitle } from '../../../../src/classes/wording.js';
import { dotted } from '../../../../src/i18n/format.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { AttentionNotice } from '../../../../src/outbox/AttentionNotice.jsx';
import { PeriodOverview } from '../../../../src/students/PeriodOverview.jsx';
import { ToDoRow } from '../../../../src/todo/ToDoRow.jsx';
import { Page } from '../../../../src/ui/Screen.jsx';

export default function ClassHome() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen
      classroom={classroom}
      title={classroom ? classTitle(classroom) : t('common.class')}
      subtitle={classroom && dotted(classroom.school.name, t(`common.shift.${classroom.shift}`))}
    >
      <Home classroom={classroom} />
    </ClassScreen>
  );
}

function Home({ classroom }) {
  return (
    <Page>
      <AttentionNotice classId={classroom.id} />
      <TodaysSlots classroom={classroom} />
      <ClassPages classId={classroom.id} />
      <PeriodOverview classroom={classroom}>
        <ToDoRow classId={classroom.id} />
        <OtherClassPages classroom={classroom} />
      </PeriodOverview>
    </Page>
  );
}
