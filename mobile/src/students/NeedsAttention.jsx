// The students with a warning, the most urgent first. Each leads to the student's page.
import { displayName } from '@caderneta/core';
import { useState } from 'react';
import { useTexts } from '../i18n/useTexts.js';
import { Badge } from '../ui/Badge.jsx';
import { Button } from '../ui/Button.jsx';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { openStudent } from './openStudent.js';
import { WarningLines } from './WarningLines.jsx';

const SHOWN_AT_FIRST = 5;

export function NeedsAttention({ rule, period, attention }) {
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
          <Row
            icon="check-circle-outline"
            iconColor="good"
            title={t(period ? 'students.attention.nobody' : 'students.attention.nobodyInYear')}
          />
        )}
        {shown.map(({ student, warnings }) => (
          <Row key={student.id} title={displayName(student)} onPress={() => openStudent(student)}>
            <WarningLines short rule={rule} warnings={warnings} />
          </Row>
        ))}
      </RowCard>
      {shown.length < count && (
        <Button look="plain" label={t('common.showAll', { count })} onPress={() => setShowingAll(true)} />
      )}
      {count > 0 && <Text kind="small">{t('students.passOn')}</Text>}
    </>
  );
}
