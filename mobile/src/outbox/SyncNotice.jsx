// Why records are not leaving the phone just now, and what she can do about it.
import { router } from 'expo-router';
import { useSyncState } from '../data/useSync.js';
import { useTexts } from '../i18n/useTexts.js';
import { Notice } from '../ui/Notice.jsx';

/** Its props go to the Notice. */
export function SyncNotice(notice) {
  const { t } = useTexts();
  const online = useSyncState('online');
  const problem = useSyncState('problem');
  if (problem === 'expired') {
    const signIn = { label: t('account.signInAgain'), onPress: () => router.navigate('/sign-in-again') };
    return (
      <Notice
        icon="account-clock-outline"
        text={t('outbox.problem.expired')}
        actions={[signIn]}
        {...notice}
      />
    );
  }
  if (!online) return <Notice icon="wifi-off" text={t('outbox.problem.offline')} {...notice} />;
  if (!problem) return null;
  return (
    <Notice
      tone={problem === 'phone' ? 'bad' : 'waiting'}
      icon="cloud-off-outline"
      text={t(`outbox.problem.${problem}`)}
      {...notice}
    />
  );
}
