// A class's home: today's lessons, and the way to everything else about the class.
import { View } from 'react-native';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { TodaysSlots } from '../../../../src/classes/TodaysSlots.jsx';
import { classTitle, formulaText } from '../../../../src/classes/wording.js';
import { dotted } from '../../../../src/i18n/format.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { openClass } from '../../../../src/links.js';
import { AttentionNotice } from '../../../../src/outbox/AttentionNotice.jsx';
import { RowCard } from '../../../../src/ui/Card.jsx';
import { layout } from '../../../../src/ui/layout.js';
import { Row } from '../../../../src/ui/Row.jsx';
import { Page } from '../../../../src/ui/Screen.jsx';
import { Tile } from '../../../../src/ui/Tile.jsx';

const TILES = {
  timeline: 'history',
  assessments: 'clipboard-text-outline',
  reports: 'chart-box-outline',
  export: 'file-table-outline',
  month: 'calendar-month-outline',
  students: 'account-group-outline',
};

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
  const texts = useTexts();
  const { t } = texts;
  const { id, rule, component } = classroom;
  const pageRow = (page, icon) => (
    <Row icon={icon} title={t(`classes.pages.${page}`)} onPress={() => openClass(id, page)} />
  );
  return (
    <Page>
      <AttentionNotice classId={id} />
      <TodaysSlots classroom={classroom} />
      <View style={layout.wrap}>
        {Object.entries(TILES).map(([page, icon]) => (
          <Tile
            key={page}
            icon={icon}
            label={t(`classes.pages.${page}`)}
            onPress={() => openClass(id, page)}
          />
        ))}
      </View>
      <RowCard>
        {pageRow('period-results', 'clipboard-check-outline')}
        {pageRow('year', 'flag-checkered')}
        {component.skills.length > 0 && pageRow('skills', 'bullseye-arrow')}
        <Row
          icon="book-cog-outline"
          title={t('classes.rules')}
          detail={dotted(t(`classes.form.${rule.form}`), formulaText(texts, rule), component.curriculumBase)}
          onPress={() => openClass(id, 'rules')}
        />
      </RowCard>
    </Page>
  );
}
