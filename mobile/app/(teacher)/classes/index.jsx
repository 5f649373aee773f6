// Classes: where the app opens.
import { router } from 'expo-router';
import { RefreshControl, StyleSheet, useWindowDimensions } from 'react-native';
import { useSession } from '../../../src/auth.jsx';
import { useSyncNow, useSyncState } from '../../../src/data/useSync.js';
import { useTexts } from '../../../src/i18n/useTexts.js';
import { OverallBadge } from '../../../src/outbox/SyncBadge.jsx';
import { SyncNotice } from '../../../src/outbox/SyncNotice.jsx';
import { useLastSyncText } from '../../../src/outbox/SyncNowButton.jsx';
import { colors } from '../../../src/theme.js';
import { Overview } from '../../../src/today/Overview.jsx';
import { IconButton } from '../../../src/ui/Button.jsx';
import { Page, Screen } from '../../../src/ui/Screen.jsx';
import { Text } from '../../../src/ui/Text.jsx';

// In a narrower header, the badge would cut off the time of the last sync.
const SUBTITLE_WIDTH = 340;

export default function Classes() {
  const { t } = useTexts();
  const { teacher } = useSession();
  const ready = useSyncState('ready');
  const lastSync = useLastSyncText();
  const { syncNow, syncing } = useSyncNow();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= SUBTITLE_WIDTH;
  const actions = (
    <>
      {ready && <OverallBadge />}
      <IconButton
        icon="cog-outline"
        color="onNavy"
        label={t('account.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  return (
    <Screen title={t('classes.title')} subtitle={roomy && lastSync} actions={actions} onBack={null}>
      <Page
        refreshControl={<RefreshControl refreshing={syncing} onRefresh={syncNow} colors={[colors.navy]} />}
      >
        {/* It keeps the last day on show while the next loads, which must not outlast its teacher. */}
        <Overview key={teacher.id} />
        {!roomy && (
          <Text kind="small" style={styles.lastSync}>
            {lastSync}
          </Text>
        )}
      </Page>
      {/* A sync may fail at any moment. Above the lessons, this would push another class under her thumb. */}
      <SyncNotice pinned />
    </Screen>
  );
}

const styles = StyleSheet.create({ lastSync: { textAlign: 'center' } });
