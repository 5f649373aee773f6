// Small parts that the reports' screens share.
import { View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { BarChart } from '../ui/BarChart.jsx';
import { Card } from '../ui/Card.jsx';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { Spinner } from '../ui/States.jsx';
import { Text } from '../ui/Text.jsx';
import { shortConcepts } from './concepts.js';
import { useRecords } from './useRecords.js';

/** Shows `Content` once the class's records are read. */
export function WithRecords({ classroom, Content }) {
  const records = useRecords(classroom.id);
  return records ? <Content classroom={classroom} records={records} /> : <Spinner />;
}

export function UnsentNotice({ report }) {
  const { t } = useTexts();
  return report.unsent && !report.empty ? (
    <Notice icon="cloud-upload-outline" text={t('reports.unsent')} />
  ) : null;
}

export function ChartCard({ title, detail, ...chart }) {
  return (
    <Card style={layout.tight}>
      <Text kind="strong" role="heading" aria-level={2}>
        {title}
      </Text>
      {detail ? <Text kind="small">{detail}</Text> : null}
      <BarChart label={title} {...chart} />
    </Card>
  );
}

export function ConceptKey({ rule }) {
  const notes = [...shortConcepts(rule)].map(([concept, short]) => `${short}: ${concept}`);
  return notes.length > 0 ? <Legend notes={notes} /> : null;
}

export function Legend({ notes }) {
  return (
    <View style={layout.tight}>
      {notes.map((note) => (
        <Text key={note} kind="small">
          {note}
        </Text>
      ))}
    </View>
  );
}
