// Sync on demand, and when the last one ended well.
import { localDate } from '@caderneta/core';
import { useToday } from '../data/useClock.js';
import { useSyncNow, useSyncState } from '../data/useSync.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';

export function SyncNowButton({ look }) {
  const { t } = useTexts();
  const { syncNow, syncing } = useSyncNow();
  return <Button look={look} icon="sync" label={t('outbox.syncNow')} busy={syncing} onPress={syncNow} />;
}

export function useLastSyncText() {
  const { t, format } = useTexts();
  const today = useToday();
  const at = useSyncState('lastSyncAt');
  if (!at) return t('outbox.neverSynced');
  const date = localDate(new Date(at));
  return t(date === today ? 'outbox.lastSyncToday' : 'outbox.lastSyncOn', {
    date: format.day(date),
    time: format.time(at),
  });
}
