// Unsent work of one state. Each row opens the record, with what can be done about it.
import { router } from 'expo-router';
import { useState } from 'react';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { RejectionLine } from './RejectionLine.jsx';
import { recordTitle } from './wording.js';

const FIRST_ROWS = 8;

export const SECTIONS = {
  rejected: { icon: 'alert-circle-outline', iconColor: 'bad' },
  unassigned: { icon: 'account-off-outline', iconColor: 'bad' },
  pending: { icon: 'cloud-upload-outline', iconColor: 'waiting' },
  queued: { icon: 'cloud-clock-outline', iconColor: 'waiting' },
};

export function sectionOf({ unassigned, state, queued }) {
  if (unassigned) return 'unassigned';
  return state === 'pending' && queued ? 'queued' : state;
}

const openUnsent = (id) => router.navigate({ pathname: '/unsent/record', params: { id } });

export function UnsentSection({ section, groups }) {
  const texts = useTexts();
  const { t, format } = texts;
  const [whole, setWhole] = useState(false);
  if (groups.length === 0) return null;
  const shown = whole ? groups : groups.slice(0, FIRST_ROWS);
  return (
    <>
      <Heading>{t(`outbox.sections.${section}`)}</Heading>
      <RowCard>
        {shown.map((group) => (
          <Row
            key={group.id}
            {...SECTIONS[section]}
            title={recordTitle(texts, group)}
            detail={dotted(group.className, t('outbox.savedAt', { moment: format.moment(group.since) }))}
            onPress={() => openUnsent(group.id)}
          >
            {section === 'rejected' && (
              <RejectionLine rejection={group.rejection} rule={group.classroom?.rule} />
            )}
          </Row>
        ))}
        {shown.length < groups.length && (
          <Button
            look="plain"
            label={t('common.showAll', { count: groups.length })}
            onPress={() => setWhole(true)}
          />
        )}
      </RowCard>
    </>
  );
}
