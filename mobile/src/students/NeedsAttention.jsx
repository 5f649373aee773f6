// The students with a warning, the most urgent first. Each leads to the student's page.
import { displayName } from '@caderneta/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Badge } from '../ui/Badge.jsx';
import { Button } from '../ui/Button.jsx';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { openStudent } from './openStudent.js';
import { WARNING_LOOKS, warningText } from './wording.js';

const SHOWN_AT_FIRST = 5;

export function NeedsAttention({ rule, attention }) {
  const { t } = useTexts();
  const [showingAll, setShowingAll] = useState(false);
  const count = attention.length;
  const shown = showingAll ? attention : attention.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Heading end={count > 0 && <Badge tone="waiting" label={t('common.students', { count })} />}>
        {t('students.attention.title')}
      </Heading>
      <RowCard>
        {count === 0 && (
          <Row icon="check-circle-outline" iconColor="good" title={t('students.attention.nobody')} />
        )}
        {shown.map(({ student, warnings }) => (
          <WarnedStudent key={student.id} rule={rule} student={student} warnings={warnings} />
        ))}
      </RowCard>
      {shown.length < count && (
        <Button look="plain" label={t('common.showAll', { count })} onPress={() => setShowingAll(true)} />
      )}
      {count > 0 && <Text kind="small">{t('students.passOn')}</Text>}
    </>
  );
}

function WarnedStudent({ rule, student, warnings }) {
  const texts = useTexts();
  const { format } = texts;
  // The two figures that the short wordings leave out.
  const attendance = warnings.find(({ scope }) => scope === 'period');
  const result = warnings.find(({ kind }) => kind === 'belowPass');
  const badges = (attendance || result) && (
    <View style={styles.badges}>
      {attendance && <Badge {...WARNING_LOOKS.lowAttendance} label={format.percent(attendance.percent)} />}
      {result && <Badge {...WARNING_LOOKS.belowPass} label={format.grade(rule, result.value)} />}
    </View>
  );
  return (
    <Row
      title={displayName(student)}
      detail={warnings.map((warning) => warningText(texts, rule, warning, { short: true })).join('\n')}
      end={badges}
      chevron
      onPress={() => openStudent(student)}
    />
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: space.xs } });
