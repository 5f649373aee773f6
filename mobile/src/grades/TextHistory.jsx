// A student's earlier descriptive texts, under the one being written.
import { View } from 'react-native';
import { useEntries } from '../data/reads.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';
import { earlierTexts } from './earlierTexts.js';

const useDatas = (classId, kind) => useEntries(classId, kind)?.map(({ data }) => data);

/** With `onUse`, each text offers itself as the start of the new one. */
export function TextHistory({ classroom, studentId, until, exceptId, onUse }) {
  const { t, format } = useTexts();
  const assessments = useDatas(classroom.id, 'assessment');
  const results = useDatas(classroom.id, 'result');
  const periodResults = useDatas(classroom.id, 'periodResult');
  if (!assessments || !results || !periodResults) return null;
  const earlier = earlierTexts(
    { classroom, assessments, results, periodResults },
    { studentId, until, exceptId },
  );
  if (earlier.length === 0) return <Text kind="small">{t('grades.editor.noEarlier')}</Text>;
  return (
    <>
      <Heading>{t('grades.editor.earlier')}</Heading>
      {earlier.map(({ id, title, date, text }) => (
        <Card key={id}>
          <View style={layout.tight}>
            <Text kind="label" color="navy">
              {dotted(title, format.day(date))}
            </Text>
            <Text selectable>{text}</Text>
          </View>
          {onUse && (
            <Button
              look="outline"
              icon="content-copy"
              label={t('grades.editor.use')}
              onPress={() => onUse(text)}
            />
          )}
        </Card>
      ))}
    </>
  );
}
