// Her copies of records that another save changed first. Each opens its differences.
import { router } from 'expo-router';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { recordTitle } from './wording.js';

const openConflict = (id) => router.navigate({ pathname: '/unsent/conflict', params: { id } });

export function ConflictList({ conflicts }) {
  const texts = useTexts();
  if (conflicts.length === 0) return null;
  return (
    <>
      <Heading>{texts.t('outbox.sections.conflicts')}</Heading>
      <RowCard>
        {conflicts.map((conflict) => (
          <Row
            key={conflict.id}
            icon="compare-horizontal"
            iconColor="bad"
            title={recordTitle(texts, conflict)}
            detail={dotted(conflict.className, texts.t('outbox.copyKept'))}
            onPress={() => openConflict(conflict.id)}
          />
        ))}
      </RowCard>
    </>
  );
}
