// How far the first sync has come. If it is cut, it goes on from where it stopped.
import { useSyncState } from '../data/useSync.js';
import { useTexts } from '../i18n/useTexts.js';
import { SyncNowButton } from '../outbox/SyncNowButton.jsx';
import { Card } from '../ui/Card.jsx';
import { Progress } from '../ui/Progress.jsx';
import { Text } from '../ui/Text.jsx';

export function FirstSync() {
  const { t } = useTexts();
  const running = useSyncState('running');
  const progress = useSyncState('progress');
  const title = t(running ? 'classes.firstSync.running' : 'classes.firstSync.paused');
  return (
    <Card aria-live="polite">
      <Text kind="strong">{title}</Text>
      {(running || progress) && <Progress label={title} {...progress} />}
      {progress && (
        <Text kind="small">
          {t('classes.firstSync.progress', { done: progress.done, count: progress.total })}
        </Text>
      )}
      <Text kind="small">{t('classes.firstSync.hint')}</Text>
      {!running && <SyncNowButton />}
    </Card>
  );
}
