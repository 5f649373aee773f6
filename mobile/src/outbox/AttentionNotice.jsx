// Tells her of records that will not reach the school system unless she acts.
import { router } from 'expo-router';
import { useClasses } from '../data/reads.js';
import { useTexts } from '../i18n/useTexts.js';
import { Notice } from '../ui/Notice.jsx';
import { useUnsentCounts } from './reads.js';
import { totalOf } from './SyncBadge.jsx';

/**
 * For one class, or with no `classId` for all. A form sets `leaves`: opened a second time over itself, from her
 * copy, it would have two screens writing one draft.
 */
export function AttentionNotice({ classId, leaves = false }) {
  const { t } = useTexts();
  const classes = useClasses();
  const byClass = useUnsentCounts();
  if (!classes || !byClass) return null;

  const ids = Object.keys(byClass).filter((id) => !classId || id === classId);
  const countsOf = (assigned) =>
    ids.filter((id) => classes.some((row) => row.id === id) === assigned).map((id) => byClass[id]);
  const [hers, former] = [countsOf(true), countsOf(false)];
  const sentences = Object.entries({
    rejected: totalOf(hers, 'rejected'),
    conflicts: totalOf([...hers, ...former], 'conflicts'),
    unassigned: totalOf(former, 'pending') + totalOf(former, 'rejected'),
  })
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`outbox.attention.${name}`, { count }));

  if (sentences.length === 0) return null;
  const review = {
    label: t('outbox.review'),
    onPress: () => router[leaves ? 'replace' : 'navigate']('/unsent'),
  };
  return <Notice tone="bad" text={sentences.join('\n')} actions={[review]} />;
}
