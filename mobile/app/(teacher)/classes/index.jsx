// Classes: where the app opens.
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { ClassList } from '../../../src/classes/ClassList.jsx';
import { FirstSync } from '../../../src/classes/FirstSync.jsx';
import { useClasses } from '../../../src/data/reads.js';
import { useSyncNow, useSyncState } from '../../../src/data/useSync.js';
import { useTexts } from '../../../src/i18n/useTexts.js';
import { AttentionNotice } from '../../../src/outbox/AttentionNotice.jsx';
import { OverallBadge } from '../../../src/outbox/SyncBadge.jsx';
import { SyncNotice } from '../../../src/outbox/SyncNotice.jsx';
import { SyncNowButton, useLastSyncText } from '../../../src/outbox/SyncNowButton.jsx';
import { colors } from '../../../src/theme.js';
import { IconButton } from '../../../src/ui/Button.jsx';
import { Page, Screen } from '../../../src/ui/Screen.jsx';
import { EmptyState, Spinner } from '../../../src/ui/States.jsx';

export default function Classes() {
  const { t } = useTexts();
  const classes = useClasses();
  const ready = useSyncState('ready');
  const lastSync = useLastSyncText();
  const { syncNow, syncing } = useSyncNow();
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
    <Screen title={t('classes.title')} subtitle={lastSync} actions={actions} onBack={null}>
      <Page
        refreshControl={<RefreshControl refreshing={syncing} onRefresh={syncNow} colors={[colors.navy]} />}
      >
        <SyncNotice />
        <AttentionNotice />
        {!ready && <FirstSync />}
        {classes ? <ClassList classes={classes} /> : <Spinner />}
        {ready && classes?.length === 0 && (
          <EmptyState icon="school-outline" title={t('classes.empty')} text={t('classes.emptyHint')} />
        )}
        {ready && classes && <SyncNowButton look="plain" />}
      </Page>
    </Screen>
  );
}
