// A class's skills, each with the lessons and assessments that covered it.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Badge } from '../ui/Badge.jsx';
import { Card, CardList } from '../ui/Card.jsx';
import { layout } from '../ui/layout.js';
import { Progress } from '../ui/Progress.jsx';
import { EmptyState } from '../ui/States.jsx';
import { Tabs } from '../ui/Tabs.jsx';
import { Text } from '../ui/Text.jsx';
import { searchSkills } from './search.js';
import { SkillSearch } from './SkillSearch.jsx';

const isCovered = ({ state }) => state === 'covered';
const FILTERS = { all: () => true, covered: isCovered, left: (skill) => !isCovered(skill) };
const BADGES = { covered: { tone: 'good', icon: 'check' }, planned: { tone: 'navy', icon: 'calendar' } };

/** `skills` are from coverageOf. */
export function CoverageList({ component, skills }) {
  const { t } = useTexts();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const listed = skills.filter(({ text }) => text !== null);
  const covered = listed.filter(isCovered).length;
  const progress = t('reuse.skills.progress', { covered, count: listed.length });
  return (
    <CardList
      data={searchSkills(skills, query).filter(FILTERS[filter])}
      keyExtractor={({ code }) => code}
      renderItem={({ item }) => <SkillRow skill={item} />}
      initialNumToRender={5}
      header={
        <>
          <Card>
            <View>
              <Text kind="strong">{progress}</Text>
              <Text kind="small">{covered > 0 ? component.curriculumBase : t('reuse.skills.howTo')}</Text>
            </View>
            <Progress label={progress} done={covered} total={listed.length} />
          </Card>
          <SkillSearch query={query} onChange={setQuery} />
          <Tabs
            label={t('reuse.skills.show')}
            value={filter}
            options={Object.keys(FILTERS).map((value) => ({
              value,
              label: t(`reuse.skills.filter.${value}`),
            }))}
            onChange={setFilter}
          />
        </>
      }
      empty={
        <EmptyState icon="magnify" title={t(query ? 'reuse.skills.notFound' : 'reuse.skills.noneHere')} />
      }
    />
  );
}

function SkillRow({ skill: { code, text, state, lessons, assessments } }) {
  const { t, format } = useTexts();
  const days = [...new Set(lessons.map(({ date }) => format.day(date)))];
  return (
    <View accessible style={styles.row}>
      <View style={layout.wrap}>
        <Text kind="strong" style={[layout.grow, layout.shrink]}>
          {code}
        </Text>
        <Badge {...BADGES[state]} label={t(`reuse.skills.state.${state}`)} />
      </View>
      <Text>{text ?? t('reuse.skills.unlisted')}</Text>
      {lessons.length > 0 && (
        <Text kind="small">{`${t('reuse.skills.lessons', { count: lessons.length })}: ${format.list(days)}`}</Text>
      )}
      {assessments.map(({ title, date }, index) => (
        <Text key={index} kind="small">{`${title}: ${format.day(date)}`}</Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});
