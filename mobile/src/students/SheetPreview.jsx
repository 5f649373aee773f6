// Every line of a student's PDF, laid out for a phone.
import { StyleSheet, View } from 'react-native';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { fileName } from '../reports/fileName.js';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { textRoom } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';

export function SheetPreview({ sheet: { title, names, today, sections, unsent } }) {
  const { t } = useTexts();
  return (
    <>
      <Heading>{t('students.sheet.preview')}</Heading>
      {unsent && <Notice icon="cloud-upload-outline" text={t('reports.unsent')} />}
      <RowCard role="region" aria-label={t('students.sheet.preview')}>
        <Row icon="file-pdf-box" title={title} detail={fileName(names, today, 'pdf')} />
        {sections.map(({ title: name, columns, rows }, place) => (
          <View key={place} style={[layout.page, layout.tight]}>
            <Text kind="strong" color="navy" role="heading" aria-level={3}>
              {name}
            </Text>
            {rows.map((cells, index) => (
              <Line key={index} columns={columns} cells={cells} />
            ))}
          </View>
        ))}
      </RowCard>
    </>
  );
}

/** The first cell names the line, a figure in a column without a title ends it, and the rest go under the name. */
function Line({ columns, cells }) {
  const [first, ...rest] = cells.map((cell, index) => ({ ...columns[index], text: cell.text ?? cell }));
  const figure = rest.find(({ align, title }) => align && !title);
  const details = rest
    .filter((cell) => cell.text && cell !== figure)
    .map(({ title, text }) => (title ? `${title}:\u00a0${text}` : text));
  return (
    <View accessible style={layout.wrap}>
      <View style={styles.name}>
        <Text kind={rest.length > 0 ? 'label' : 'small'} color="text">
          {first.text}
        </Text>
        {details.length > 0 && <Text kind="small">{dotted(...details)}</Text>}
      </View>
      {figure && (
        <Text kind="label" style={layout.shrink}>
          {figure.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: textRoom(110) } });
