// Sync state as a badge: of some records, of a class, and of everything.
import { router } from 'expo-router';
import { Pressable, StyleSheet } from 'react-native';
import { useSyncState } from '../data/useSync.js';
import { useTexts } from '../i18n/useTexts.js';
import { sizes } from '../theme.js';
import { Badge } from '../ui/Badge.jsx';
import { useUnsentCounts } from './reads.js';

const LOOKS = {
  synced: { tone: 'good', icon: 'cloud-check-outline' },
  upToDate: { tone: 'good', icon: 'cloud-check-outline' },
  partial: { tone: 'navy', icon: 'cloud-download-outline' },
  pending: { tone: 'waiting', icon: 'cloud-upload-outline' },
  pendingCount: { tone: 'waiting', icon: 'cloud-upload-outline' },
  queued: { tone: 'waiting', icon: 'cloud-clock-outline' },
  rejected: { tone: 'bad', icon: 'alert-circle-outline' },
  error: { tone: 'bad', icon: 'alert-circle-outline' },
};

function SyncBadge({ state, count }) {
  const { t } = useTexts();
  return <Badge {...LOOKS[state]} label={t(`outbox.state.${state}`, { count })} />;
}

/** The worst state among some entries. */
export function EntriesBadge({ entries }) {
  const unsent = entries.filter(({ syncState }) => syncState !== 'synced');
  if (unsent.length === 0) return <SyncBadge state="synced" />;
  if (unsent.some(({ rejection }) => rejection)) return <SyncBadge state="rejected" />;
  return <SyncBadge state={unsent.every(({ queued }) => queued) ? 'queued' : 'pending'} />;
}

export function CountsBadge({ counts, partial = false, calm = 'synced' }) {
  if (counts?.rejected || counts?.conflicts) return <SyncBadge state="error" />;
  if (counts?.pending) return <SyncBadge state="pendingCount" count={counts.pending} />;
  return <SyncBadge state={partial ? 'partial' : calm} />;
}

export const totalOf = (counts, name) => counts.reduce((sum, each) => sum + each[name], 0);

export function OverallBadge() {
  const { t } = useTexts();
  const byClass = useUnsentCounts();
  const problem = useSyncState('problem');
  if (!byClass) return null;
  const all = Object.values(byClass);
  const counts = Object.fromEntries(
    ['pending', 'rejected', 'conflicts'].map((name) => [name, totalOf(all, name)]),
  );
  return (
    <Pressable
      role="button"
      accessibilityHint={t('outbox.title')}
      onPress={() => router.navigate('/unsent')}
      style={targetStyle}
    >
      <CountsBadge counts={counts} calm={problem && problem !== 'unreachable' ? 'error' : 'upToDate'} />
    </Pressable>
  );
}

const targetStyle = ({ pressed }) => [styles.target, pressed && styles.pressed];

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
