// The account, the language, and sync with its log.
import { router } from 'expo-router';
import { View } from 'react-native';
import { SignOutButton } from '../../src/account/SignOutButton.jsx';
import { useSession } from '../../src/auth.jsx';
import { FOLLOW_PHONE, useLanguageChoice } from '../../src/i18n/language.js';
import { useTexts } from '../../src/i18n/useTexts.js';
import { SyncLog } from '../../src/outbox/SyncLog.jsx';
import { SyncNotice } from '../../src/outbox/SyncNotice.jsx';
import { SyncNowButton, useLastSyncText } from '../../src/outbox/SyncNowButton.jsx';
import { Button } from '../../src/ui/Button.jsx';
import { Card } from '../../src/ui/Card.jsx';
import { Heading } from '../../src/ui/Heading.jsx';
import { Screen } from '../../src/ui/Screen.jsx';
import { Tabs } from '../../src/ui/Tabs.jsx';
import { Text } from '../../src/ui/Text.jsx';

export default function Settings() {
  const { t } = useTexts();
  const { teacher } = useSession();
  const { choice, choose } = useLanguageChoice();
  const lastSync = useLastSyncText();
  const languages = [
    { value: FOLLOW_PHONE, label: t('account.followPhone') },
    { value: 'pt', label: 'Português' },
    { value: 'en', label: 'English' },
  ];
  return (
    <Screen title={t('account.settings')}>
      <SyncLog>
        <SyncNotice />
        <Heading>{t('account.account')}</Heading>
        <Card>
          <View>
            <Text kind="strong">{teacher.name}</Text>
            <Text kind="small">{t('account.networkId', { id: teacher.networkId })}</Text>
          </View>
          <SignOutButton />
        </Card>
        <Heading>{t('account.language')}</Heading>
        <Tabs label={t('account.language')} value={choice} options={languages} onChange={choose} />
        <Heading>{t('outbox.sync')}</Heading>
        <Card>
          <Text color="quiet">{lastSync}</Text>
          <SyncNowButton />
          <Button look="outline" label={t('outbox.title')} onPress={() => router.navigate('/unsent')} />
        </Card>
      </SyncLog>
    </Screen>
  );
}
